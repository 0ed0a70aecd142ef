import { ChangeDetectionStrategy, Component, input, type InputSignal } from '@angular/core';
import type { Child } from '../../../models/child';

@Component({ selector: 'app-jar-button', changeDetection: ChangeDetectionStrategy.OnPush, template: '' })
export class JarButton {
  readonly child: InputSignal<Child> = input.required();
}
