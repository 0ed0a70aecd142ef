import { readFileSync } from 'node:fs';
import { type App, expect } from './app';
import { chooseFile } from './backups';

export const RELEASED_ROUTINE = 'src/helpers/routine-file/released/format-1.zip';

/** From "Send this routine", on the web. */
export async function downloadRoutine(app: App) {
  await app.tap('Send');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.passCheck()]);
  await expect(app.text(download.suggestedFilename())).toBeVisible();
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

/** From Routines, for the first child. */
export async function openAddFromFile(app: App) {
  await app.wake();
  await app.button('Add routine').first().tap();
  await app.tap('Add from file');
  await app.expectHeading('Add from file');
}

export async function previewRoutine(app: App, file: Buffer = readFileSync(RELEASED_ROUTINE)) {
  await chooseFile(app, file, 'from grandma');
  await expect(app.text('Where it goes')).toBeVisible();
}
