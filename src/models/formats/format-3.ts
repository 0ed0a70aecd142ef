import { CLEAN_RECORD, type GateRecord } from '../gate/gate-record';
import { type Picture, PICTURE_TITLES, PICTURES } from '../pictures/picture';
import { EVERY_DAY } from '../routines/schedule';
import { isStandardId, standardDetails } from '../routines/standard-routines';
import { READY_TIMER } from '../runs/timer';
import type { TitleKey } from '../supplied-title';
import type { Rewrite, StoredRow } from './stored-row';

// Format 3 stores what sets each routine apart, a key with each title that the app supplied, and runs as
// facts. It also completes the JSON that format 1 wrote, which format 2 left as it was.

type Fields = Readonly<Record<string, unknown>>;

/** Format 1 stored the steps of "Get dressed" as bare text. */
const STARTER_STEPS: Readonly<Partial<Record<TitleKey, Picture>>> = {
  'underwear-and-socks': 'underwear-and-socks',
  'step-top': 'shirt',
  'trousers-or-skirt': 'trousers-or-skirt',
};

const ADDED_TO_TASK = { photo: null, voice: null, weekdays: EVERY_DAY, withGrownUp: false, known: false };
const ADDED_TO_SCHEDULE = { otherTimes: null, showTimeLeft: false, byHand: false, remind: false };
const UNTOUCHED = { step: 0, timer: READY_TIMER, skipped: false, skippedAt: null, deleted: false };

/** The pictures whose titles format 2 could fill in. */
const OLD_PICTURES = `
backpack ball banana bath beach bicycle bin blocks board-game books breakfast broom bus cake camping
cap car cat coat computer dance dentist dinner doctor dog dress film fish game glasses gloves guitar
gymnastics hairbrush hanger headphones hearing-aid helmet home hug ice-cream inhaler jumper keyboard
laundry letters light lotion lunchbox make-bed martial-arts medicine milk moon music nappy numbers
paints park pencil pizza plant plaster pocket-money potty prayers present puzzle pyjamas quiet-time
rabbit sandwich scarf school scooter shirt shoes shopping shorts shower skirt sleep slide snack soap
socks sponge sports-kit star story sweets swimming-kit swimming table teddy television tissue toast
toilet-paper toilet toothbrush towel toy-box train trousers-or-skirt trousers umbrella
underwear-and-socks underwear uniform unpack-bag vegetables wake-up walk wash-hands water-bottle wave
wellies zoo`.split(/\s+/);

/** Earlier formats were in English alone, so their words are all that tells a supplied title. */
function keyOf(title: unknown): TitleKey | null {
  return title === 'Your top'
    ? 'step-top'
    : (PICTURES.find((picture) => OLD_PICTURES.includes(picture) && PICTURE_TITLES[picture] === title) ??
        null);
}

function keyedSteps(steps: readonly (string | Fields)[]): Fields[] {
  return steps.map((step, index) => {
    const id = `s${index}`;
    if (typeof step !== 'string') return { ...step, id, textKey: keyOf(step['text']) };
    const textKey = keyOf(step);
    return {
      id,
      text: step,
      textKey,
      picture: (textKey && STARTER_STEPS[textKey]) ?? null,
      photo: null,
      voice: null,
    };
  });
}

function keyedTask(task: Fields): Fields {
  return {
    ...ADDED_TO_TASK,
    ...task,
    titleKey: keyOf(task['title']),
    steps: keyedSteps(task['steps'] as Fields[]),
  };
}

/** Format 1 kept the first task's step and timer beside the queue. */
function wholePlace({ queue, ...ofFirst }: { queue: readonly Fields[] }): Fields {
  const lastUnskipped = queue.findLastIndex(({ skipped }) => !skipped);
  const tasks = queue.map((task, index) => ({
    ...UNTOUCHED,
    ...keyedTask(task),
    ...(index === 0 && ofFirst),
    // Skipped tasks now always come last. One that was ahead of another keeps its place, and the time of its skip.
    ...(index < lastUnskipped && { skipped: false }),
  }));
  return { tasks, excused: [] };
}

