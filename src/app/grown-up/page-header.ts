import { ChangeDetectionStrategy, Component, inject, input, type InputSignal } from '@angular/core';
import { IonBackButton } from '@ionic/angular/ion-back-button';
import { IonButtons } from '@ionic/angular/ion-buttons';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonTitle } from '@ionic/angular/ion-title';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { NavController } from '@ionic/angular/nav-controller';
import { onBackButton } from '../../helpers/device/app-state';

/** The toolbar of a grown-up page. A failed save shows under it, where scrolling cannot hide it. */
@Component({
  selector: 'app-page-header',
  imports: [IonBackButton, IonButtons, IonHeader, IonTitle, IonToolbar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-header class="ion-no-border">
      <ion-toolbar>
        @if (backTo(); as url) {
          <ion-buttons slot="start"><ion-back-button aria-label="Back" [defaultHref]="url" /></ion-buttons>
        }
        <ion-title role="heading" aria-level="1">{{ heading() }}</ion-title>
        <ion-buttons slot="end"><ng-content /></ion-buttons>
      </ion-toolbar>
      <p class="problem" role="alert">{{ problem() }}</p>
    </ion-header>
  `,
  styles: `
    :host {
      display: contents;
    }

    ion-header {
      border-bottom: 1px solid var(--line);
      background: var(--ground);
    }

    ion-buttons[slot='end'] {
      font-weight: 600;
    }
  `,
})
export class PageHeader {
  readonly heading: InputSignal<string> = input.required();
  /** Without it there is no arrow, and Android's back button leads to child mode. */
  readonly backTo: InputSignal<string | undefined> = input();
  readonly problem: InputSignal<string | null> = input.required();

  constructor() {
    const navigation = inject(NavController);
    onBackButton(() => void navigation.navigateBack(this.backTo() ?? '/'));
  }
}
