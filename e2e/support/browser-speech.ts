import type { Page } from '@playwright/test';

/** Stands in for a browser's speech engine, which has no voices in headless Chromium. */
export async function browserSpeech(page: Page, ...voices) {
  await page.addInitScript((voices) => {
    const engine = (window.engine = { voices, heard: [], allowed: true });
    const synthesis = Object.assign(new EventTarget(), {
      getVoices: () => [...engine.voices],
      cancel() {},
      speak(utterance) {
        if (engine.allowed) engine.heard.push(`${utterance.voice?.voiceURI}: ${utterance.text}`);
        setTimeout(() => (engine.allowed ? utterance.onend() : utterance.onerror({ error: 'not-allowed' })));
      },
    });
    Object.defineProperty(window, 'speechSynthesis', { value: synthesis, configurable: true });
    window.SpeechSynthesisUtterance = class {};
  }, voices);
  return {
    heard: (): Promise<string[]> => page.evaluate(() => window.engine.heard),
    /** A browser refuses to speak before the page's first tap. */
    allow: (allowed: boolean) => page.evaluate((allowed) => (window.engine.allowed = allowed), allowed),
    list: (...voices) =>
      page.evaluate((voices) => {
        window.engine.voices = voices;
        speechSynthesis.dispatchEvent(new Event('voiceschanged'));
      }, voices),
  };
}