/** `cheer_due` now says that there has been a Done since the last cheer, finished or not. */
function runColumns({ place, repeated }: StoredRow): StoredRow {
  return place ? { place: changedJson(place, wholePlace), cheer_due: Number(!repeated) } : {};
}

function keyedPlan(plan: { schedule: Fields; tasks: readonly Fields[] }): Fields {
  return {
    ...plan,
    schedule: { ...ADDED_TO_SCHEDULE, ...plan.schedule },

    tasks: plan.tasks.map((task) => ({ ...task, titleKey: keyOf(task['title']) })),
  };
}

export const NEW_TABLES: readonly string[] = ['first_then', 'chosen_places', 'chosen_things'];

const NEW_COLUMNS = {
  children: { misses_seen: null, nudge: 0, is_older: 0 },
  routines: { photo: null, by_hand: 0, remind: 0, deleted: 0 },
  tasks: { known: 0 },
  runs: { growth_unseen: 0, kept_stars: null, stars_unseen: 0 },
  closed_tasks: { repeated_at: null, away: null },
  calm_sessions: { ended_at: null },
  days_off: { last_day_only: null },
  redemptions: { ends_goal: 0 },
};

function wholeGate(record: Partial<GateRecord>): GateRecord {
  const whole = { ...CLEAN_RECORD, ...record };
  return { ...whole, mustType: whole.mustType || whole.misses > 0 };
}

/** An editor is known by the fields that it has. */
function wholeEdit(edit: Fields): Fields {
  if ('steps' in edit) return keyedTask(edit);
  if ('cost' in edit) return { ...edit, titleKey: keyOf(edit['title']) };
  if ('buddy' in edit) return { photo: null, voiceLanguage: null, nudge: false, isOlder: false, ...edit };
  return 'startTime' in edit ? { ...ADDED_TO_SCHEDULE, ...edit } : edit;
}

/** A value that is null or damaged stays as it is, so that one bad row cannot stop the upgrade. */
function changedJson(stored: StoredRow[string] = null, change: (value: never) => unknown): StoredRow[string] {
  try {
    return stored && JSON.stringify(change(JSON.parse(String(stored)) as never));
  } catch {
    return stored;
  }
}

function routineColumns({ kind }: StoredRow): StoredRow {
  if (!isStandardId(kind)) return {};
  const { name, nameKey, picture, tint, position, startsDay } = standardDetails(kind);
  return { name, name_key: nameKey, picture, tint, position, starts_day: Number(startsDay) };
}

function settingColumns({ name, value }: StoredRow): StoredRow {
  if (name === 'usualTimes') return { name: 'defaultTimes' };
  if (name === 'gate') return { value: changedJson(value, wholeGate) };
  if (name !== 'draft') return {};
  return {
    value: changedJson(
      value,
      (draft: { edit: Fields } | null) => draft && { ...draft, edit: wholeEdit(draft.edit) },
    ),
  };
}

export const TO_FORMAT_3: readonly Rewrite[] = [
  { table: 'routines', reads: ['kind'], changes: routineColumns },
  ...['tasks', 'closed_tasks', 'rewards', 'redemptions'].map((table): Rewrite => ({
    table,
    reads: ['title'],
    changes: ({ title }) => ({ title_key: keyOf(title) }),
  })),
  { table: 'tasks', reads: ['steps'], changes: ({ steps }) => ({ steps: changedJson(steps, keyedSteps) }) },
  { table: 'runs', reads: ['place', 'repeated'], changes: runColumns },
  { table: 'past_plans', reads: ['plan'], changes: ({ plan }) => ({ plan: changedJson(plan, keyedPlan) }) },
  ...Object.entries(NEW_COLUMNS).map(([table, columns]) => ({ table, reads: [], changes: () => columns })),
  { table: 'settings', reads: ['name', 'value'], changes: settingColumns },
];
