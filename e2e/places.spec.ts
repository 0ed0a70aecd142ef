import { at, expect, test } from './support/app';

const SOCKS = [{ title: 'Socks' }];

test('a child chooses a place and a thing, which then takes its spot', async ({ app, page }) => {
  await app.open([{ name: 'Kit', tasks: SOCKS, runs: 35 }]);
  await app.tap('Garden', 'New place');
  await expect(app.button('Go there')).toBeDisabled();
  await app.tap('Space', 'Farm');
  await app.setDiskFull(true);
  await app.tap('Go there');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.expectHeading('Choose a new place');
  await app.setDiskFull(false);
  await app.tap('Go there');
  await expect(app.button('Parcel')).toHaveAccessibleDescription('Opens in 1 routine');
  await app.tap('Parcel', 'cow', 'horse', 'Back', 'Back', 'Start', 'Done');
  await expect(app.text('Look what was in your parcel!')).toBeVisible();
  await expect(page.getByRole('img', { name: 'horse' })).toBeInViewport();
  await app.launch();
  await expect(page.locator('app-garden-thumbnail')).toHaveCSS('background-image', /farm/);
  await app.tap('Garden', 'horse');
  await app.expectHeading('Kit’s garden: Farm');

  // The place is no longer open to choice.
  await page.goto(`${page.url()}/new`);
  await expect(app.button('Calm Corner')).toBeVisible();
});

test('a child who never chooses is not held up, and an old screen gives way to the morning @slow', async ({
  app,
  page,
}) => {
  await app.play(SOCKS, { runs: 101 });
  await app.tap('Done');
  await expect(app.text('You filled this place! It’s in your album.')).toBeVisible();
  await app.tap('Back home', 'Garden');
  await expect(page.locator('app-place-scene').getByRole('button')).toHaveCount(12);
  await app.tap('New place');
  await expect(page.getByRole('listitem')).toHaveCount(5);
  await app.leaveUntil(at('07:30', '2027-01-12'));
  await app.tap('Start', 'Done');
  await expect(page.locator('.new img')).toHaveAttribute('src', 'garden/parcel-1.svg');
});

test('the album has the first garden at the front, and fetches a place only to show it @slow', async ({
  app,
  page,
}) => {
  const fetched = new Set<string>();
  page.on('request', (request) =>
    fetched.add(/\/places\/(?!things|rests)(\w+)\//.exec(request.url())?.[1] ?? ''),
  );
  await app.open([{ name: 'Kit', runs: 30 + 6 * 72 + 6 }]);
  await app.tap('Garden');
  await app.expectHeading(/Seaside/);
  expect([...fetched].filter(Boolean)).toEqual(['seaside']);
  await app.tap('Album');
  await expect(page.getByRole('listitem')).toHaveText([
    'First garden',
    'Seaside',
    'Forest',
    'Farm',
    'Coral reef',
    'Space',
  ]);
  await app.tap('Space', 'Next place');
  await app.expectHeading('Savannah');
  await expect(app.button('Next place')).toHaveCount(0);
  await app.tap('Back');
  await expect(page.getByRole('listitem')).toHaveText(['Savannah']);
  await app.tap('Earlier places', 'First garden');
  await expect(page.locator('app-garden-scene').getByRole('button')).toHaveCount(11);
});

test('nothing of places is fetched before the first garden is full', async ({ app, page }) => {
  const bodies: Promise<string>[] = [];
  page.on('response', (response) =>
    bodies.push(
      response
        .text()
        .catch(() => '')
        .then((text) => response.url() + text),
    ),
  );
  await app.play(SOCKS, { runs: 28 });
  await app.tap('Done', 'Back home', 'Garden');
  await app.expectHeading(/10 plants/);
  const fetched = await Promise.all(bodies);
  expect(fetched.some((body) => body.includes('blossom-tree'))).toBe(true);
  expect(fetched.filter((body) => /sandcastle|\/places\//.test(body))).toEqual([]);
});

test('Try it shows the child’s own place, and stores nothing @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit', tasks: SOCKS, runs: 35 }]);
  await app.tap('Garden', 'New place', 'Farm', 'Go there', 'Back');
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap('Try it', 'Done');
  await expect(page.getByRole('img', { name: 'cow' })).toBeVisible();
  await app.launch();
  await app.tap('Garden');
  await expect(app.button('Parcel')).toHaveAccessibleDescription('Opens in 1 routine');
  expect(await app.rows('SELECT * FROM chosen_things;')).toEqual([]);
});
