import { PhoneSqlite } from '../../src/helpers/database/phone-sqlite.fixture';
import { writeRoutine } from '../../src/helpers/database/routine-writes';
import { familyFile } from '../../src/helpers/family/family-file.fixture';
import { emptyRoutine } from '../../src/models/routines/standard-routines';
import { wholeTask } from '../../src/models/routines/task.fixture';
import { type App, at, expect } from '../support/app';
import type { Look } from '../support/tours';

const OWN = [
  ['W'.repeat(30), 'violin', '07:05'],
  ['Swimming with Grandma Wendy Mo', 'swimming', '07:10'],
  ['Homework', 'pencil', '07:15'],
  ['Wednesday walk to the windmill', 'walk', '07:20'],
] as const;

/** A child with a jar, and routines of their own that are all open at 07:30 and show the time left. */
function busyFamily(isOlder: boolean): Buffer {
  const rewards = [{ title: 'Pizza', picture: 'pizza', cost: 5 } as const];
  const sqlite = new PhoneSqlite(familyFile({ name: 'Kit', isOlder, tasks: [], rewards }));
  const empty = emptyRoutine('child-00', 'morning');
  const title = 'Walk Mum’s wonderful, wobbly watering can down to the meadow';
  sqlite.open();
  sqlite.executeSet({
    set: OWN.flatMap(([name, picture, startTime], index) =>
      writeRoutine({
        ...empty,
        routineId: `own-000${index}`,
        name,
        nameKey: null,
        picture,
        tint: null,
        position: 3 + index,
        startsDay: false,
        schedule: { ...empty.schedule, startTime, endTime: '08:00', showTimeLeft: true },
        tasks: [wholeTask({ id: `task-00${index}`, title, picture: 'plant', timerSeconds: 300 })],
      }),
    ),
  });
  return sqlite.file();
}

const crowdedHome = (isOlder: boolean) => async (app: App, look: Look) => {
  const stop = async (name: string, heading: RegExp) => {
    await app.expectHeading(heading);
    await expect(app.page.getByRole('list', { name: 'Other routines' }).getByRole('listitem')).toHaveCount(3);
    await look(`crowded-${isOlder ? 'older' : 'younger'}-${name}`);
  };
  await app.open(busyFamily(isOlder));
  await app.tap('Start', 'Start timer', 'Back');
  await stop('start', /^Wednesday walk/);
  await app.tap('Start', 'Done', 'Back home');
  await stop('one-finished', /^Homework/);
  await app.leaveUntil(at('05:00', '2027-01-12'));
  await stop('later', /^W+ today/);
};

export const childTours = {
  'a crowded home': crowdedHome(false),
  'a crowded older home': crowdedHome(true),
};
