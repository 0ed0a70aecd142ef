import {
  ChangeDetectionStrategy,
  Component,
  effect,
  inject,
  Injector,
  signal,
  viewChild,
  ViewContainerRef,
} from '@angular/core';
import { ActivationEnd, NavigationError, Router, RouterOutlet } from '@angular/router';
import { afterPaint, FIRST_SCREEN_DRAWN } from '../helpers/after-paint';
import { isMissingFile } from '../helpers/database/open-failure';
import { StatusBar } from '../helpers/device/status-bar';
import { noteError } from '../helpers/errors';
import { Family } from '../helpers/family/family';
import { GrownUpAccess } from '../helpers/gate/grown-up-access';
import { ChildSaves } from '../helpers/saves/child-saves';
import { TapGuard } from '../helpers/taps/tap-guard';
import { withWords, wordsReady } from '../helpers/words';
import { t } from '../models/words';
import { GROWN_UP_HOME } from './links';
import { NoticeBand } from './notice-band';
import { Presses } from './presses';
import { preloadNextScreens } from './routes';

@Component({
  selector: 'app-root',
  imports: [RouterOutlet, NoticeBand],
  changeDetection: ChangeDetectionStrategy.OnPush,
  hostDirectives: [Presses],
  host: { class: 'banded', '[class.started]': 'started()' },
  template: `
    <ng-container #notices />
    @if (saves.cause(); as cause) {
      <app-notice-band role="alert" icon="again">
        {{ t("That didn't save, but your stars are safe. Ask a grown-up.") }} {{ cause }}
      </app-notice-band>
    } @else if (isFull() && access.state() === 'closed') {
      <app-notice-band role="alert" icon="again">{{
        t('This device is short of space. Ask a grown-up.')
      }}</app-notice-band>
    } @else if (missingFile()) {
      <app-notice-band role="alert" icon="again">
        {{ t('A file of the app is missing. It may have been updated, or you may be offline.') }}
        <button type="button" (click)="reload()">{{ t('Reload') }}</button>
      </app-notice-band>
    }
    <div><router-outlet (activate)="noteStarted()" /></div>
  `,
  styles: `
    button {
      min-height: 44px;
      padding: 0 1em;
      border: 0;
      border-radius: 22px;
      background: #fffdf7;
      color: #3d3450;
      font: inherit;
    }
  `,
})
export class App {
  private readonly injector = inject(Injector);
  private readonly family = inject(Family);
  protected readonly t = t;
  protected readonly access = inject(GrownUpAccess);
  protected readonly isFull = this.family.isFull;
  protected readonly saves = inject(ChildSaves);
  protected readonly missingFile = signal(false);
  /** They follow the first screen. `@defer` would put 2 kB of Angular before that, which is over the limit. */
  private readonly notices = viewChild.required('notices', { read: ViewContainerRef });
  protected readonly started = signal(false);

  constructor() {
    const router = inject(Router);
    const { access } = this;
    const statusBar = inject(StatusBar);
    void this.showFirstScreen(router);
    effect(() => {
      const isOpen = access.state() === 'open';
      statusBar.setVisible(isOpen);
      if (isOpen) this.saves.dismiss();
    });
    // Between grown-up pages, Ionic itself ignores taps while one slides in.
    const guard = inject(TapGuard);
    router.events.subscribe((event) => {
      const isOnGrownUpPage = router.url.startsWith(GROWN_UP_HOME);
      const staysGrownUp = access.state() === 'open' && isOnGrownUpPage;
      if (event instanceof ActivationEnd && router.navigated && !staysGrownUp) guard.sleep();
      if (!(event instanceof NavigationError)) return;
      noteError(event.error);
      this.missingFile.set(isMissingFile(event.error));
      this.started.set(true);
      // Neither the gate nor "Try it" may be left standing without its screen.
      if (isOnGrownUpPage) access.endTrial();
      else access.close();
    });
  }

  protected noteStarted(): void {
    if (!this.started() && !this.family.problem) afterPaint(() => this.catchUp());
    this.started.set(true);
  }

  protected reload(): void {
    location.reload();
  }

  /** Welcome does not wait for the tables to be made, and gives way if they cannot be. */
  private async showFirstScreen(router: Router): Promise<void> {
    const isFirstLaunch = await this.family.isFirstLaunch;
    await (isFirstLaunch ? wordsReady() : this.family.loaded);
    router.initialNavigation();
    if (!isFirstLaunch || !(await this.family.loaded)) return;
    this.access.close();
    await router.navigateByUrl('/', { replaceUrl: true });
  }

  private catchUp(): void {
    this.injector.get(FIRST_SCREEN_DRAWN).set(true);
    withWords(import('./timer-notice'))
      .then(({ TimerNotice }) => this.notices().createComponent(TimerNotice))
      .catch(noteError);
    withWords(import('./call-notice'))
      .then(({ CallNotice }) => this.notices().createComponent(CallNotice))
      .catch(noteError);
    preloadNextScreens(this.injector);
    withWords(import('./after-start'))
      .then(({ afterStart }) => afterStart(this.injector))
      .catch(noteError);
  }
}
