import { ChangeDetectionStrategy, Component, input, type InputSignal } from '@angular/core';
import type { Slot } from '../../../models/routine';

@Component({ selector: 'app-copy-button', changeDetection: ChangeDetectionStrategy.OnPush, template: '' })
export class CopyButton {
  readonly slot: InputSignal<Slot> = input.required();
  /** Without it, the whole routine is copied. */
  readonly taskId: InputSignal<string | undefined> = input();
}
