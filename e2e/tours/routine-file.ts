import { type App, expect } from '../support/app';
import { chooseFile } from '../support/backups';
import { downloadRoutine, openAddFromFile, previewRoutine } from '../support/routine-files';
import type { Look } from '../support/tours';

export const grownUpTours = {
  async 'a routine in a file'(app: App, look: Look) {
    await app.open([
      { name: 'Kit', tasks: [{ title: 'Pack Kit’s swimming bag' }] },
      { name: 'Sam', starters: false },
    ]);
    await app.enterGrownUpMode();
    await app.tap('Routines');
    await openAddFromFile(app);
    await chooseFile(app, Buffer.from('A shopping list'));
    await expect(app.text('This file is not a routine')).toBeVisible();
    await look('add-from-file-refused');
    await previewRoutine(app);
    await look('add-from-file-preview');
    await app.button('Choose another file').scrollIntoViewIfNeeded();
    await look('add-from-file-where');
    await app.tap('Add');
    await app.expectHeading('Routines');
    await app.keepToast();
    await app.dismissToast();
    await app.tap(/^Morning 5 tasks/);
    await app.tap('More options', 'Send this routine');
    await app.expectHeading('Send this routine');
    await look('send-routine');
    await app.wake();
    await app.page.getByRole('switch').tap();
    await downloadRoutine(app);
    await look('send-routine-offered');
  },
};
