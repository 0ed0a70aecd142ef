import { launchOptions } from '../scripts/browser';
import { blackPng } from '../src/models/media/picture-file.fixture';
import { expect, test } from './support/app';
import { chooseFile } from './support/media';

// Chromium then refuses to decode more than a few megapixels, as it does on a cheap tablet.
const options = launchOptions();
test.use({ launchOptions: { ...options, args: [...options.args, '--enable-low-end-device-mode'] } });

test('a sound photo that the device has too little memory for is not called damaged', async ({ app }) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap(/^Kit/);
  await chooseFile(app, 'Choose photo', blackPng(8000, 6000));
  await expect(app.text('too little memory for this photo')).toBeVisible();
});
