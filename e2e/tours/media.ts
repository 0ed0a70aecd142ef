import { type App, expect } from '../support/app';
import { chooseFile, pictureFile } from '../support/media';
import type { Look } from '../support/tours';

async function addPhoto(app: App) {
  await chooseFile(app, 'Choose photo', await pictureFile(app.page, 800, 600));
  await expect(app.button('Remove photo')).toBeVisible();
}

export const childTours = {
  async 'a photo'(app: App, look: Look) {
    await app.open([{ name: 'Kit', tasks: [{ title: 'Put on shoes' }] }]);
    await app.enterGrownUpMode();
    await app.tap(/^Kit/);
    await addPhoto(app);
    await app.tap('Save');
    await app.expectHeading('Grown-ups');
    await app.openRoutine('Morning');
    await app.tap(/^Put on shoes/);
    await addPhoto(app);
    await app.tap('Save');
    await app.expectHeading('Morning');
    await app.launch();
    await app.tap('Start');
    await app.expectHeading('Put on shoes');
    await look('player-photo');
  },
};

export const grownUpTours = {
  async 'photos and voices'(app: App, look: Look) {
    const lookAt = async (name: string, button: string) => {
      await app.button(button).evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await look(name);
    };
    await app.page.context().grantPermissions(['microphone']);
    await app.open([{ name: 'Kit' }]);
    await app.enterGrownUpMode();
    await app.tap(/^Kit/);
    await addPhoto(app);
    await lookAt('child-editor-photo', 'Remove photo');
    await app.tap('Save');
    await app.expectHeading('Grown-ups');
    await app.openRoutine('Morning');
    await app.tap(/^Get dressed/, 'Choose picture');
    await expect(app.button('Photo 1')).toBeVisible();
    await look('picture-picker');
    await app.tap('Close', 'Record');
    await expect(app.button('Stop')).toBeVisible();
    await app.page.waitForTimeout(600);
    await lookAt('task-editor-recording', 'Stop');
    await app.tap('Picture and voice for step 2');
    await chooseFile(app, 'Choose photo for step 2', Buffer.from('Milk, eggs'));
    await expect(app.text('This file is not a picture')).toBeVisible();
    await lookAt('task-editor-step', 'Choose photo for step 2');
    await app.page.clock.fastForward(30_000);
    await lookAt('task-editor-recorded', 'Replay');
  },
};
