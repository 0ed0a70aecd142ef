import '../../models/words.fixture';
import { AVATARS, BUDDIES } from '../../models/children/child';
import { SECOND, shiftDay } from '../../models/day';
import type { RewardDetails } from '../../models/rewards/reward';
import { dueOn } from '../../models/routines/due';
import { emptyRoutine, STANDARD_IDS } from '../../models/routines/standard-routines';
import { withStarterTasks } from '../../models/routines/starter-routine';
import { type PartialTask, wholeTask } from '../../models/routines/task.fixture';
import { afterCheer, finishTask, isOnLastStep, nextStep, resumeRun, skipTask } from '../../models/runs/run';
import { runOf } from '../../models/runs/run-tasks';
import { MIGRATIONS } from '../database/migrations';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { insertRedemption, writeReward } from '../database/reward-edit-rows';
import { writeRoutine } from '../database/routine-writes';
import { writeRun } from '../database/run-rows';
import { insert, sql } from '../database/sql';

/** A Monday. Every generated history ends the day before. */
export const TODAY = '2027-01-11';

export interface ChildPlan {
  name: string;
  isOlder?: boolean;
  nudge?: boolean;
  /** The morning routine's tasks. */
  tasks?: PartialTask[];
  /** Whether starter routines fill the rest. They do by default if no tasks are given. */
  starters?: boolean;
  /** History, as a number of finished runs or of days. */
  runs?: number;
  days?: number;
  /** This child's own. One that is `redeemed` has not been celebrated yet. */
  rewards?: (Pick<RewardDetails, 'title' | 'picture' | 'cost'> & { redeemed?: boolean })[];
}

/** A repeatable stream of numbers from 0 up to 1. */
export function seededRandom(seed: number) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

/** A database file, written with the app's own rules and statements. */
export function familyFile(...plans: ChildPlan[]): Buffer {
  const sqlite = new PhoneSqlite();
  const schema = [...MIGRATIONS.flat(), `PRAGMA user_version = ${MIGRATIONS.length};`];
  sqlite.open();
  sqlite.executeSet({
    set: schema.map((statement) => (statement.includes('?') ? sql(statement, TODAY) : sql(statement))),
  });
  const random = seededRandom(11);
  const newId = () =>
    Math.floor(random() * 36 ** 8)
      .toString(36)
      .padStart(8, '0');

  plans.forEach((plan, position) => {
    const childId = `child-${String(position).padStart(2, '0')}`;
    const routines = STANDARD_IDS.map((id) => {
      const routine = emptyRoutine(childId, id);
      if (id === 'morning' && plan.tasks)
        return { ...routine, tasks: plan.tasks.map((task) => wholeTask({ id: newId(), ...task })) };
      return (plan.starters ?? !plan.tasks) ? withStarterTasks(routine, newId, plan.isOlder) : routine;
    }).filter(({ tasks }) => tasks.length > 0);
    const child = {
      id: childId,
      position,
      name: plan.name,
      avatar: AVATARS[position % AVATARS.length],
      buddy: BUDDIES[position % BUDDIES.length],
      read_aloud: 1,
      is_older: Number(plan.isOlder ?? false),
      nudge: Number(plan.nudge ?? false),
      created_at: 0,
    };
    const past = pastRoutines(routines, plan).reverse();
    const set = [
      insert('children', child),
      ...routines.flatMap(writeRoutine),
      ...(plan.rewards ?? []).flatMap(({ redeemed, ...details }, index) => {
        const reward = { ...details, titleKey: null, id: newId(), photo: null };
        return [
          ...writeReward({ ...reward, position: index, childIds: [childId] }),
          ...(redeemed ? [insertRedemption({ ...reward, childId, rewardId: reward.id, redeemedAt: 0 })] : []),
        ];
      }),
      ...past.flatMap(({ routine, day }) => {
        const now = Date.parse(`${day}T12:00Z`);
        const run = resumeRun(runOf(routine, day, [], now), now);
        const calm = sql(
          'INSERT INTO calm_sessions VALUES (?, ?, ?, ?, 5, ?);',
          newId(),
          childId,
          day,
          now - 60 * SECOND,
          now,
        );
        const played = playThrough(run, now, random, plan.days !== undefined && random() < 0.05);
        return [...writeRun(undefined, afterCheer(played, now)), ...(random() < 0.2 ? [calm] : [])];
      }),
    ];
    sqlite.executeSet({ set });
  });
  return sqlite.file();
}

function pastRoutines(routines, { runs, days }: ChildPlan) {
  const past = [];
  for (let back = 1; days === undefined ? past.length < (runs ?? 0) : back <= days; back++) {
    const day = shiftDay(TODAY, -back);
    past.push(
      ...routines.filter((routine) => dueOn(routine, day).expected).map((routine) => ({ routine, day })),
    );
  }
  return past.slice(0, runs);
}

function playThrough(run, now, random, givesUp) {
  while (run.queue.length > (givesUp ? 2 : 0)) {
    const [{ id, step, title }] = run.queue;
    now += title.length * 7 * SECOND;
    if (random() < 0.1) run = skipTask(run, id, now);
    else
      run = isOnLastStep(run.queue[0]) ? finishTask(run, id, now, 'grownUp') : nextStep(run, id, step, now);
  }
  return run;
}
