import type { AbstractControl, FormControl, FormGroup, ValidatorFn } from '@angular/forms';

export type ControlsOf<Value> = { -readonly [Field in keyof Value]: FormControl<Value[Field]> };
export type FormOf<Value> = FormGroup<ControlsOf<Value>>;

/** Makes a model's rule a form validator. */
export function obeys(rule: (value: never) => string | null): ValidatorFn {
  return (control) => {
    const problem = rule(control.value as never);
    return problem === null ? null : { problem };
  };
}

export function problemOf(control: AbstractControl): string {
  return (control.getError('problem') as string | null) ?? '';
}
