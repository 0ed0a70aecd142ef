import { familyFile } from '../src/helpers/family/family-file.fixture';
import { blackPng, withWebpOrientation } from '../src/models/media/picture-file.fixture';
import { type App, at, expect, test } from './support/app';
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

/** Does something that puts a new photo in the preview, and describes its file. */
async function newPhoto(app: App, act: () => Promise<unknown>) {
  const before = await webMedia(app.page);
  const shown = await preview(app).getAttribute('src');
  await act();
  await expect(preview(app)).not.toHaveAttribute('src', shown);
  const [, added] = Object.entries(await webMedia(app.page)).find(([name]) => !before[name]);
  return describePicture(app.page, added);
}

const svg = (size: string) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}><path d="M0 0h24v12H0z" fill="red"/></svg>`);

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

test('ordinary pictures work, and other files get a message and cost nothing @slow', async ({
  app,
  page,
}) => {
  await app.open(FAMILY);
  await openTask(app);
  await app.field('Title').fill('Red shoes');
  for (const [file, stored] of [
    [await pictureFile(page, 300, 200, 'image/png', true), '300×200 red plate plate plate'],
    [await pictureFile(page, 1600, 1200, 'image/webp'), '1280×960 red blue blue blue'],
    [await pictureFile(page, 1170, 2532, 'image/png'), '591×1280 red blue blue blue'],
    [svg('viewBox="0 0 48 24"'), '1280×640 red plate plate plate'],
    [svg('width="0.5in" height="1.5em"'), '1280×640 red plate plate plate'],
    [withWebpOrientation(await pictureFile(page, 80, 60, 'image/webp'), 6), '60×80 blue red blue blue'],
    [withWebpOrientation(await pictureFile(page, 80, 60, 'image/webp'), 7), '60×80 blue blue blue red'],
    [await pictureFile(page, 12000, 1500), '1280×160 red blue blue blue'],
  ]) {
    expect(await newPhoto(app, () => chooseFile(app, 'Choose photo', file))).toBe(stored);
  }
  for (const [file, message] of [
    [Buffer.alloc(0), 'This file is empty.'],
    [Buffer.from('Milk, eggs, shoes'), 'This file is not a picture'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'cannot open HEIC photos'],
    [svg('<'), 'This file is not a picture'],
    [svg(''), 'This drawing does not say what size it is.'],
    [blackPng(23_000, 23_000), 'This picture has 529 megapixels.'],
  ]) {
    await chooseFile(app, 'Choose photo', file);
    await expect(app.text(message)).toBeVisible();
  }
  // This is all that a browser says when it has too little memory.
  await page.evaluate(() => {
    window.createImageBitmap = () => Promise.reject(new DOMException('', 'InvalidStateError'));
  });
  await chooseFile(app, 'Choose photo', blackPng(8000, 6000));
  await expect(app.text('too little memory for this photo')).toBeVisible();
  await expect(preview(app)).toHaveJSProperty('naturalHeight', 160);
  await save(app);
  const [task] = await app.rows('SELECT title, photo FROM tasks;');
  expect(task.title).toBe('Red shoes');
  await page.clock.fastForward(1000);
  await expect.poll(async () => Object.keys(await webMedia(page))).toEqual([task.photo]);
});

test('a picture card can be turned, shown whole, and made to fill the plate again @slow', async ({
  app,
  page,
}) => {
  await app.open(FAMILY);
  await openTask(app);
  const card = await pictureFile(page, 800, 600);
  await newPhoto(app, () => chooseFile(app, 'Choose photo', card));
  expect(await newPhoto(app, () => app.tap('Turn'))).toBe('600×800 blue red blue blue');
  expect(await newPhoto(app, () => app.tap('Show the whole picture'))).toMatch(/^1031×1031 /);
  // Save waits for two quick turns.
  await app.button('Turn').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await save(app);
  await app.tap(/^Shoes/);
  await expect(preview(app)).toHaveJSProperty('naturalWidth', 1031);
  expect(await newPhoto(app, () => app.tap('Fill the circle'))).toBe('600×800 blue blue red blue');
});

test("a deleted task's photo waits for Undo, and goes with the offer @slow", async ({ app, page }) => {
  await app.open(FAMILY);
  await openTask(app);
  await chooseFile(app, 'Choose photo', await pictureFile(page, 80, 60));
  await save(app);
  await app.tap(/^Shoes/, 'Delete task');
  await app.expectHeading('Morning');
  await app.keepToast();
  await page.clock.fastForward(3000);
  await app.tap('Undo', /^Shoes/);
  expect(Object.keys(await webMedia(page))).toHaveLength(1);
  await app.tap('Delete task');
  await expect(app.button('Undo')).toBeVisible();
  // The gate takes the toast away.
  await app.leaveUntil(at('07:32'));
  await app.expectHeading('Grown-ups only');
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect(await webMedia(page)).toEqual({});
  }).toPass({ timeout: 5000 });
});

test("a browser's full disk, which shows only as the write commits, gets a message @slow", async ({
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

test("a child's photo is their avatar, can be used again on a step, and goes with the child @slow", async ({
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

test('on a phone the editor stays open and whole through a trip, a cancel, a refusal and a full disk @slow', async ({
  app,
  page,
}) => {
  const { phone, camera, disk } = await openOnPhone(app);
  const picture = await pictureFile(page, 80, 60);
  await app.field('Title').fill('Red shoes');
  expect(phone.lastCallTo('Camera')).toBeUndefined();
  for (const [next, button, message] of [
    ['refuse', 'Take photo', /not allowed to use the camera.*choose a built-in picture/],

    ['fail', 'Take photo', /could not get a picture from the camera/],
    ['cancel', 'Take photo', ''],
    [picture, 'Take photo', /out of storage space/],
  ]) {
    [camera.next, disk.freeBytes] = [next, 100];
    await app.tap(button);
    await expect(page.locator('app-photo-buttons [role=alert]')).toHaveText(message);
    await expect(page.locator('app-photo-buttons [aria-disabled=true]')).toHaveCount(0);
    await expect(preview(app)).toHaveAttribute('src', 'pictures/shoes.svg');
  }
  disk.freeBytes = Infinity;
  camera.next = await pictureFile(page, 81, 60);
  await app.tap('Take photo');
  await expect(preview(app)).toHaveJSProperty('naturalWidth', 81);
  // On Android the chooser is another app.
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose photo')]);
  await phone.setActive(false);
  await phone.setActive(true);
  await chooser.setFiles({ name: 'shoes.jpg', mimeType: 'image/jpeg', buffer: picture });
  await expect(preview(app)).toHaveJSProperty('naturalWidth', 80);
  await save(app);
  const [task] = phone.sqlite.rows('SELECT title, photo FROM tasks;');
  expect(task.title).toBe('Red shoes');
  await page.clock.fastForward(1000);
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

test("a reward's editor gets its photo back too @slow", async ({ app, page }) => {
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

test('an app closed behind the camera gets its photo back, on the step that asked @slow', async ({ app }) => {
  const { phone, camera, disk } = await openOnPhone(app);
  camera.next = new Promise(() => {});
  await app.tap('Picture and voice for step 2', 'Take photo for step 2');
  await comeBackAfterRestart(app, phone);
  await app.expectHeading('Edit task');
  await save(app);
  const [{ steps }] = phone.sqlite.rows('SELECT steps FROM tasks;');
  expect(JSON.parse(steps).map(({ photo }) => photo)).toEqual([null, ...disk.media.names()]);
});

test('a trip of over five minutes ends at the gate, with the photo waiting behind it @slow', async ({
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
