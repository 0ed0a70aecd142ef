import { ChangeDetectionStrategy, Component, effect, inject, signal } from '@angular/core';
import { Router, RouterOutlet } from '@angular/router';
import type { OpenProblem } from '../helpers/database/open-failure';
import { Family } from '../helpers/family';
import { GrownUpAccess } from '../helpers/grown-up-access';
import { StatusBar } from '../helpers/device/status-bar';
import { OpenProblemPage } from './open-problem-page';
import { PressMark } from './press-mark';

@Component({
  selector: 'app-root',
  imports: [RouterOutlet, OpenProblemPage],
  changeDetection: ChangeDetectionStrategy.OnPush,
  hostDirectives: [PressMark],
  host: { '[class.started]': 'started()' },
  template: `
    @if (problem(); as problem) {
      <app-open-problem-page [problem]="problem" />
    } @else {
      <router-outlet (activate)="started.set(true)" />
    }
  `,
})
export class App {
  protected readonly problem = signal<OpenProblem | null>(null);
  protected readonly started = signal(false);

  constructor() {
    const [router, access, statusBar] = [inject(Router), inject(GrownUpAccess), inject(StatusBar)];
    void inject(Family).loaded.then((problem) => {
      this.problem.set(problem);
      if (problem) this.started.set(true);
      else router.initialNavigation();
    });
    effect(() => statusBar.setVisible(access.state() === 'open'));
  }
}
