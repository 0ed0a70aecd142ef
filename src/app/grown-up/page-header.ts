import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Config } from '@ionic/angular/config';
import { IonBackButton } from '@ionic/angular/ion-back-button';
import { IonButtons } from '@ionic/angular/ion-buttons';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonTitle } from '@ionic/angular/ion-title';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { NavController } from '@ionic/angular/nav-controller';
import { onBackButton } from '../../helpers/device/app-state';
import { isolated, t } from '../../models/words';
import { injectGoBack } from './go-back';

/** The toolbar of a grown-up page. A failed save shows under it, where scrolling cannot hide it. */
@Component({
  selector: 'app-page-header',
  imports: [IonBackButton, IonButtons, IonHeader, IonTitle, IonToolbar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-header class="ion-no-border">
      <ion-toolbar>
        @if (backTo(); as url) {
          <ion-buttons slot="start"
            ><ion-back-button
              [attr.aria-label]="t('Back')"
              [text]="isIos ? t('Back') : undefined"
              [defaultHref]="url"
          /></ion-buttons>
        }
        <ion-title role="heading" aria-level="1" tabindex="-1"
          ><bdi>{{ heading() }}</bdi></ion-title
        >
        <ion-buttons slot="end"><ng-content /></ion-buttons>
      </ion-toolbar>
      @if (about(); as about) {
        <p class="about">{{ isolated(about) }}</p>
      }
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

    .about {
      margin: -8px 16px 6px;
      overflow: hidden;
      position: relative;
      z-index: 10;
      color: var(--soft);
      font-size: 0.875rem;
      text-align: center;
      text-overflow: ellipsis;
      white-space: nowrap;
      pointer-events: none;
    }

    /* Android's titles start after the arrow. */
    .md .about {
      margin-inline-start: 72px;
      text-align: start;
    }

    .problem {
      padding-inline: var(--side);
    }

    /* It takes the focus only as a place to start from. */
    ion-title:focus {
      outline: none;
    }

    ion-buttons[slot='end'] {
      font-weight: 600;
    }
  `,
})
export class PageHeader {
  readonly heading = input.required<string>();
  /** Whose page it is, under the toolbar. */
  readonly about = input<string>();
  /** Without it there is no arrow, and Android's back button leads to child mode. */
  readonly backTo = input<string>();
  readonly problem = input<string | null>(null);

  /** Ionic's own word is English, and only iOS shows one. */
  protected readonly isIos = inject(Config).get('mode') === 'ios';

  constructor() {
    const navigation = inject(NavController);
    const goBack = injectGoBack();
    onBackButton(() => {
      const url = this.backTo();
      void (url ? goBack(url) : navigation.navigateBack('/'));
    });
  }

  protected readonly t = t;
  protected readonly isolated = isolated;
}
