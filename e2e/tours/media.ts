import { type App, expect } from '../support/app';
import { chooseFile, pictureFile } from '../support/media';
import type { Look } from '../support/tours';

/** A picture card, whose caption a circle would cut off. */
const CARD = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
  <rect x="6" y="6" width="588" height="788" rx="24" fill="#fff" stroke="#333" stroke-width="12"/>
  <path d="M110 200h150q10 130 170 150t70 120H110z" fill="#3a7bd5"/>
  <text x="300" y="730" font-family="sans-serif" font-size="84" text-anchor="middle">put on shoes</text>
</svg>`);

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
    await app.tap('Back');
    await app.enterGrownUpMode();
    await app.openRoutine('Morning');
    await app.tap(/^Put on shoes/);
    await chooseFile(app, 'Choose photo', CARD, 'shoes.svg');
    await expect(app.page.locator('app-task-preview app-picture img').last()).toHaveJSProperty(
      'naturalHeight',
      1280,
    );
    await app.tap('Show the whole picture');
    await expect(app.button('Fill the circle')).toBeVisible();
    await app.tap('Save');
    await app.expectHeading('Morning');
    await app.launch();
    await app.tap(/^(Start|Carry on|Continue)/);
    await app.expectHeading('Put on shoes');
    await look('player-whole-picture');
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
    await app.tap('Close');
    await chooseFile(app, 'Choose photo', CARD, 'shoes.svg');
    await lookAt('task-editor-photo', 'Show the whole picture');
    await app.tap('Record');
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
