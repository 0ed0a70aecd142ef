import * as v from 'valibot';
import { AVATARS, BUDDIES, nameProblem } from '../children/child';
import { isMediaName } from '../media/media';
import { PICTURE_TITLES } from '../pictures/picture-catalogue';
import { costProblem, rewardTitleProblem } from '../rewards/reward';
import { MAX_TASKS, STANDARD_IDS } from '../routines/routine';
import { scheduleProblem, timesProblem, weekdaysProblem } from '../routines/schedule';
import { MAX_STEPS, STAR_CHOICES, stepProblem, timerProblem, titleProblem } from '../routines/task';
import { isDay } from '../typed-day';

// What each row of a backup may hold. Rows are restored as they are, so these only check.

function obeying<Value>(
  rule: (value: Value) => string | null,
): v.CheckAction<Value, (issue: v.CheckIssue<Value>) => string> {
  return v.check(
    (value: Value) => rule(value) === null,
    ({ input }) => rule(input) ?? '',
  );
}

/** History repeats a few titles and days many thousands of times, and they are slow to check. */
function remembering(rule: (text: string) => string | null): (text: string) => string | null {
  const passed = new Set<string>();
  return (text) => {
    if (passed.has(text)) return null;
    if (passed.size > 10_000) passed.clear();
    const problem = rule(text);
    if (problem === null) passed.add(text);
    return problem;
  };
}

const text = (rule: (typed: string) => string | null): v.GenericSchema<string> =>
  v.pipe(v.string(), obeying(remembering(rule)));
const json = <Value>(schema: v.GenericSchema<unknown, Value>): v.GenericSchema<string, Value> =>
  v.pipe(v.string(), v.parseJson(), schema);

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
/** The latest that a `Date` can hold. */
export const instant: v.GenericSchema<number> = v.pipe(count, v.maxValue(8.64e15));
const flag = v.picklist([0, 1]);
const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/, 'An id has signs that the app never uses.'));
const day = text((typed) => (isDay(typed) ? null : 'This is not a date.'));
const kind = v.picklist(STANDARD_IDS);
const picture = v.picklist(Object.keys(PICTURE_TITLES), 'The app has no such picture.');
const mediaName = v.pipe(v.string(), v.check(isMediaName, 'This is not the name of a photo or recording.'));
const photo = v.nullable(mediaName);
const recording = v.object({ file: mediaName, mimeType: v.pipe(v.string(), v.maxLength(100)) });
const weekdays = v.pipe(count, obeying(weekdaysProblem));
const title = text(titleProblem);
const stars = v.picklist(STAR_CHOICES);
const timerSeconds = v.pipe(count, obeying(timerProblem));
const cost = v.pipe(v.number(), obeying(costProblem));
const rewardTitle = text(rewardTitleProblem);

const times = { startTime: v.string(), endTime: v.string() };
const validTimes = v.pipe(
  v.object(times),
  v.check((value) => timesProblem(value) === null, 'These are not times.'),
);
const otherTimes = v.intersect([validTimes, v.object({ weekdays })]);

/** Format 1 stored a step as bare text, and a task in a run without the fields that are optional here. */
const stepText = text(stepProblem);
const steps = v.pipe(
  v.array(
    v.union([
      stepText,
      v.object({ text: stepText, picture: v.nullable(picture), photo, voice: v.nullable(recording) }),
    ]),
  ),
  v.maxLength(MAX_STEPS),
);
const progress = {
  step: v.optional(v.pipe(count, v.maxValue(MAX_STEPS))),
  timer: v.optional(
    v.variant('state', [
      v.object({ state: v.literal('ready') }),
      v.object({ state: v.literal('running'), endsAt: v.number() }),
      v.object({ state: v.literal('paused'), leftMs: v.number() }),
    ]),
  ),
};
const queuedTask = v.object({
  id,
  title,
  picture,
  steps,
  timerSeconds,
  stars,
  ...progress,
  photo: v.optional(photo),
  voice: v.nullish(recording),
  weekdays: v.optional(weekdays),
  withGrownUp: v.optional(v.boolean()),
  skipped: v.optional(v.boolean()),
  skippedAt: v.nullish(instant),
});
const plan = v.object({
  schedule: v.pipe(
    v.object({
      ...times,
      enabled: v.boolean(),
      weekdays,
      otherTimes: v.nullable(otherTimes),
      showTimeLeft: v.boolean(),
    }),
    v.check((value) => scheduleProblem(value) === null, 'This is not a schedule.'),
  ),
  tasks: v.pipe(v.array(v.object({ id, title, weekdays, withGrownUp: v.boolean() })), v.maxLength(MAX_TASKS)),
});

