import type { Child } from '../children/child';
import { WEEKDAYS } from '../day';
import type { Look } from '../media/media';
import { Refusal } from '../refusal';
import type { Routine, Tint } from '../routines/routine';
import { hasWeekday } from '../routines/schedule';
import { describeSchedule, describeWeekdays, possibleWeekdays } from '../routines/schedule-form';
import { lookOf, type TaskDetails } from '../routines/task';
import { cleanText, withoutAccents } from '../text';
import { dot, isolated, t } from '../words';

const MAX_NAME_IN_FILE = 40;

/** A task of a routine, or a step of a task. */
export interface ChartRow {
  readonly look: Look;
  readonly title: string;
  /** The small print under the title. It may be empty. */
  readonly note: string;
  /** The days that get a tick box. Bit 0 is Monday. */
  readonly weekdays: number;
}

/** What is printed, whatever the paper. It shows an ordinary week, so days off play no part. */
export interface Chart {
  readonly child: Pick<Child, 'name' | 'avatar' | 'photo' | 'isOlder'>;
  readonly heading: string;
  readonly look: Look;
  /** When it is done. */
  readonly notes: readonly string[];
  readonly tint: Tint;
  readonly rows: readonly ChartRow[];
}

/** The whole routine, or else the steps of `task`. It refuses if no day would get a tick box. */
export function chartOf(child: Chart['child'], routine: Routine, task?: TaskDetails): Chart {
  const days = possibleWeekdays(routine.schedule);
  const rows = (task ? stepRows(task) : routine.tasks.map(taskRow))
    .map((row) => ({ ...row, title: cleanText(row.title), weekdays: row.weekdays & days }))
    .filter(({ weekdays }) => weekdays !== 0);
  if (rows.length === 0) throw new Refusal(t('Nothing here is due on any of the routine’s days.'));
  const { picture, photo } = task ?? routine;
  return {
    child,
    heading: cleanText(task?.title ?? routine.name),
    look: { picture, photo },
    notes: task
      ? [isolated(routine.name), ...(task.steps.length > 0 ? notesOn(task) : [])]
      : timesOf(routine),
    tint: routine.tint ?? 'afterSchool',
    rows,
  };
}

/** The chart's columns: the weekdays on which anything is due. */
export function chartWeekdays({ rows }: Chart): number[] {
  return WEEKDAYS.filter((weekday) => rows.some(({ weekdays }) => hasWeekday(weekdays, weekday)));
}

/** Only plain letters and digits, which every file system and every app that is sent it can take. */
export function chartFileName({ heading, look }: Chart): string {
  const plain = withoutAccents(heading).toLowerCase().slice(0, MAX_NAME_IN_FILE);
  return `${['chart', ...(plain.match(/[a-z\d]+/g) ?? [look.picture])].join('-')}.pdf`;
}

function taskRow(task: TaskDetails): ChartRow {
  const { picture, photo, title, weekdays } = task;
  return { look: { picture, photo }, title, note: notesOn(task).join(` ${dot()} `), weekdays };
}

/** A task without steps is its own one step. */
function stepRows(task: TaskDetails): ChartRow[] {
  return task.steps.length === 0
    ? [taskRow(task)]
    : task.steps.map(({ text }, step) => ({
        look: lookOf(task, step),
        title: text,
        note: '',
        weekdays: task.weekdays,
      }));
}

function notesOn({ timerSeconds, withGrownUp }: TaskDetails): string[] {
  return [
    ...(timerSeconds > 0 ? [t('{minutes} min', { minutes: timerSeconds / 60 })] : []),
    ...(withGrownUp ? [t('With a grown-up')] : []),
  ];
}

/** The columns show the days. A routine that is switched off on the device still has its times on paper. */
function timesOf({ schedule }: Routine): string[] {
  if (schedule.byHand) return [];
  return describeSchedule({ ...schedule, enabled: true }).filter(
    (fact) => fact !== describeWeekdays(schedule.weekdays),
  );
}
