import { ChangeDetectionStrategy, Component, DestroyRef, inject } from '@angular/core';
import { ModalController } from '@ionic/angular/modal-controller';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { TapGuard } from '../../helpers/taps/tap-guard';
import { t } from '../../models/words';
import { BackArrow } from '../back-arrow';
import { GateQuestion } from '../gate/gate-question';

@Component({
  selector: 'app-grown-up-check',
  imports: [BackArrow, GateQuestion],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="screen" data-tint="afterSchool">
      <div class="bar"><app-back-arrow (back)="modals.dismiss()" /></div>
      <app-gate-question strict (passed)="modals.dismiss(null, 'passed')">{{
        heading ?? t('One more check')
      }}</app-gate-question>
    </div>
  `,
})
class GrownUpCheck {
  /** Ionic sets it. */
  heading?: string;
  protected readonly t = t;
  protected readonly modals = inject(ModalController);
}

/**
 * Returns a function that asks for the PIN or a typed answer, as paying, sending data away and setting the
 * PIN need. A lucky guess among the gate's four buttons gets no further than this.
 */
export function injectGrownUpCheck(): (heading?: string) => Promise<boolean> {
  const modals = inject(ModalController);
  const access = inject(GrownUpAccess);
  const guard = inject(TapGuard);
  let shown: HTMLIonModalElement | undefined;
  // The gate or the browser's back button can take the page away before there is an answer.
  inject(DestroyRef).onDestroy(() => {
    access.checking.set(false);
    void shown?.dismiss();
  });
  return async (heading) => {
    if (access.checking()) return false;
    access.checking.set(true);
    guard.sleep();
    const modal = await modals.create({
      component: GrownUpCheck,
      componentProps: { heading },
      htmlAttributes: { 'aria-label': t('Grown-ups only') },
    });
    shown = modal;
    const [{ role }] = await Promise.all([
      modal.onDidDismiss(),
      modal.present().then(() => modal.querySelector('input')?.focus()),
    ]);
    shown = undefined;
    access.checking.set(false);
    return role === 'passed' && access.state() === 'open';
  };
}
