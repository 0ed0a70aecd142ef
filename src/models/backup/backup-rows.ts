import * as v from 'valibot';
import { AVATARS, BUDDIES, nameProblem } from '../children/child';
import { isDay } from '../day';
import { isMediaName } from '../media/media';
import { PICTURES } from '../pictures/picture';
import { costProblem, rewardTitleProblem } from '../rewards/reward-edits';
import { MAX_TASKS, TINTS } from '../routines/routine';
import { scheduleProblem, timesProblem, weekdaysProblem } from '../routines/schedule-form';
import { STANDARD_IDS } from '../routines/standard-routines';
import { MAX_STEPS, STAR_CHOICES } from '../routines/task';
import { stepProblem, timerProblem, titleProblem } from '../routines/task-form';
import type { FamilySetting } from '../settings/settings';
import { TITLE_KEYS } from '../supplied-title';
import { t } from '../words';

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
const id = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,64}$/, () => t('An id has signs that the app never uses.')),
);
const day = text((typed) => (isDay(typed) ? null : t('This is not a date.')));
const titleKey = v.nullable(v.picklist(TITLE_KEYS));
const picture = v.picklist(PICTURES, () => t('The app has no such picture.'));
const mediaName = v.pipe(
  v.string(),
  v.check(isMediaName, () => t('This is not the name of a photo or recording.')),
);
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
  v.check(
    (value) => timesProblem(value) === null,
    () => t('These are not times.'),
  ),
);
const otherTimes = v.intersect([validTimes, v.object({ weekdays })]);

// A routine file shares these three. They leave out ids, and what is one child's or one family's own.
export const STEP_FIELDS = {
  text: text(stepProblem),
  textKey: titleKey,
  picture: v.nullable(picture),
  photo,
  voice: v.nullable(recording),
};
export const TASK_FIELDS = {
  title,
  titleKey,
  picture,
  photo,
  voice: v.nullable(recording),
  timerSeconds,
  stars,
  weekdays,
  withGrownUp: v.boolean(),
};
export const SCHEDULE_FIELDS = {
  ...times,
  weekdays,
  otherTimes: v.nullable(otherTimes),
  showTimeLeft: v.boolean(),
  byHand: v.boolean(),
};

const steps = v.pipe(v.array(v.object({ id, ...STEP_FIELDS })), v.maxLength(MAX_STEPS));
const queuedTask = v.object({
  id,
  ...TASK_FIELDS,
  steps,
  known: v.boolean(),
  step: v.pipe(count, v.maxValue(MAX_STEPS)),
  timer: v.variant('state', [
    v.object({ state: v.literal('ready') }),
    v.object({ state: v.literal('running'), endsAt: v.number() }),
    v.object({ state: v.literal('paused'), leftMs: v.number() }),
  ]),
  skipped: v.boolean(),
  skippedAt: v.nullable(instant),
  deleted: v.boolean(),
  deletedLate: v.optional(v.boolean()),
  dueSince: v.optional(instant),
  stepsShown: v.optional(v.boolean()),
  nudged: v.optional(v.boolean()),
  setAside: v.optional(v.boolean()),
});
const plan = v.object({
  closes: v.optional(count),
  schedule: v.pipe(
    v.object({ ...SCHEDULE_FIELDS, enabled: v.boolean(), remind: v.boolean() }),
    v.check(
      (value) => scheduleProblem(value) === null,
      () => t('This is not a schedule.'),
    ),
  ),
  tasks: v.pipe(
    v.array(v.object({ id, title, titleKey, weekdays, withGrownUp: v.boolean(), stars: v.optional(stars) })),
    v.maxLength(MAX_TASKS),
  ),
});

