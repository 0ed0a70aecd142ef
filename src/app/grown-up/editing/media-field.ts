import { Directive, inject, input, signal } from '@angular/core';
import { type AbstractControl, type ControlValueAccessor, NgControl } from '@angular/forms';
import { MediaAttempt } from '../../../helpers/saves/media-attempt';
import { t } from '../../../models/words';
import { ArrivingMedia } from './arriving-media';

/** A form control for a photo or a recording. It is bound with `[formControl]`, inside a page that provides `EDIT`. */
@Directive()
export abstract class MediaField<Value> implements ControlValueAccessor {
  /** The number of the step that it belongs to, where a page has several of these. */
  readonly step = input<number>();
  readonly attempt = new MediaAttempt();

  protected readonly arriving = inject(ArrivingMedia);
  protected readonly value = signal<Value | null>(null);
  protected readonly nameFor = nameFor;
  private readonly binding = inject(NgControl, { self: true });

  constructor() {
    this.binding.valueAccessor = this;
  }

  protected get control(): AbstractControl {
    return this.binding.control as AbstractControl;
  }

  writeValue(value: Value | null): void {
    this.value.set(value);
    this.attempt.dismiss();
  }

  registerOnChange(): void {
    // A value can arrive after this field has gone, so it is set on the control itself.
  }

  registerOnTouched(): void {
    // No value of this field is invalid.
  }
}

/** Tells the buttons of a step from those of its task, for a screen reader. */
export function nameFor(action: string, step: number | undefined): string {
  return step ? t('{action} for step {step}', { action, step }) : action;
}
