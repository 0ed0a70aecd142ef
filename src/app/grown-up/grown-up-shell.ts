import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  inject,
  type OnInit,
  untracked,
  ViewEncapsulation,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { Sweeps } from '../../helpers/media/sweeps';
import { Tips } from '../../helpers/online/tips';
import { chosenLanguage, languageChanges } from '../../helpers/words';
import { injectLeaveFor } from '../leave-for';
import { gateUrl } from '../links';
import { injectWrapInIonApp } from './one-ion-app';
import { AdSlot } from './online/ad-slot';
import { keepFocusInPages } from './page-focus';
import { UndoToast } from './undo-toast';

/** Leaving grown-up mode destroys this shell, and with it Ionic's whole stack of pages. */
@Component({
  selector: 'app-grown-up-shell',
  imports: [IonRouterOutlet, AdSlot],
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
  // Ionic's parts read their direction and labels once, so choosing a language makes the pages anew.
  template: `@for (language of [chosenLanguage()]; track language) {
      <ion-router-outlet />
    }
    <app-ad-slot />`,
})
export class GrownUpShell implements OnInit {
  protected readonly access = inject(GrownUpAccess);
  protected readonly chosenLanguage = chosenLanguage;
  private readonly wrapInIonApp = injectWrapInIonApp();

  constructor() {
    const router = inject(Router);
    const leaveFor = injectLeaveFor();
    effect(() => {
      const state = this.access.state();
      if (state === 'asking') leaveFor(gateUrl(untracked(() => router.url)));
      // An app that is suspended at once can wake with the gate's own time already over.
      else if (state === 'closed') leaveFor('/');
    });
    keepFocusInPages();
    // An undo would put back titles in the language that was left.
    const undoToast = inject(UndoToast);
    languageChanges.pipe(takeUntilDestroyed()).subscribe(() => undoToast.endAll());
    inject(Tips).resumePending();
    // Any grown-up page may have taken away the last use of a photo or recording.
    const sweeps = inject(Sweeps);
    router.events.pipe(takeUntilDestroyed()).subscribe((event) => {
      if (event instanceof NavigationEnd) sweeps.soon();
    });
    inject(DestroyRef).onDestroy(() => {
      this.access.leave('open');
      sweeps.soon();
    });
  }

  ngOnInit(): void {
    this.wrapInIonApp();
  }
}