const SETTINGS = new Map<string, v.GenericSchema>([
  ['soundOn', v.boolean()],
  ['crashReports', v.boolean()],
  ['tipsMade', count],
  ['lastBackup', instant],
  ['usualTimes', v.object(Object.fromEntries(STANDARD_IDS.map((each) => [each, validTimes])))],
]);

/** Each table comes before those that refer to it. */
export const ROWS = {
  children: v.strictObject({
    id,
    position: count,
    name: text(nameProblem),
    photo,
    created_at: instant,
    avatar: v.picklist(AVATARS),
    buddy: v.picklist(BUDDIES),
    read_aloud: flag,
    plans_known_from: v.nullable(day),
    voice_language: v.nullable(v.pipe(v.string(), v.regex(/^[\w#-]{1,64}$/, 'This is not a language.'))),
  }),
  routines: v.pipe(
    v.strictObject({
      child_id: id,
      kind,
      enabled: flag,
      weekdays,
      show_time_left: flag,
      start_time: v.string(),
      end_time: v.string(),
      other_times: v.nullable(json(otherTimes)),
    }),
    v.check(
      (row) => timesProblem({ startTime: row.start_time, endTime: row.end_time }) === null,
      'These are not times.',
    ),
  ),
  tasks: v.strictObject({
    id,
    child_id: id,
    kind,
    position: count,
    title,
    picture,
    photo,
    stars,
    weekdays,
    steps: json(steps),
    voice: v.nullable(json(recording)),
    timer_seconds: timerSeconds,
    with_grown_up: flag,
  }),
  runs: v.strictObject({
    id: count,
    child_id: id,
    day,
    kind,
    window_end: v.number(),
    stars: count,
    cheer_due: flag,
    repeated: flag,
    started_at: instant,
    touched_at: instant,
    completed_at: v.nullable(instant),
    place: v.nullable(json(v.object({ queue: v.array(queuedTask), ...progress }))),
  }),
  closed_tasks: v.strictObject({
    run_id: count,
    task_id: id,
    position: count,
    title,
    skipped: flag,
    closed_at: instant,
    stars: v.picklist([0, ...STAR_CHOICES]),
    skipped_at: v.nullable(instant),
    outcome: v.picklist(['done', 'letGo', 'deleted']),
  }),
  calm_sessions: v.strictObject({ id, child_id: id, day, started_at: instant, cycles: count }),
  settings: v.pipe(
    v.strictObject({ name: id, value: json(v.unknown()) }),
    v.check(
      ({ name, value }) => v.is(SETTINGS.get(name) ?? v.unknown(), value),
      'A setting has a value that it cannot have.',
    ),
  ),
  past_plans: v.strictObject({ child_id: id, kind, until_day: day, plan: json(plan) }),
  days_off: v.strictObject({
    id,
    position: count,
    child_id: v.nullable(id),
    first_day: day,
    last_day: day,
    runs_like: v.nullable(v.pipe(count, v.maxValue(6))),
  }),
  rewards: v.strictObject({
    id,
    position: count,
    title: rewardTitle,
    picture,
    photo,
    cost,
    for_everyone: flag,
  }),
  reward_children: v.strictObject({ reward_id: id, child_id: id }),
  goals: v.strictObject({ child_id: id, reward_id: id }),
  redemptions: v.strictObject({
    id,
    child_id: id,
    reward_id: id,
    title: rewardTitle,
    picture,
    photo,
    cost,
    redeemed_at: instant,
    cheer_due: flag,
  }),
} as const;

export type Table = keyof typeof ROWS;
export type RowOf<Name extends Table> = v.InferOutput<(typeof ROWS)[Name]>;
export const TABLES = Object.keys(ROWS) as Table[];
