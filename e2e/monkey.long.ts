import { familyFile, seededRandom } from '../src/helpers/family/family-file.fixture';
import { at, expect, test } from './support/app';
import { fingersOn } from './support/fingers';
import { Phone } from './support/phone';

const SIZE = { width: 320, height: 568 };
test.use({ viewport: SIZE });

/** When each starter routine is open, in minutes from its day's midnight, worked out from the rules alone. */
function isOpen({ kind, day }, instant) {
  const minute = (instant - at('00:00', day)) / 60_000;
  const isWeekend = [0, 6].includes(new Date(day).getUTCDay());
  const [from, to] = { morning: [5, isWeekend ? 19 : 15], afterSchool: [14, 19], bedtime: [18, 28] }[kind];
  return minute >= from * 60 && minute < to * 60;
}

for (const seed of [1, 2]) {
  test(`random taps, drags, drumming and back presses at any hour break nothing (seed ${seed})`, async ({
    app,
    page,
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
    await app.open([], at('04:00'));
    // Time moves only between actions, so that a slow machine cannot turn a tap into a hold.
    await page.clock.pauseAt(at('04:05'));
    const fingers = await fingersOn(page);
    const anywhere = () => ({ x: random() * SIZE.width, y: random() * SIZE.height });

    let earned = firstStars;
    for (let action = 0; action < 800; action++) {
      // Far enough that no run is still open only because the child was at it.
      if (action % 100 === 0) await page.clock.fastForward(Math.floor((1 + random() * 23) * 3_600_000));
      const roll = random();
      if (roll < 0.02) await phone.emit('backButton');
      else if (roll < 0.1) {
        const hand = [1, 2, 3].slice(0, 1 + Math.floor(random() * 3));
        for (let beat = 0; beat < 4; beat++) {
          for (const finger of hand) await fingers.land(anywhere(), finger);
          for (const finger of hand) await fingers.lift(finger);
          await page.clock.runFor(Math.ceil(random() * 250));
        }
      } else {
        // Children aim for the big button as often as not.
        await fingers.land(roll < 0.5 ? anywhere() : { x: 40 + random() * 180, y: 400 + random() * 130 });
        if (roll < 0.2) await fingers.slide(anywhere());
        await fingers.lift();
      }
      await page.clock.runFor(Math.ceil(random() * 1800));
      stars().forEach((now, child) => expect(now).toBeGreaterThanOrEqual(earned[child]));
      earned = stars();
    }

    const taps = phone.sqlite.rows(
      "SELECT kind, day, closed_at AS closedAt FROM closed_tasks JOIN runs ON id = run_id WHERE day >= '2027-01-11';",
    );
    expect(taps.length).toBeGreaterThan(10);
    // A stretch of tapping lasts two minutes, so it may just outrun the routine that it began in.
    expect(taps.filter((tap) => !isOpen(tap, tap.closedAt) && !isOpen(tap, tap.closedAt - 180_000))).toEqual(
      [],
    );
    expect(setUp()).toEqual(original);
    await expect(page.getByRole('alert')).toHaveCount(0);
    const screens = [...visited].join(' ');
    expect(screens).not.toMatch(/gate|grown-up/);
    for (const screen of ['children', 'garden', 'calm', 'run', 'complete']) expect(screens).toContain(screen);
    expect(earned[0] + earned[1]).toBeGreaterThan(firstStars[0] + firstStars[1]);
  });
}
