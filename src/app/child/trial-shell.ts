import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  Injectable,
  signal,
} from '@angular/core';
import { ActivatedRoute, RouterOutlet } from '@angular/router';
import { Announcements } from '../../helpers/agenda/announcements';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { Trial, TRIAL_HELPERS } from '../../helpers/routines/trial';
import type { RunKey } from '../../models/runs/run-record';
import { t } from '../../models/words';
import { injectLeaveFor } from '../leave-for';
import { gateUrl } from '../links';
import { NoticeBand } from '../notice-band';
import { ChildNavigation } from './child-navigation';
import { TimerNotice } from '../timer-notice';

@Injectable()
class TrialNavigation extends ChildNavigation {
  private readonly access = inject(GrownUpAccess);
  override readonly handover = computed(() => 'none' as const);

  override toHome(): void {
    this.access.endTrial();
  }

  protected override baseUrl(childId: string): string {
    return `/try/${childId}`;
  }
}

/** "Try it" plays the child's own screens. Every way home leads back to the grown-up. */
@Component({
  selector: 'app-trial-shell',
  imports: [RouterOutlet, NoticeBand, TimerNotice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  providers: [TRIAL_HELPERS, Announcements, { provide: ChildNavigation, useClass: TrialNavigation }],
  host: { class: 'banded' },
  template: `
    <app-timer-notice during="trying" />
    <app-notice-band role="note" icon="play">{{ t('Trying it out. Nothing is saved.') }}</app-notice-band>
    <div>
      @if (begun()) {
        <router-outlet />
      }
    </div>
  `,
})
export class TrialShell {
  protected readonly t = t;
  protected readonly begun = signal(false);

  constructor() {
    const access = inject(GrownUpAccess);
    const leaveFor = injectLeaveFor();
    const { snapshot } = inject(ActivatedRoute);
    const next = snapshot.queryParamMap.get('next') ?? '/';
    void inject(Trial)
      .begin(snapshot.firstChild?.firstChild?.data['key'] as RunKey)
      .then(() => this.begun.set(true));
    effect(() => {
      const state = access.state();
      if (state !== 'trying') leaveFor(state === 'asking' ? gateUrl(next) : next);
    });
    inject(DestroyRef).onDestroy(() => access.leave('trying'));
  }
}
