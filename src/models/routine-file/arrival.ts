import { refuseAny } from '../refusal';
import {
  type Copy,
  type CopyMode,
  counterpartIn,
  describeTarget,
  warningsOnCopy,
  withRoutineCopy,
} from '../routines/copy';
import {
  addedRoutine,
  copyToName,
  type NewRoutine,
  roomForRoutineProblem,
  routineNamed,
} from '../routines/own-routines';
import { isEmpty, type Routine } from '../routines/routine';
import { possibleWeekdays } from '../routines/schedule-form';
import { isOwn } from '../routines/standard-routines';
import { withCurrentWords } from '../routines/task';
import { checkedTask } from '../routines/task-form';
import { currentWords } from '../supplied-title';
import { cleanText } from '../text';
import { listOf, t } from '../words';
import type { SentRoutine } from './sent-routine';

// Where a routine from a file goes. `theirs` are the child's routines, less deleted ones.

/** What a grown-up has chosen. */
export interface Placing {
  readonly childId: string;
  /** Null for a new routine. */
  readonly routineId: string | null;
  readonly mode: CopyMode;
}

/** The routine in the app's language, switched on, and with nothing known yet. Its steps have no ids. */
export function asArrived({ name, nameKey, picture, photo, schedule, tasks }: SentRoutine): NewRoutine {
  return {
    name: cleanText(currentWords(name, nameKey)),
    nameKey,
    picture,
    photo,
    schedule: { ...schedule, enabled: true, remind: false },
    tasks: tasks.map((task) =>
      withCurrentWords({ ...task, known: false, steps: task.steps.map((step) => ({ ...step, id: '' })) }),
    ),
  };
}

/** Whether `target` is the file's routine in this family, and so takes its days and times as a sibling's would. */
function isCounterpart(target: Routine, sent: SentRoutine): boolean {
  const source = { routineId: sent.standard ?? '', name: asArrived(sent).name };
  return counterpartIn([target], source) !== undefined;
}

/** The routine that is offered first, or null for a new one. A family's own is joined only if it is empty, or there is no room beside it. */
export function firstChoice(sent: SentRoutine, theirs: readonly Routine[]): Routine | null {
  const found = theirs.find((routine) => isCounterpart(routine, sent));
  return found && (!isOwn(found) || isEmpty(found) || roomForRoutineProblem(theirs)) ? found : null;
}

/** As a new routine, under its own name if that is free, or else one like "Homework 2", cut to fit. */
export function asNewRoutine(sent: SentRoutine, theirs: readonly Routine[]): NewRoutine {
  const arrived = asArrived(sent);
  if (!routineNamed(theirs, arrived.name) || roomForRoutineProblem(theirs)) return arrived;
  const letters = Array.from(arrived.name);
  for (; letters.length > 0; letters.pop()) {
    const numbered = copyToName({ ...arrived, name: letters.join('').trim() }, theirs);
    if (numbered.name) return numbered;
  }
  return arrived;
}

export function plannedArrival(
  sent: SentRoutine,
  { childId, routineId, mode }: Placing,
  theirs: readonly Routine[],
  newId: () => string,
): Copy {
  const found = theirs.find((routine) => routine.routineId === routineId);
  refuseAny(routineId === null || found ? null : t('Choose a routine'));
  const { tasks, ...details } = asNewRoutine(sent, theirs);
  const before =
    found ?? addedRoutine({ childId, routineId: newId() }, { ...details, tasks: [] }, theirs, newId);
  const isSame = isCounterpart(before, sent);
  const source = {
    schedule: isSame ? details.schedule : before.schedule,
    tasks: tasks.map((task) => checkedTask('', task, newId)),
  };
  const photo = before.photo ?? (isSame ? details.photo : null);
  return { before, after: { ...withRoutineCopy(before, source, mode, newId), photo } };
}

/** What a grown-up should know before a file goes into a routine that is already there. */
export function notesOnArrival(sent: SentRoutine, target: Routine, hasBegun: boolean): string[] {
  const { tasks } = asArrived(sent);
  const { name: routine, schedule } = target;
  const isSame = isCounterpart(target, sent);
  const keepsItsDays = !isSame || !isEmpty(target);
  const neverDue = tasks.filter(({ weekdays }) => keepsItsDays && !(weekdays & possibleWeekdays(schedule)));
  return [
    describeTarget(routine, target.tasks.length, !isEmpty(target)),
    isSame
      ? t('It takes the file’s days and times, unless you add to other tasks.')
      : t('It keeps its own days and times.'),
    ...(neverDue.length > 0
      ? [
          t('On its own days, these would never come: {titles}', {
            titles: listOf(neverDue.map(({ title }) => title)),
          }),
        ]
      : []),
    ...warningsOnCopy(
      target,
      tasks.map(({ title }) => title),
      hasBegun,
    ),
  ];
}
