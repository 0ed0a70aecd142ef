import { inject } from '@angular/core';
import { ToastController } from '@ionic/angular/toast-controller';
import { Media } from '../../helpers/media/media';
import { SaveAttempt } from '../../helpers/saves/save-attempt';
import { t } from '../../models/words';

const TOAST_MS = 10_000;

/** Returns a function that says what was done and offers to undo it. The toast outlives the calling page. */
export function injectUndoToast(): (message: string, undo: () => Promise<unknown>) => Promise<void> {
  const toasts = inject(ToastController);
  const media = inject(Media);
  const offer = async (message: string, undo: () => Promise<unknown>): Promise<void> => {
    await (await toasts.getTop())?.dismiss();
    const toast = await toasts.create({
      message,
      duration: TOAST_MS,
      buttons: [{ text: t('Undo'), role: 'undo' }],
    });
    const [{ role }] = await Promise.all([toast.onWillDismiss(), toast.present()]);
    const undoing = new SaveAttempt();
    if (role === 'undo' && !(await undoing.run(undo()))) await offer(undoing.problem() ?? message, undo);
  };
  // What is undone can name photos and recordings.
  return (message, undo) => media.withoutSweeping(() => offer(message, undo));
}
