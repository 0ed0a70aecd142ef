import { PhoneSqlite } from '../../src/helpers/database/phone-sqlite.fixture';
import { writeDaysOff, writeRoutine } from '../../src/helpers/database/routine-writes';
import { writeRun } from '../../src/helpers/database/run-rows';
import { sql } from '../../src/helpers/database/sql';
import { familyFile, seededRandom, TODAY } from '../../src/helpers/family/family-file.fixture';
import { SECOND, shiftDay } from '../../src/models/day';
import { dueOn } from '../../src/models/routines/due';
import { asDeleted } from '../../src/models/routines/own-routines';
import { emptyRoutine } from '../../src/models/routines/standard-routines';
import { wholeTask } from '../../src/models/routines/task.fixture';
import {
  afterCheer,
  finishTask,
  isOnLastStep,
  nextStep,
  resumeRun,
  skipTask,
} from '../../src/models/runs/run';
import { runOf } from '../../src/models/runs/run-tasks';

const DAYS = 56;
const MORNING_TASKS = [
  { title: 'Get dressed', picture: 'shirt', steps: ['Top', 'Trousers'] },
  { title: 'Eat breakfast', picture: 'breakfast' },
  { title: 'Put on shoes', picture: 'shoes', steps: ['Left', 'Right'] },
] as const;
const OWN_NAMES = [
  'Homework',
  'Piano',
  'Feeding the rabbits and ducks',
  'Reading',
  'Tidying',
  'Swimming bag',
  'Football',
  'Using the toilet',
  'Going out',
];

/**
 * Kit has eight weeks behind them, with fewer skips and quicker mornings as they went, and none in the last two.
 * The first week is from 0.1, and the sixth was a holiday. Sam has three weeks.
 */
export function growingFamily({ ownRoutines = false } = {}): Buffer {
  const childId = 'child-00';
  const tasks = MORNING_TASKS.map((task, index) => wholeTask({ ...task, id: `task-${index}` }));
  const morning = { ...emptyRoutine(childId, 'morning'), tasks };
  const own = (ownRoutines ? OWN_NAMES : []).map((name, index) => ({
    ...morning,
    routineId: `own-${index}`,
    name,
    nameKey: null,
    picture: ['story', 'game', 'park', 'ball'][index % 4],
    position: 3 + index,
    startsDay: false,
    schedule: { ...morning.schedule, startTime: '16:00', endTime: '17:00', byHand: index > 6 },
    tasks: [wholeTask({ id: `own-task-${index}`, title: name })],
  }));
  const holiday = { firstDay: shiftDay(TODAY, -21), lastDay: shiftDay(TODAY, -15), runsLike: 5 };
  const random = seededRandom(22);
  const runs = [morning, ...own].flatMap((routine) =>
    Array.from({ length: DAYS }, (_, index) => shiftDay(TODAY, index - DAYS)).flatMap((day, index) => {
      const isDue = dueOn(routine, day).expected && (routine === morning || index % 7 < 6);
      const struggle = Math.max(0, 0.7 - index / 60);
      return isDue || index % 3 === 0 ? writeRun(undefined, play(routine, day, struggle, random)) : [];
    }),
  );
  const sqlite = new PhoneSqlite(familyFile({ name: 'Kit', tasks }, { name: 'Sam', days: 21 }));
  sqlite.open();
  sqlite.executeSet({
    set: [
      ...own.map((routine, index) => (index === 1 ? asDeleted(routine) : routine)).flatMap(writeRoutine),
      ...runs,
      writeDaysOff({ ...holiday, id: 'holiday', childId, lastDayOnly: null }),
      sql('UPDATE children SET plans_known_from = ? WHERE id = ?;', shiftDay(TODAY, 3 - DAYS), childId),
    ],
  });
  return sqlite.file();
}

function play(routine, day, struggle, random) {
  let now = Date.parse(`${day}T12:00Z`);
  let run = resumeRun(runOf(routine, day, [], now), now);
  const leaves = Number(random() < struggle);
  while (run.queue.length > leaves) {
    const [task] = run.queue;
    now += (100 + 150 * struggle) * SECOND;
    if (random() < struggle / 2) run = skipTask(run, task.id, now);
    else run = isOnLastStep(task) ? finishTask(run, task.id, now) : nextStep(run, task.id, task.step, now);
  }
  return afterCheer(run, now);
}
