import type { Picture } from '../pictures/picture';
import { suppliedTitle, type TitleKey } from '../supplied-title';
import { BLANK_ROUTINE, type NewRoutine } from './own-routines';
import { type Schedule, WEEKEND } from './schedule';
import { NEW_TASK, type TaskDetails } from './task';

const BY_HAND = { byHand: true };

function task(picture: Picture, key: TitleKey = picture, details: Partial<TaskDetails> = {}): TaskDetails {
  return { ...NEW_TASK, picture, ...suppliedTitle(key), ...details };
}

function ready(
  nameKey: TitleKey,
  picture: Picture,
  schedule: Partial<Schedule>,
  tasks: TaskDetails[],
): NewRoutine {
  const name = suppliedTitle(nameKey).title;
  return { name, nameKey, picture, photo: null, schedule: { ...BLANK_ROUTINE.schedule, ...schedule }, tasks };
}

/** The routines that take one tap. `isOlder` is the child's look. */
export function readyRoutines(isOlder: boolean): NewRoutine[] {
  return [
    ready('routine-homework', 'pencil', {}, [
      task('books', 'homework-things'),
      task('pencil', 'pencil', { stars: 2, timerSeconds: 15 * 60 }),
      task('backpack'),
    ]),
    ready('routine-chores', 'broom', { weekdays: WEEKEND, startTime: '10:00', endTime: '11:00' }, [
      task('make-bed'),
      task('laundry'),
      task(isOlder ? 'vacuum' : 'toy-box'),
      task('wipe-table'),
    ]),
    ready('routine-going-out', 'coat', BY_HAND, [
      task(isOlder ? 'water-bottle' : 'toilet'),
      task('shoes'),
      task('coat'),
    ]),
    ready('routine-toilet', 'toilet', BY_HAND, [
      task('trousers-down'),
      task('toilet'),
      task('wipe'),
      task('trousers-up'),
      task('flush'),
      task('wash-hands'),
    ]),
    ready('routine-dentist', 'dentist', BY_HAND, [
      task('toothbrush'),
      task('wait'),
      task('sit-down', 'dentist-chair'),
      task('dentist', 'open-wide', { stars: 2 }),
      task('wave'),
    ]),
  ];
}
