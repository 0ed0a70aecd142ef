import { familyFile } from '../src/helpers/family/family-file.fixture';
import { type App, expect, test } from './support/app';
import { chooseFile, describePicture, pictureFile, webMedia, withExif } from './support/media';
import { Phone } from './support/phone';

const FAMILY = [{ name: 'Kit', tasks: [{ title: 'Shoes', picture: 'shoes', steps: ['Left', 'Right'] }] }];

async function openTask(app: App) {
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap(/^Shoes/);
  await app.expectHeading('Edit task');
}

async function openOnPhone(app: App) {
  const phone = await Phone.around(app.page, familyFile(...FAMILY));
  await app.open();
  await openTask(app);
  return { phone, camera: phone.plugins.Camera, disk: phone.plugins.Filesystem };
}

async function save(app: App) {
  await app.tap('Save');
  await app.expectHeading('Morning');
}

const cue = (app: App) => app.page.locator('app-cue app-picture img');
const preview = (app: App) => app.page.locator('app-task-preview app-picture img').last();

test('a photo is stored upright at 960×1280 with no location, and fills the plate', async ({ app, page }) => {
  await app.open(FAMILY);
  await openTask(app);
  const original = withExif(await pictureFile(page, 4000, 3000));
  expect(original.includes('WGS-84')).toBe(true);
  await chooseFile(app, 'Take photo', original);
  // Tapped while the photo is still being stored.
  await save(app);
  const [{ photo }] = await app.rows('SELECT photo FROM tasks;');
  const file = (await webMedia(page))[photo];
  expect(await describePicture(page, file)).toBe('960×1280 blue red blue blue');
  expect([file.toString('hex', 0, 2), file.includes('Exif'), file.includes('WGS-84')]).toEqual([
    'ffd8',
    false,
    false,
  ]);

  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await app.launch();
  await app.tap('Start');
  await app.expectHeading('Shoes');
  await expect(cue(app)).toHaveJSProperty('naturalHeight', 1280);
  const plate = await page.locator('app-cue .plate').boundingBox();
  await expect.poll(async () => (await cue(app).boundingBox()).width / plate.width).toBeGreaterThan(0.9);
  expect(requested.filter((url) => url.endsWith('shoes.svg'))).toEqual([]);

  await webMedia(page, photo);
  await app.launch();
  await expect(cue(app)).toHaveAttribute('src', 'pictures/shoes.svg');
});

test('ordinary pictures work, and other files get a message and cost nothing', async ({ app, page }) => {
  await app.open(FAMILY);
  await openTask(app);
  await app.field('Title').fill('Red shoes');
  for (const [file, stored] of [
    [await pictureFile(page, 300, 200, 'image/png', true), '300×200 red plate plate plate'],
    [await pictureFile(page, 1600, 1200, 'image/webp'), '1280×960 red blue blue blue'],
    [await pictureFile(page, 1170, 2532, 'image/png'), '591×1280 red blue blue blue'],
    [await pictureFile(page, 12000, 1500), '1280×160 red blue blue blue'],
  ]) {
    const before = await webMedia(page);
    await chooseFile(app, 'Choose photo', file);
    await expect(preview(app)).toHaveJSProperty('naturalHeight', Number(/×(\d+)/.exec(stored)[1]));
    const [, added] = Object.entries(await webMedia(page)).find(([name]) => !before[name]);
    expect(await describePicture(page, added)).toBe(stored);
  }
  for (const [file, message] of [
    [Buffer.alloc(0), 'This file is empty.'],
    [Buffer.from('Milk, eggs, shoes'), 'This file is not a picture'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'cannot open HEIC photos'],
  ]) {
    await chooseFile(app, 'Choose photo', file);
    await expect(app.text(message)).toBeVisible();
  }
  await expect(preview(app)).toHaveJSProperty('naturalHeight', 160);
  await save(app);
  const [task] = await app.rows('SELECT title, photo FROM tasks;');
  expect(task.title).toBe('Red shoes');
  await app.launch();
  await expect.poll(async () => Object.keys(await webMedia(page))).toEqual([task.photo]);
});

