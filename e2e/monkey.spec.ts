import { at, expect, test } from './support/app';
import { familyFile, seededRandom } from './support/family-file';
import { Phone } from './support/phone';

const SIZE = { width: 320, height: 568 };
test.use({ viewport: SIZE });

for (const seed of [1, 2]) {
  test(`1,000 random taps, drags and back presses break nothing (seed ${seed})`, async ({
    app,
    page,
    context,
  }) => {
    test.setTimeout(400_000);
    const random = seededRandom(seed * 7919);
    const phone = await Phone.around(page, familyFile({ name: 'Kit', runs: 8 }, { name: 'Sam' }));
    const setUp = () =>
      ['children', 'routines', 'tasks', 'settings'].map((table) =>
        phone.sqlite.rows(`SELECT * FROM ${table};`),
      );
    const stars = () =>
      ['child-00', 'child-01'].map(
        (id) =>
          phone.sqlite.rows('SELECT TOTAL(stars) AS stars FROM runs WHERE child_id = ?;', [id])[0].stars,
      );
    const [original, firstStars] = [setUp(), stars()];
    const visited = new Set();
    page.on('framenavigated', (frame) => visited.add(frame.url().split('#')[1]));
    await app.open();
    // Time moves only between actions, so that a slow machine cannot turn a tap into a hold.
    await page.clock.pauseAt(at('07:35'));
    const input = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) => input.send('Input.dispatchTouchEvent', { type, touchPoints });
    const anywhere = () => ({ x: random() * SIZE.width, y: random() * SIZE.height });

    let earned = firstStars;
    for (let action = 0; action < 1000; action++) {
      const roll = random();
      if (roll < 0.04) await phone.emit('backButton');
      else {
        await touch('touchStart', anywhere());
        if (roll < 0.2) await touch('touchMove', anywhere());
        await touch('touchEnd');
      }
      await page.clock.runFor(Math.ceil(random() * 900));
      if (action % 250 === 249) await page.clock.fastForward('24:00:00');
      stars().forEach((now, child) => expect(now).toBeGreaterThanOrEqual(earned[child]));
      earned = stars();
    }

    expect(setUp()).toEqual(original);
    await expect(page.getByRole('alert')).toHaveCount(0);
    const screens = [...visited].join(' ');
    expect(screens).not.toMatch(/gate|grown-up/);
    for (const screen of ['children', 'garden', 'calm', 'run', 'complete']) expect(screens).toContain(screen);
    expect(earned[0] + earned[1]).toBeGreaterThan(firstStars[0] + firstStars[1]);
  });
}
