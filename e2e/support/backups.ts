import { readFileSync } from 'node:fs';
import { type App, expect } from './app';

/** From Settings or the reminder, on the web. */
export async function downloadBackup(app: App, button: string | RegExp = /^Back up/) {
  await app.tap(button);
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.passCheck()]);
  await app.tap('I have it');
  await expect(app.text('Backup made.')).toBeVisible();
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

/** From Welcome, or the screen for data that did not open. */
export async function openRestore(app: App, button = 'Restore from backup') {
  await app.tap(button);
  await app.answerGate();
  await app.expectHeading('Restore');
}

export async function chooseFile(
  app: App,
  buffer: Buffer,
  name = 'backup.zip',
  button: string | RegExp = /^Choose (another )?file/,
) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function confirmWithWord(app: App, action: string) {
  await app.tap(action);
  await app.field('Type DELETE').fill('delete');
  await app.tap(action);
}
