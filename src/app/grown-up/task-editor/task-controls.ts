import type { FormArray, FormGroup, NonNullableFormBuilder } from '@angular/forms';
import { weekdaysProblem } from '../../../models/routines/schedule-form';
import type { Step } from '../../../models/routines/task';
import {
  stepProblem,
  timerProblem,
  timerSecondsOf,
  titleProblem,
  type TypedTask,
} from '../../../models/routines/task-form';
import { type ControlsOf, type FormOf, obeys } from '../editing/form-rules';

export type TaskForm = FormGroup<ControlsOf<Omit<TypedTask, 'steps'>> & { steps: FormArray<FormOf<Step>> }>;

export function taskForm(forms: NonNullableFormBuilder, task: TypedTask): TaskForm {
  return forms.group({
    title: forms.control(task.title, obeys(titleProblem)),
    titleKey: forms.control(task.titleKey),
    picture: forms.control(task.picture),
    steps: forms.array(task.steps.map((step) => stepForm(forms, step))),
    minutes: forms.control(
      task.minutes,
      obeys((typed: string) => timerProblem(timerSecondsOf(typed))),
    ),
    stars: forms.control(task.stars),
    photo: forms.control(task.photo),
    voice: forms.control(task.voice),
    weekdays: forms.control(task.weekdays, obeys(weekdaysProblem)),
    withGrownUp: forms.control(task.withGrownUp),
    known: forms.control(task.known),
    switchedByPicture: forms.control(task.switchedByPicture),
  });
}

export function stepForm(forms: NonNullableFormBuilder, step: Step): FormOf<Step> {
  return forms.group({
    id: forms.control(step.id),
    text: forms.control(step.text, obeys(stepProblem)),
    textKey: forms.control(step.textKey),
    picture: forms.control(step.picture),
    photo: forms.control(step.photo),
    voice: forms.control(step.voice),
  });
}
