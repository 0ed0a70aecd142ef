import { effect, inject, Injectable } from '@angular/core';
import { ToastController } from '@ionic/angular/toast-controller';
import { pull } from 'es-toolkit/array';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { Media } from '../../helpers/media/media';
import { TapGuardedSave } from '../../helpers/saves/tap-guarded-save';
import { t } from '../../models/words';
import { focusOn } from './focus-mover';

const TOAST_MS = 10_000;
const SHOWN_PAGE = 'ion-router-outlet > .ion-page:not(.ion-page-hidden)';

interface Undoable {
  readonly message: string;
  readonly undo: () => Promise<unknown>;
  readonly end: () => void;
}

/** One toast for the changes that can still be undone. It outlives pages, and offers the latest change first. */
@Injectable({ providedIn: 'root' })
export class UndoToast {
  private readonly access = inject(GrownUpAccess);
  private readonly toasts = inject(ToastController);
  private readonly media = inject(Media);
  private readonly undoing = new TapGuardedSave();
  private readonly offers: Undoable[] = [];
  private shown = new AbortController();

  constructor() {
    effect(() => {
      if (this.access.state() !== 'open') this.endAll();
    });
  }

  /** Settles once the change can no longer be undone. Until then its photos and recordings are kept. */
  offer(message: string, undo: () => Promise<unknown>): Promise<void> {
    return this.media.withoutSweeping(
      () =>
        new Promise<void>((end) => {
          this.offers.push({ message, undo, end });
          void this.show();
        }),
    );
  }

  private async show({ problem = null as string | null, takesFocus = false } = {}): Promise<void> {
    const latest = this.offers.at(-1);
    if (!latest || this.access.state() !== 'open') return this.endAll();
    this.shown.abort();
    const { signal } = (this.shown = new AbortController());
    const toast = await this.toasts.create({
      message: problem ?? this.messageFor(latest),
      duration: TOAST_MS,
      buttons: [{ text: t('Undo'), role: 'undo' }],
    });
    const isReplaced = (): boolean => signal.aborted;
    if (isReplaced()) return toast.remove();
    signal.addEventListener('abort', () => void (toast.isConnected && toast.dismiss()));
    keepAboveFooter(toast, signal);
    const presenting = toast.present().then(() => takesFocus && focusOn(toast));
    const [{ role }] = await Promise.all([toast.onWillDismiss(), presenting]);
    if (isReplaced()) return;
    if (role === 'undo') await this.undo(latest);
    else this.endAll();
  }

  private async undo(offer: Undoable): Promise<void> {
    if (await this.undoing.run(offer.undo())) {
      pull(this.offers, [offer]);
      offer.end();
    }
    if (this.offers.length === 0)
      focusOn(document.querySelector(`${SHOWN_PAGE} ion-content :is(button, ion-button)`));
    await this.show({ problem: this.undoing.problem(), takesFocus: true });
  }

  private messageFor({ message }: Undoable): string {
    const count = this.offers.length - 1;
    return count === 0
      ? message
      : `${message} ${t('{count, plural, one {# earlier change} other {# earlier changes}} can be undone next.', { count })}`;
  }

  /** Call it before the data is replaced: an undo would write the old family into the new one. */
  endAll(): void {
    this.shown.abort();
    for (const { end } of this.offers.splice(0)) end();
  }
}

/** Ionic's `positionAnchor` is measured once, but pages with a footer come and go under the toast. */
function keepAboveFooter(toast: HTMLElement, signal: AbortSignal): void {
  const footers = (): Element[] => Array.from(document.querySelectorAll('ion-footer'));
  // A hidden page's footer has no height.
  const sizes = new ResizeObserver(() =>
    toast.style.setProperty(
      '--footer',
      `${Math.max(0, ...footers().map(({ clientHeight }) => clientHeight))}px`,
    ),
  );
  const watch = (): void => footers().forEach((footer) => sizes.observe(footer));
  watch();
  document.addEventListener('ionViewWillEnter', watch, { capture: true, signal });
  signal.addEventListener('abort', () => sizes.disconnect());
}
