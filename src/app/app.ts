import { ChangeDetectionStrategy, Component, effect, inject, Injector, signal } from '@angular/core';
import { ActivationEnd, Router, RouterOutlet } from '@angular/router';
import { ChildSaves } from '../helpers/child-saves';
import type { OpenProblem } from '../helpers/database/open-failure';
import { StatusBar } from '../helpers/device/status-bar';
import { noteError } from '../helpers/errors';
import { Family } from '../helpers/family';
import { GrownUpAccess } from '../helpers/grown-up-access';
import { TapGuard } from '../helpers/tap-guard';
import { NoticeBand } from './notice-band';
import { OpenProblemPage } from './open-problem-page';
import { Presses } from './presses';
import { preloadNextScreens } from './routes';

@Component({
  selector: 'app-root',
  imports: [RouterOutlet, NoticeBand, OpenProblemPage],
  changeDetection: ChangeDetectionStrategy.OnPush,
  hostDirectives: [Presses],
  host: { class: 'banded', '[class.started]': 'started()' },
  template: `
    @if (saves.problem()) {
      <app-notice-band role="alert" icon="again">
        That didn't save, but your stars are safe. Ask a grown-up: the device may be full.
      </app-notice-band>
    }
    <div>
      @if (problem(); as problem) {
        <app-open-problem-page [problem]="problem" />
      } @else {
        <router-outlet (activate)="noteStarted()" />
      }
    </div>
  `,
})
export class App {
  private readonly injector = inject(Injector);
  protected readonly saves = inject(ChildSaves);
  protected readonly problem = signal<OpenProblem | null>(null);
  protected readonly started = signal(false);

  constructor() {
    const [router, access, statusBar] = [inject(Router), inject(GrownUpAccess), inject(StatusBar)];
    void inject(Family).loaded.then((problem) => {
      this.problem.set(problem);
      if (problem) this.started.set(true);
      else router.initialNavigation();
    });
    effect(() => {
      const isOpen = access.state() === 'open';
      statusBar.setVisible(isOpen);
      if (isOpen) this.saves.dismiss();
    });
    // Between grown-up pages, Ionic itself ignores taps while one slides in.
    const guard = inject(TapGuard);
    router.events.subscribe((event) => {
      const staysGrownUp = access.state() === 'open' && router.url.startsWith('/grown-up');
      if (event instanceof ActivationEnd && router.navigated && !staysGrownUp) guard.sleep();
    });
  }

  protected noteStarted(): void {
    if (!this.started()) requestAnimationFrame(() => setTimeout(() => this.catchUp()));
    this.started.set(true);
  }

  private catchUp(): void {
    preloadNextScreens();
    import('./after-start').then(({ afterStart }) => afterStart(this.injector)).catch(noteError);
  }
}
