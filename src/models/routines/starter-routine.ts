import { isEqual } from 'es-toolkit/predicate';
import type { Picture } from '../pictures/picture';
import { suppliedTitle, type TitleKey } from '../supplied-title';
import { namesakeIn } from './copy';
import { isEmpty, type Routine } from './routine';
import { SCHOOL_DAYS } from './schedule';
import { isStandardId, type StandardId } from './standard-routines';
import { NEW_STEP, NEW_TASK, type Step, type TaskDetails } from './task';

function pictured(picture: Picture, details: Partial<TaskDetails> = {}): TaskDetails {
  return { ...NEW_TASK, picture, ...suppliedTitle(picture), ...details };
}

function step(picture: Picture, key: TitleKey = picture): Step {
  return { ...NEW_STEP, id: key, picture, text: suppliedTitle(key).title, textKey: key };
}

type Starters = Readonly<Record<StandardId, () => TaskDetails[]>>;

const YOUNGER_STARTERS: Starters = {
  morning: () => [
    pictured('toilet'),
    pictured('shirt', {
      stars: 2,
      steps: [step('underwear-and-socks'), step('shirt', 'step-top'), step('trousers-or-skirt')],
    }),
    pictured('breakfast'),
    pictured('toothbrush', { timerSeconds: 120 }),
    pictured('shoes'),
  ],
  afterSchool: () => [
    pictured('unpack-bag'),
    pictured('wash-hands'),
    pictured('snack'),
    pictured('books', { stars: 2, timerSeconds: 600 }),
  ],
  bedtime: () => [
    pictured('toy-box', { stars: 2 }),
    pictured('pyjamas'),
    pictured('toothbrush', { timerSeconds: 120 }),
    pictured('toilet'),
    pictured('story'),
  ],
};

const OLDER_STARTERS: Starters = {
  morning: () => [
    pictured('make-bed'),
    pictured('shirt'),
    pictured('breakfast'),
    pictured('toothbrush', { timerSeconds: 120 }),
    pictured('backpack', {
      stars: 2,
      weekdays: SCHOOL_DAYS,
      steps: [step('books', 'step-books'), step('lunchbox'), step('water-bottle')],
    }),
  ],
  afterSchool: () => [
    pictured('unpack-bag'),
    pictured('snack'),
    pictured('pencil', { stars: 2, timerSeconds: 1200 }),
    pictured('table'),
  ],
  bedtime: () => [
    pictured('hanger', { stars: 2, ...suppliedTitle('clothes-ready') }),
    pictured('shower'),
    pictured('toothbrush', { timerSeconds: 120 }),
    pictured('books', { timerSeconds: 900, ...suppliedTitle('read') }),
    pictured('light'),
  ],
};

export function canTakeStarters(routine: Routine): routine is Routine & { routineId: StandardId } {
  return isEmpty(routine) && isStandardId(routine.routineId);
}

/** Fills a standard routine that has no tasks. Times and days that a grown-up has already chosen stay. */
export function withStarterTasks(routine: Routine, newId: () => string, isOlder = false): Routine {
  if (!canTakeStarters(routine)) return routine;
  const tasks = (isOlder ? OLDER_STARTERS : YOUNGER_STARTERS)[routine.routineId]();
  return { ...routine, tasks: tasks.map((task) => ({ ...task, id: newId() })) };
}

/** Whether its tasks are the Younger look's starters just as they were added, so that none is a grown-up's work. */
export function hasYoungerStarters({ routineId, tasks }: Routine): boolean {
  return (
    isStandardId(routineId) && isEqual(tasks.map(choicesIn), YOUNGER_STARTERS[routineId]().map(choicesIn))
  );
}

/** What a grown-up can have changed. Earlier releases gave the same starters other pictures and step ids. */
function choicesIn({ steps, ...task }: TaskDetails): unknown {
  return {
    ...task,
    id: null,
    picture: null,
    steps: steps.map((step) => ({ ...step, id: null, picture: null })),
  };
}

/** Those of a child's routines that have the Younger look's starters, with the Older look's in their place. */
export function withOlderStarters(routines: readonly Routine[], newId: () => string): Routine[] {
  return routines.filter(hasYoungerStarters).map((routine) => {
    const { tasks } = withStarterTasks({ ...routine, tasks: [] }, newId, true);
    // A task that both looks have keeps its id, so that it is not asked for and paid twice in a day.
    return {
      ...routine,
      tasks: tasks.map((task) => ({ ...task, id: namesakeIn(routine.tasks, task.title)?.id ?? task.id })),
    };
  });
}
