import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  inject,
  untracked,
  ViewEncapsulation,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { Tips } from '../../helpers/online/tips';
import { injectLeaveFor } from '../leave-for';
import { gateUrl } from '../links';
import { AdSlot } from './online/ad-slot';

/** Leaving grown-up mode destroys this shell, and with it Ionic's whole stack of pages. */
@Component({
  selector: 'app-grown-up-shell',
  imports: [IonApp, IonRouterOutlet, AdSlot],
  changeDetection: ChangeDetectionStrategy.OnPush,
  // Ionic's global styles come and go with the shell.
  encapsulation: ViewEncapsulation.None,
  styleUrls: [
    './styles/theme.css',
    './styles/ionic-parts.css',
    './styles/lists.css',
    './styles/controls.css',
  ],
  host: {
    '(pointerdown)': 'access.noteActivity()',
    '(keydown)': 'access.noteActivity()',
    '(input)': 'access.noteActivity()',
    '(focusin)': 'access.noteActivity()',
  },
  template: `<ion-app><ion-router-outlet /><app-ad-slot /></ion-app>`,
})
export class GrownUpShell {
  protected readonly access = inject(GrownUpAccess);

  constructor() {
    const router = inject(Router);
    const leaveFor = injectLeaveFor();
    effect(() => {
      if (this.access.state() === 'asking') leaveFor(gateUrl(untracked(() => router.url)));
    });
    inject(Tips).resumePending();
    inject(DestroyRef).onDestroy(() => this.access.leave('open'));
  }
}