const FAMILY_SETTINGS: Readonly<Record<string, v.GenericSchema>> = {
  soundOn: v.boolean(),
  tipsMade: count,
  knowsCountedFrom: v.record(id, instant),
  defaultTimes: v.object(Object.fromEntries(STANDARD_IDS.map((each) => [each, validTimes]))),
} satisfies Record<FamilySetting, v.GenericSchema>;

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
    nudge: flag,
    is_older: flag,
    plans_known_from: v.nullable(day),
    misses_seen: v.nullable(day),
    voice_language: v.nullable(
      v.pipe(
        v.string(),
        v.regex(/^[\w#-]{1,64}$/, () => t('This is not a language.')),
      ),
    ),
  }),
  routines: v.pipe(
    v.strictObject({
      child_id: id,
      kind: id,
      name: title,
      name_key: titleKey,
      picture,
      photo,
      tint: v.nullable(v.picklist(TINTS)),
      by_hand: flag,
      remind: flag,
      deleted: flag,
      position: count,
      starts_day: flag,
      enabled: flag,
      weekdays,
      show_time_left: flag,
      start_time: v.string(),
      end_time: v.string(),
      other_times: v.nullable(json(otherTimes)),
    }),
    v.check(
      (row) => timesProblem({ startTime: row.start_time, endTime: row.end_time }) === null,
      () => t('These are not times.'),
    ),
  ),
  tasks: v.strictObject({
    id,
    child_id: id,
    kind: id,
    position: count,
    title,
    title_key: titleKey,
    picture,
    photo,
    stars,
    weekdays,
    steps: json(steps),
    voice: v.nullable(json(recording)),
    timer_seconds: timerSeconds,
    with_grown_up: flag,
    known: flag,
  }),
  runs: v.strictObject({
    id: count,
    child_id: id,
    day,
    kind: id,
    window_end: v.number(),
    stars: count,
    cheer_due: flag,
    repeated: flag,
    started_at: instant,
    touched_at: instant,
    completed_at: v.nullable(instant),
    growth_unseen: flag,
    kept_stars: v.nullable(json(v.array(v.object({ id, stars })))),
    stars_unseen: count,
    place: v.nullable(
      json(
        v.object({
          tasks: v.array(queuedTask),
          excused: v.array(id),
          window: v.optional(v.object({ start: count, end: count })),
        }),
      ),
    ),
  }),
  closed_tasks: v.strictObject({
    run_id: count,
    task_id: id,
    position: count,
    title,
    title_key: titleKey,
    skipped: flag,
    closed_at: instant,
    stars: v.picklist([0, ...STAR_CHOICES]),
    skipped_at: v.nullable(instant),
    repeated_at: v.nullable(instant),
    outcome: v.picklist(['done', 'letGo', 'deleted']),
    away: v.nullable(json(v.object({ seen: v.boolean(), excused: v.array(id) }))),
  }),
  calm_sessions: v.strictObject({
    id,
    child_id: id,
    day,
    started_at: instant,
    cycles: count,
    ended_at: v.nullable(instant),
  }),
  settings: v.pipe(
    v.strictObject({ name: id, value: json(v.unknown()) }),
    v.check(
      ({ name, value }) => v.is(FAMILY_SETTINGS[name] ?? v.never(), value),
      () => t('A setting has a value that it cannot have.'),
    ),
  ),
  past_plans: v.strictObject({ child_id: id, kind: id, until_day: day, plan: json(plan) }),
  days_off: v.strictObject({
    id,
    position: count,
    child_id: v.nullable(id),
    first_day: day,
    last_day: day,
    last_day_only: v.nullable(json(v.array(v.object({ childId: id, routineId: id })))),
    runs_like: v.nullable(v.pipe(count, v.maxValue(6))),
  }),
  rewards: v.strictObject({
    id,
    position: count,
    title: rewardTitle,
    title_key: titleKey,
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
    title_key: titleKey,
    picture,
    photo,
    cost,
    redeemed_at: instant,
    ends_goal: flag,
    cheer_due: flag,
  }),
  first_then: v.strictObject({
    child_id: id,
    day,
    first_picture: picture,
    first_photo: photo,
    then_picture: picture,
    then_photo: photo,
    first_done_at: v.nullable(instant),
  }),
  chosen_places: v.strictObject({ child_id: id, number: count, place: id }),
  chosen_things: v.strictObject({ child_id: id, parcel: count, thing: id }),
} as const;

export type Table = keyof typeof ROWS;
export type RowOf<Name extends Table> = v.InferOutput<(typeof ROWS)[Name]>;
export const TABLES = Object.keys(ROWS) as Table[];
