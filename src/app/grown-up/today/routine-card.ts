import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import type { Routine } from '../../../models/routines/routine';
import type { TaskRow } from '../../../models/today/task-rows';
import type { RoutineToday } from '../../../models/today/today';
import { msg, t } from '../../../models/words';
import { ART } from '../../art';
import { Icon } from '../../icon';

const LABELS = {
  startNow: msg('Start now'),
  doAgain: msg('Do again'),
  letGo: msg('Not today'),
  putBack: msg('Put back'),
};

/** One routine's day, with its tasks and what a grown-up can do about them. */
@Component({
  selector: 'app-routine-card',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './routine-card.css',
  template: `
    @let name = routine().name;
    <section class="card" [attr.aria-label]="name" [attr.tabindex]="isRecord() ? 0 : null">
      <div class="row">
        <img class="thumb" [src]="art.picture(routine().picture)" alt="" />
        <div>
          <h2>{{ name }}</h2>
          <p>{{ summary() }}</p>
        </div>
        @if (action(); as action) {
          <button
            type="button"
            class="text-button pill"
            [attr.aria-label]="t('{action}: {what}', { action: t(labels[action]), what: name })"
            (click)="chosen.emit()"
          >
            {{ t(labels[action]) }}
          </button>
        }
      </div>
      @if (tasks().length > 0) {
        <ul>
          @for (row of tasks(); track row.id) {
            <li class="row" [class]="row.state">
              <span class="mark"><app-icon [name]="row.state === 'letGo' ? 'minus' : 'done'" /></span>
              <div>
                <bdi>{{ row.title }}</bdi>
                <p>{{ row.story }}</p>
              </div>
              @if (row.action; as action) {
                <button
                  type="button"
                  class="text-button"
                  [attr.aria-label]="t('{action}: {what}', { action: t(labels[action]), what: row.title })"
                  (click)="taskChosen.emit(row)"
                >
                  {{ t(labels[action]) }}
                </button>
              }
            </li>
          }
        </ul>
      }
    </section>
  `,
})
export class RoutineCard {
  readonly routine = input.required<Routine>();
  readonly summary = input.required<string>();
  readonly tasks = input.required<readonly TaskRow[]>();
  readonly action = input<RoutineToday['action']>(null);
  /** With no button on its page, the card takes the focus so that a keyboard can scroll. */
  readonly isRecord = input(false);
  readonly chosen = output();
  readonly taskChosen = output<TaskRow>();

  protected readonly t = t;
  protected readonly art = ART;
  protected readonly labels = LABELS;
}
