import { at, expect, test } from './support/app';
import { chooseFile, pictureFile, webMedia } from './support/media';
import { familyWithTwelveRoutines } from './support/own-routines';

const STEPS = [{ title: 'Dress', stars: 2, steps: ['Top', 'Socks'] }, { title: 'Shoes' }];

test('a ready routine takes three taps, and leads in its window', async ({ app }) => {
  await app.open([{ name: 'Kit' }], at('16:35'));
  await app.enterGrownUpMode();
  await app.tap('Routines', 'Add routine', /^Homework/);
  await app.expectHeading('Routines');
  await app.backToChildMode();
  await app.expectHeading('Homework');
  await app.tap('Start', 'Done', 'Done', 'Done', 'Back home');
  await app.expectHeading('After school');
  await app.expectStars('4 stars');
});

test('a routine of one’s own is named, given a photo, renamed, copied, deleted and brought back @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }], at('16:35'));
  await app.enterGrownUpMode();
  await app.tap('Routines', 'Add routine');
  await chooseFile(app, 'Choose photo', await pictureFile(page, 400, 300));
  for (const [name, message] of [
    ['  ', 'Enter a name.'],
    ['x'.repeat(31), 'Use at most 30 characters.'],
    ['BEDTIME', 'There is already a routine called “Bedtime”.'],
  ]) {
    await app.field('Name').fill(name);
    await app.tap('Save');
    await expect(app.text(message)).toBeVisible();
    await expect(app.field('Name')).toHaveValue(name);
  }
  await app.field('Name').fill('<b>Piano</b> 🎹');
  await app.tap('Save');
  await app.expectHeading('<b>Piano</b> 🎹');
  await app.tap('Add task');
  await app.field('Title').fill('Scales');
  await app.tap('Save', 'Name and picture');
  await app.field('Name').fill('Piano');
  await app.tap('Save');
  await app.expectHeading('Piano');
  await app.tap('Make a copy', 'Save');
  await app.expectHeading('Piano 2');
  await app.tap('Delete routine');
  await app.expectHeading('Routines');
  await app.tap(/^Piano 1 task/);
  await app.tap('Delete routine');
  await app.keepToast();
  await app.tap('Undo');
  await expect(app.button(/^Piano/)).toHaveText(/^Piano\s+1 task/);
  await app.backToChildMode();
  await app.expectHeading('Piano');
  await expect(page.locator('h1 app-picture.photo img')).toBeVisible();
  expect(Object.keys(await webMedia(page))).toHaveLength(1);
});

test('with twelve routines, Routine Home has one Start and three others at 320×568 @slow', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(familyWithTwelveRoutines({ name: 'Kit' }), at('16:35'));
  await app.expectHeading('Homework');
  await expect(page.getByRole('listitem')).toHaveCount(3);
  await expect(page.locator('.big')).toHaveCount(1);
  expect(await page.getByRole('main').evaluate((main) => main.scrollHeight - main.clientHeight)).toBe(0);
});

test('"First, then" takes four taps, survives a restart and returns the child to their step', async ({
  app,
}) => {
  await app.open([{ name: 'Kit', tasks: STEPS }]);
  await app.tap('Start', 'Next', 'Back');
  await app.enterGrownUpMode();
  await app.tap('First, then', 'Dentist', 'Playground', 'Hand over');
  await app.expectHeading('First Visit the dentist');
  await app.tap('Done');
  await app.expectHeading('Now Go to the playground');
  await app.saved();
  await app.launch();
  await app.expectHeading('Now Go to the playground');
  await app.tap('Carry on');
  await app.expectHeading('Dress');
  await expect(app.text('Socks')).toBeVisible();
  await app.expectStars('0 stars');
});

test('"First, then" takes a photo, says what it lacks, and can be ended by a grown-up @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap('First, then');
  await chooseFile(app, 'Take photo', await pictureFile(page, 400, 300));
  await app.tap('Hand over');
  await expect(app.text('Choose a picture or photo for Then.')).toBeVisible();
  await app.tap('Ice cream', 'Hand over');
  await app.expectHeading('First');
  await expect(page.locator('.first app-picture.photo img')).toBeVisible();
  await app.enterGrownUpMode();
  await app.tap('First, then Showing now', 'Shoes', 'Playground', 'Hand over');
  await app.expectHeading('First Put on shoes');
  await app.enterGrownUpMode();
  await app.tap('First, then Showing now', 'End now');
  await app.backToChildMode();
  await app.expectHeading('Morning');
});

test('last night’s bedtime is marked in three taps, and the child is shown its stars once @slow', async ({
  app,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap(/^Today/, 'Yesterday', 'We did this: Bedtime');
  await expect(app.page.getByRole('region', { name: 'Bedtime' })).toContainText('Finished');
  await app.backToChildMode();
  await app.expectHeading('Stars for you!');
  await expect(app.text('You watered your garden!')).toBeVisible();
  await app.saved();
  await app.launch();
  await app.expectHeading('Morning');
  await app.expectStars('6 stars');
});

test('a circle marks and unmarks a task, and one with a grown-up needs the typed answer @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit', tasks: [...STEPS, { title: 'Pill', withGrownUp: true }] }]);
  await app.enterGrownUpMode();
  await app.tap(/^Today/);
  const circle = (title) => page.getByRole('checkbox', { name: `We did this: ${title}` });
  for (const isChecked of [true, false]) {
    await circle('Dress').tap();
    await expect(circle('Dress')).toBeChecked({ checked: isChecked });
  }
  await circle('Pill').tap();
  await app.passCheck();
  await expect(circle('Pill')).toBeChecked();
  await app.backToChildMode();
  await app.tap('Back home', 'Start', 'Next', 'Done', 'Done');
  await app.expectHeading('All done!');
  await expect(app.text('4 stars today')).toBeVisible();
});

test('tonight’s bedtime is marked only after a question, and its toast stays clear of Hand over @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap(/^Today/, 'Tasks: Bedtime', 'We did this: Bedtime');
  await expect(app.text('It does not start until 19:00.')).toBeVisible();
  await app.tap('We did this');
  await app.keepToast();
  await app.tap('Back', 'First, then');
  const top = async () => (await app.button('Hand over').boundingBox()).y;
  await expect(async () => {
    const { y, height } = await app.button('Undo').boundingBox();
    expect(y + height).toBeLessThan(await top());
  }).toPass();
  await expect(page.locator('ion-toast')).toContainText('Today’s Bedtime is marked as done.');
});