test("a browser's full disk, which shows only as the write commits, gets a message", async ({
  app,
  page,
}) => {
  await app.open(FAMILY);
  await openTask(app);
  await page.evaluate(() => {
    const put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (...values) {
      const request = put.apply(this, values);
      if (values[0].type === 'file') request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });
  await chooseFile(app, 'Choose photo', await pictureFile(page, 80, 60));
  await expect(app.text('out of storage space')).toBeVisible();
  await expect(app.button('Remove photo')).toBeHidden();
});

test("a child's photo is their avatar, can be used again on a step, and goes with the child", async ({
  app,
  page,
}) => {
  await app.open([...FAMILY, { name: 'Sam', tasks: [] }]);
  await app.enterGrownUpMode();
  await app.tap(/^Kit/);
  await chooseFile(app, 'Choose photo', await pictureFile(page, 80, 60));
  await app.tap('Save');
  await app.expectHeading('Grown-ups');
  await app.openRoutine('Morning', 'Kit');
  await app.tap(/^Shoes/, 'Add step', 'Picture and voice for step 3', 'Choose picture for step 3', 'Socks');
  await app.tap('Picture and voice for step 2', 'Choose picture for step 2', 'Photo 1');
  await save(app);

  await app.launch();
  await expect(app.button(/^Kit/).locator('app-avatar img')).toHaveJSProperty('naturalWidth', 80);
  await app.tap(/^Kit/, 'Start');
  await app.expectHeading('Shoes');
  await expect(cue(app)).toHaveAttribute('src', 'pictures/shoes.svg');
  await app.tap('Next');
  await expect(cue(app)).toHaveJSProperty('naturalWidth', 80);
  await app.tap('Next');
  await expect(cue(app)).toHaveAttribute('src', 'pictures/socks.svg');

  await app.launch();
  await app.enterGrownUpMode();
  expect(Object.keys(await webMedia(page))).toHaveLength(1);
  await app.tap(/^Kit/, 'Delete child');
  await app.field('Type DELETE').fill('delete');
  await app.tap('Delete child');
  await expect.poll(() => webMedia(page)).toEqual({});
});

test('on a phone the editor stays open and whole through a trip, a cancel, a refusal and a full disk', async ({
  app,
  page,
}) => {
  const { phone, camera, disk } = await openOnPhone(app);
  const picture = await pictureFile(page, 80, 60);
  await app.field('Title').fill('Red shoes');
  expect(phone.lastCallTo('Camera')).toBeUndefined();
  for (const [next, button, message] of [
    ['refuse', 'Take photo', /not allowed to use the camera.*choose a built-in picture/],
    ['refuse', 'Choose photo', /not allowed to use your photos.*choose a built-in picture/],
    ['fail', 'Take photo', /could not get a picture from the camera/],
    ['cancel', 'Take photo', ''],
    [picture, 'Take photo', /out of storage space/],
    ['cancel', 'Choose photo', ''],
  ]) {
    [camera.next, disk.freeBytes] = [next, 100];
    await app.tap(button);
    await expect(page.locator('app-photo-buttons [role=alert]')).toHaveText(message);
    await expect(page.locator('app-photo-buttons [aria-disabled=true]')).toHaveCount(0);
    await expect(preview(app)).toHaveAttribute('src', 'pictures/shoes.svg');
  }
  disk.freeBytes = Infinity;
  for (const [button, width] of [
    ['Take photo', 81],
    ['Choose photo', 82],
  ]) {
    camera.next = await pictureFile(page, width, 60);
    await app.tap(button);
    await expect(preview(app)).toHaveJSProperty('naturalWidth', width);
  }
  // The picker's copy goes, and an original never does.
  expect(disk.files.has(camera.libraryPath)).toBe(false);
  Object.assign(camera, { next: picture, libraryPath: '/storage/emulated/0/DCIM/shoes.jpg' });
  await app.tap('Choose photo');
  await expect(preview(app)).toHaveJSProperty('naturalWidth', 80);
  expect(disk.files.has(camera.libraryPath)).toBe(true);
  await save(app);
  const [task] = phone.sqlite.rows('SELECT title, photo FROM tasks;');
  expect(task.title).toBe('Red shoes');
  await app.launch();
  await expect.poll(disk.media.names).toEqual([task.photo]);
});

/** Android closes the app while its camera is open, and the grown-up comes back through the gate. */
async function comeBackAfterRestart(app: App, phone: Phone) {
  const base64String = (await pictureFile(app.page, 80, 60)).toString('base64');
  await expect.poll(() => phone.lastCallTo('Camera')).toBe('getPhoto');

  await app.launch();
  await phone.listensFor('appRestoredResult');
  const result = { pluginId: 'Camera', methodName: 'getPhoto', success: true, data: { base64String } };
  await phone.emit('appRestoredResult', result);
  await expect.poll(() => JSON.stringify(phone.sqlite.rows('SELECT value FROM settings;'))).toContain('.jpg');
  await app.holdLock();
  await app.answerGate();
}

test("a reward's editor gets its photo back too", async ({ app, page }) => {
  const phone = await Phone.around(page, familyFile(...FAMILY));
  await app.open();
  await app.enterGrownUpMode();
  await app.tap('Rewards', 'Add reward');
  await app.field('Title').fill('Park');
  await app.field('Cost').fill('5');
  phone.plugins.Camera.next = new Promise(() => {});
  await app.tap('Take photo');
  await comeBackAfterRestart(app, phone);
  await expect(app.button('Remove photo')).toBeVisible();
  await app.tap('Save');
  await app.expectHeading('Rewards');
  const [photo] = phone.plugins.Filesystem.media.names();
  expect(phone.sqlite.rows('SELECT title, photo FROM rewards;')).toEqual([{ title: 'Park', photo }]);
});

test('an app closed behind the camera gets its photo back, on the step that asked', async ({ app }) => {
  const { phone, camera, disk } = await openOnPhone(app);
  camera.next = new Promise(() => {});
  await app.tap('Picture and voice for step 2', 'Take photo for step 2');
  await comeBackAfterRestart(app, phone);
  await app.expectHeading('Edit task');
  await save(app);
  const [{ steps }] = phone.sqlite.rows('SELECT steps FROM tasks;');
  expect(JSON.parse(steps).map(({ photo }) => photo)).toEqual([null, ...disk.media.names()]);
});

test('a trip of over five minutes ends at the gate, with the photo waiting behind it', async ({
  app,
  page,
}) => {
  const { phone, camera } = await openOnPhone(app);
  let comeBack;
  camera.next = new Promise((resolve) => (comeBack = resolve));
  await app.tap('Take photo');
  await expect.poll(() => phone.lastCallTo('Camera')).toBe('getPhoto');
  await page.clock.fastForward('06:00');
  await app.expectHeading('Grown-ups only');
  comeBack(await pictureFile(page, 80, 60));
  await expect.poll(() => JSON.stringify(phone.sqlite.rows('SELECT value FROM settings;'))).toContain('.jpg');
  await app.answerGate();
  await expect(preview(app)).toHaveJSProperty('naturalWidth', 80);
});
