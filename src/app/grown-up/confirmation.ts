import { DestroyRef, inject } from '@angular/core';
import { AlertController } from '@ionic/angular/alert-controller';
import { AppState } from '../../helpers/device/app-state';
import { TapGuard } from '../../helpers/taps/tap-guard';

export interface Question {
  readonly header: string;
  readonly message: string;
  readonly no: string;
  readonly yes: string;
}

/**
 * Returns a function that asks before something is lost. Android's back button answers no.
 * So does a question asked over another, since a double tap lands twice before the first is up.
 */
export function injectConfirmation(): (question: Question) => Promise<boolean> {
  const alerts = inject(AlertController);
  const appState = inject(AppState);
  const page = inject(DestroyRef);
  const guard = inject(TapGuard);
  let isAsking = false;
  return async ({ header, message, no, yes }) => {
    if (isAsking) return false;
    isAsking = true;
    // The second half of a double tap would land on the backdrop, and cancel.
    guard.sleep();
    const buttons = [
      { text: no, role: 'cancel' },
      { text: yes, role: 'destructive' },
    ];
    const alert = await alerts.create({ header, message, buttons });
    const releaseBackButton = appState.takeBackButton(() => void alert.dismiss());
    // The gate or the browser's back button can take the page away before there is an answer.
    const stopWatching = page.onDestroy(() => {
      releaseBackButton();
      void alert.dismiss();
    });
    const [{ role }] = await Promise.all([alert.onWillDismiss(), alert.present()]);
    isAsking = false;
    stopWatching();
    releaseBackButton();
    return role === 'destructive';
  };
}
