import { ChangeDetectionStrategy, Component } from '@angular/core';
import { SaveAttempt } from '../../helpers/saves/save-attempt';
import { t } from '../../models/words';
import { ART } from '../art';
import { BuddyFigure } from '../buddy-figure';
import { injectGateOpener } from '../gate/gate-opener';
import { Icon } from '../icon';
import { LanguageSelect } from '../language-select';
import { childEditorUrl, RESTORE_URL } from '../links';

@Component({
  selector: 'app-welcome-page',
  imports: [BuddyFigure, Icon, LanguageSelect],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: '../cover.css',
  styles: `
    app-language-select {
      position: absolute;
      z-index: 1;
      top: 0;
      inset-inline-start: 0;
    }

    [role='alert'] {
      padding: 0.3em 0.7em;
      border-radius: 12px;
      background: #3d3450;
      color: #fffdf7;
    }
  `,
  template: `
    <main class="screen">
      <div class="spread">
        <div class="stage">
          <app-language-select (changing)="choosing.run($event)" />
          <img class="sun" [src]="art.garden('sun')" alt="" />
          <app-buddy buddy="bear" />
          <app-buddy buddy="bunny" pose="cheer" />
          <app-buddy buddy="fox" />
        </div>
        <div class="panel">
          <h1>{{ t('Welcome') }}</h1>
          @if (choosing.cause(); as cause) {
            <p role="alert">{{ cause }}</p>
          } @else {
            <p>{{ t('Mornings, after school and bedtime, one picture at a time.') }}</p>
            <p>{{ t("No account. Your family's names, photos and routines stay on this device.") }}</p>
          }
          <button type="button" class="big" (click)="openGate(setUpUrl)">
            {{ t('Set up') }}<app-icon name="next" />
          </button>
          <button type="button" class="aside" (click)="openGate(restoreUrl)">
            {{ t('Restore from backup') }}
          </button>
        </div>
      </div>
    </main>
  `,
})
export class WelcomePage {
  protected readonly t = t;
  protected readonly art = ART;
  protected readonly setUpUrl = childEditorUrl();
  protected readonly restoreUrl = RESTORE_URL;
  protected readonly openGate = injectGateOpener();

  protected readonly choosing = new SaveAttempt();
}
