import type { Page } from '@playwright/test';

/** Stands in for a browser's speech engine, which starts with no voices. */
export async function browserSpeech(page: Page) {
  await page.addInitScript(() => {
    const engine = (window.engine = { voices: [], heard: [], allowed: true });
    const synthesis = Object.assign(new EventTarget(), {
      getVoices: () => [...engine.voices],
      cancel() {},
      speak(utterance) {
        if (engine.allowed) engine.heard.push(`${utterance.voice?.voiceURI}: ${utterance.text}`);
        setTimeout(() => (engine.allowed ? utterance.onend() : utterance.onerror({ error: 'not-allowed' })));
      },
    });
    Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
    window.SpeechSynthesisUtterance = class {};
  });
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
