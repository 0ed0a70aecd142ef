import { roomWith } from './room.fixture';
import { expect, it, vi } from 'vitest';
import { MINUTE } from '../../models/day';
import { startTimer, TIMES_UP } from '../../models/runs/timer';
import { Announcements } from '../agenda/announcements';
import { DaysOffEdits } from '../days-off/days-off-edits';
import { TODAY } from '../family/family-file.fixture';
import { Calls } from './calls';

const KIT = { name: 'Kit' };
const SAM = { name: 'Sam' };
const shown = ({ app }) =>
  app
    .get(Calls)
    .shown()
    .map(({ child }) => child.name);
const edit = ({ app }, key, change) =>
  app.edits.saveSchedule(key, { ...app.routines.get(key).schedule, ...change });

it('calls siblings with one chime, shows it for a minute, and not again if the clock is set back', async () => {
  const home = await roomWith('18:59', KIT, SAM);
  await home.wait(59);
  expect(home.heard()).toEqual([]);
  await home.wait(1);
  expect([home.heard(), shown(home)]).toEqual([
    ['chime', "Kit | Sam | Bedtime | It's time to start."],
    ['Kit', 'Sam'],
  ]);
  await home.wait(60);
  vi.setSystemTime(Date.now() - 2 * MINUTE);
  await home.wait(90);
  expect([home.heard(), shown(home)]).toEqual([[], []]);
});

it('names each child with their own routine, and only those who are read to', async () => {
  const home = await roomWith('18:59', KIT, SAM, { name: 'Max' });
  await edit(home, home.keyOf(1, 'bedtime'), { enabled: false });
  await edit(home, home.keyOf(1, 'afterSchool'), { startTime: '19:00', endTime: '20:00' });
  await home.app.childEdits.update('child-02', { ...home.app.children.find('child-02'), readAloud: false });
  await home.wait(60);
  expect([home.heard(), shown(home)]).toEqual([
    ['chime', "Kit | Bedtime | Sam | After school | It's time to start."],
    ['Kit', 'Sam', 'Max'],
  ]);
});

it.each(['calm', 'firstThen', 'question', 'task'])(
  'is not given at the place "%s", and waits for the screen to be free',
  async (place) => {
    const home = await roomWith('18:59', KIT, SAM);
    await home.start(home.keyOf(0, 'afterSchool'));
    home.show(place, home.keyOf(0, 'afterSchool'));
    await home.wait(60);
    await home.wait(600);
    expect([home.heard(), shown(home)]).toEqual([[], []]);
    home.show('other');
    await home.wait(10);
    expect(home.heard()).toEqual(['chime', "Sam | Bedtime | It's time to start."]);
    // Until then Kit's Start would open After school.
    await home.wait(20 * 60);
    expect(home.heard()).toEqual(['chime', "Kit | Bedtime | It's time to start."]);
  },
);

it.each(['firstThen', 'question'])('is given at the place "%s" once it was left long ago', async (place) => {
  const home = await roomWith('18:00', KIT);
  home.show(place);
  await home.wait(3600);
  expect(home.heard()).toEqual(['chime', "Bedtime | It's time to start."]);
});

it('is given after a look at the routine, but not to a child who is part-way through it', async () => {
  const home = await roomWith('18:55', KIT, SAM);
  for (const child of [0, 1]) await home.start(home.keyOf(child, 'bedtime'));
  const sam = home.keyOf(1, 'bedtime');
  await home.app.runs.finishTask(sam, home.app.runs.find(sam).queue[0].id);
  home.show('other');
  await home.wait(300);
  expect(shown(home)).toEqual(['Kit']);
});

it('is given over a task that was left long ago, and goes when the child starts', async () => {
  const home = await roomWith('17:40', KIT);
  await home.start(home.keyOf(0, 'afterSchool'));
  await home.wait(80 * 60);
  expect([home.heard(), shown(home)]).toEqual([['chime', "Bedtime | It's time to start."], ['Kit']]);
  await home.start(home.keyOf(0, 'bedtime'));
  expect(shown(home)).toEqual([]);
});

it.each(
  Object.entries({
    'a routine that is switched off': (home) => edit(home, home.keyOf(0, 'bedtime'), { enabled: false }),
    'a rest day': ({ app }) =>
      app.get(DaysOffEdits).add({ childId: null, firstDay: TODAY, lastDay: TODAY, runsLike: null }),
    'a start that passed in the background': (home) => home.away(70),
    'a start that passed while a computer slept': (home) => home.wait(3600),
    'grown-up mode': ({ app }) => app.get(Announcements).setChildMode(false),
  }),
)('is not given for %s', async (_, arrange) => {
  const home = await roomWith('18:59', KIT);
  await arrange(home);
  await home.wait(65);
  expect(home.heard()).toEqual([]);
});

it("waits for a timer's end that falls in the same second", async () => {
  const home = await roomWith('05:59', KIT, {
    name: 'Sam',
    tasks: [{ id: 'brush', title: 'Brush', timerSeconds: 60 }],
  });
  await home.start(home.keyOf(1, 'morning'));
  await home.app.runs.changeTimer(home.keyOf(1, 'morning'), 'brush', startTimer);
  home.show('other');
  await home.wait(62);
  expect(home.heard()).toEqual(['chime', `Sam | ${TIMES_UP}`]);
  await home.wait(12);
  expect(home.heard()).toEqual(['chime', "Kit | Morning | It's time to start."]);
});
