import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  untracked,
  ViewEncapsulation,
} from '@angular/core';
import { type CanDeactivateFn, Router } from '@angular/router';
import { GrownUpAccess } from '../../../helpers/gate/grown-up-access';
import { Ads } from '../../../helpers/online/ads';
import { t } from '../../../models/words';
import { GROWN_UP_HOME } from '../../links';

/** Holds back the next screen until the banner has left this one. */
export const afterBannerIsGone: CanDeactivateFn<unknown> = () =>
  inject(Ads)
    .hide()
    .then(() => true);

/** The strip under grown-up mode that the banner lies on. Pages, toasts and dialogs all end above it. */
@Component({
  selector: 'app-ad-slot',
  changeDetection: ChangeDetectionStrategy.OnPush,
  // Its styles shorten the whole of grown-up mode.
  encapsulation: ViewEncapsulation.None,
  styleUrl: './ad-slot.css',
  host: {
    // Android places a banner once, for the width that the screen had then.
    '(window:orientationchange)': 'ads.hide(); follow()',
    // The native view would outlive a reload.
    '(window:pagehide)': 'ads.hide()',
  },
  template: `
    @if (ads.slotOpen()) {
      <aside [attr.aria-label]="t('Advertisement')">{{ t('Advertisement') }}</aside>
    }
  `,
})
export class AdSlot {
  private readonly access = inject(GrownUpAccess);
  private readonly router = inject(Router);
  protected readonly t = t;
  protected readonly ads = inject(Ads);

  private readonly wanted = computed(() => {
    const headingFor = this.router.currentNavigation()?.extractedUrl.toString() ?? GROWN_UP_HOME;
    return this.access.state() === 'open' && !this.access.checking() && headingFor.startsWith(GROWN_UP_HOME);
  });

  constructor() {
    this.ads.beginVisit();
    effect((onCleanup) => {
      this.follow();
      onCleanup(() => void this.ads.hide());
    });
  }

  protected follow(): void {
    if (this.wanted()) untracked(() => this.ads.show());
  }
}
