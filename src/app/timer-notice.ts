import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  untracked,
} from '@angular/core';
import { Announcements } from '../helpers/agenda/announcements';
import { Children } from '../helpers/children/children';
import { keepScreenAwake } from '../helpers/device/screen-awake';
import { type AccessState, GrownUpAccess } from '../helpers/gate/grown-up-access';
import { TIMES_UP } from '../models/runs/timer';
import { t } from '../models/words';
import { ART } from './art';
import { AvatarView } from './avatar';

/** More avatars than this would push the words off a small phone. */
const MOST_SHOWN = 3;

/** Says above any child screen whose timer has ended, and keeps the screen awake until one does. */
@Component({
  selector: 'app-timer-notice',
  imports: [AvatarView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    'aria-live': 'polite',
    '[class.showing]': 'ended().length > 0',
    '[class.several]': 'ended().length > 1',
    '[class.older]': 'isOlder()',
  },
  styleUrl: './timer-notice.css',
  template: `
    @if (ended().length > 0) {
      @if (children().length > 1) {
        <div class="names">
          @for (child of ended(); track $index) {
            <app-avatar [child]="child" /><bdi>{{ child.name }}</bdi>
          }
        </div>
      }
      <p><img [src]="art.timesUp" alt="" />{{ t(timesUp) }}</p>
    }
  `,
})
export class TimerNotice {
  /** The state of the gate in which its child screens show. */
  readonly during = input<AccessState>('closed');
  private readonly announcements = inject(Announcements);
  protected readonly t = t;
  protected readonly art = ART;
  protected readonly timesUp = TIMES_UP;
  protected readonly children = inject(Children).all;
  protected readonly ended = computed(() => this.announcements.ended().slice(0, MOST_SHOWN));
  protected readonly isOlder = computed(() => this.ended().every(({ isOlder }) => isOlder));

  constructor() {
    const access = inject(GrownUpAccess);
    keepScreenAwake(this.announcements.timerRuns);
    effect(() => {
      const inChildMode = access.state() === this.during();
      untracked(() => this.announcements.setChildMode(inChildMode));
    });
  }
}
