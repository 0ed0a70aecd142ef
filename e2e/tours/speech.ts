import { type App, expect } from '../support/app';
import { browserSpeech } from '../support/browser-speech';
import { voice } from '../support/plugins/text-to-speech';
import type { Look } from '../support/tours';

export const grownUpTours = {
  async 'voice language'(app: App, look: Look) {
    await browserSpeech(app.page, voice('german', 'de-DE'));
    await app.open([{ name: 'Kit' }]);
    await app.enterGrownUpMode();
    await app.tap(/^Kit/);
    await app.expectHeading('Edit child');
    await app.tap('More options');
    await app.page.getByRole('combobox', { name: 'Voice language' }).selectOption('de-DE');
    await expect(app.button('Hear it')).toBeVisible();
    await app.text(/^No offline voice/).scrollIntoViewIfNeeded();
    await look('voice-language');
  },
};
