import type { Page } from '@playwright/test';

/** Returns a function that gives the peak volume of each tone played so far. */
export async function listenForTones(page: Page) {
  await page.addInitScript(() => {
    const ramp = AudioParam.prototype.linearRampToValueAtTime;
    window.tones = [];
    // As on an iPhone with its silent switch on, which mutes every tone that does not count as playback.
    navigator.audioSession = { type: 'auto' };
    AudioParam.prototype.linearRampToValueAtTime = function (volume, time) {
      if (navigator.audioSession.type === 'playback') window.tones.push(volume);
      return ramp.call(this, volume, time);
    };
  });
  return (): Promise<number[]> => page.evaluate(() => window.tones);
}
