import { NEW_STEP, NEW_TASK, type Step, type Task } from './task';

export type PartialTask = Partial<Omit<Task, 'steps'>> & { readonly steps?: readonly (Step | string)[] };

/** Gives every field that is missing its default. A step may be just its text. */
export function wholeTask(task: PartialTask): Task {
  const steps = (task.steps ?? []).map((step, at) =>
    typeof step === 'string'
      ? { ...NEW_STEP, id: `s${at}`, text: step }
      : { ...step, id: step.id || `s${at}` },
  );
  return { ...NEW_TASK, ...task, steps };
}
