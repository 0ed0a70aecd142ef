import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FIRST_SCREEN_DRAWN } from '../../helpers/after-paint';
import { Agendas } from '../../helpers/agenda/agendas';
import { describeWalk } from '../../models/agenda/time-left';
import type { Child } from '../../models/children/child';
import type { RunKey } from '../../models/runs/run-record';
import { ART } from '../art';
import { BuddyFigure } from '../buddy-figure';

/** "Show the time left": the buddy strolls along a path to a door, or a bar shortens. It takes no room while that is off. See journeys.css. */
@Component({
  selector: 'app-time-path',
  imports: [BuddyFigure],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let walk = this.walk();
    @if (walk && child().isOlder) {
      <p [style.--share]="walk.share">{{ isDrawn() ? describeWalk(walk, true) : '' }}</p>
    } @else if (walk) {
      <div
        class="path"
        role="img"
        [attr.aria-label]="isDrawn() ? describeWalk(walk) : null"
        [class]="walk.phase"
        [style.--share]="walk.share"
      >
        <div class="ground">
          @if (walk.phase === 'play') {
            <img [src]="art.picture('ball')" alt="" />
          } @else {
            <app-buddy [buddy]="child().buddy" [pose]="cheering() ? 'cheer' : 'wait'" />
          }
        </div>
        <svg viewBox="0 0 32 44">
          <path d="M1 44V16a15 15 0 0 1 30 0v28z" fill="#f6e2c6" />
          <path d="M5 44V16a11 11 0 0 1 22 0v28z" fill="#5c92cc" />
          <circle cx="16" cy="16" r="4.500" fill="#fff3c9" />
          <circle cx="22.500" cy="30" r="2" fill="#ffc53d" />
        </svg>
      </div>
      @if (walk.phase === 'play') {
        <p aria-hidden="true">{{ describeWalk(walk) }}</p>
      }
    }
  `,
})
export class TimePath {
  readonly child = input.required<Child>();
  readonly key = input.required<RunKey>();
  readonly cheering = input(false);
  private readonly agendas = inject(Agendas);
  protected readonly walk = computed(() => this.agendas.walkOf(this.key()));
  protected readonly art = ART;
  protected readonly describeWalk = describeWalk;
  protected readonly isDrawn = inject(FIRST_SCREEN_DRAWN);
}
