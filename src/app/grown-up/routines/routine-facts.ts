import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { dot } from '../../../models/words';

/** A line of short facts, which breaks between them and never inside a time range. */
@Component({
  selector: 'app-routine-facts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (fact of facts(); track fact) {
      <span>{{ $last ? fact : fact + ' ' + dot() }}</span>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      column-gap: 0.3em;
    }
  `,
})
export class RoutineFacts {
  readonly facts = input.required<readonly string[]>();
  protected readonly dot = dot;
}
