import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import type { OpenProblem } from '../helpers/database/open-failure';
import { Family } from '../helpers/family/family';
import { DeviceLanguage } from '../helpers/settings/device-language';
import { type Message, msg, t } from '../models/words';
import { BuddyFigure } from './buddy-figure';
import { injectGateOpener } from './gate/gate-opener';
import { Icon } from './icon';
import { RESTORE_URL } from './links';

const WORDS: Record<OpenProblem, { heading: Message; advice: Message }> = {
  noRoom: {
    heading: msg('This device is short of space'),
    advice: msg('The app has no room to start. Free some space, then try again.'),
  },
  otherTab: {
    heading: msg('The app is open in another tab'),
    advice: msg('Only one tab can save stars. Close the other one, then try again.'),
  },
  newerVersion: {
    heading: msg('This app needs an update'),
    advice: msg(
      'Your data was saved by a newer version and has been left as it is. Update the app to open it.',
    ),
  },
  upgradeFailed: {
    heading: msg('Your data could not be made ready'),
    advice: msg('Nothing was changed. The device may be out of storage space: free some, then try again.'),
  },
  unreadable: {
    heading: msg('Your data could not be read'),
    advice: msg(
      'It may be damaged. Nothing was deleted. Restart the device and try again. Or restore a backup, after saving what can still be read.',
    ),
  },
  lost: {
    heading: msg('Your data was lost'),
    advice: msg('This device has cleared or damaged what the app had stored. A backup brings it back.'),
  },
  missingFile: {
    heading: msg('A file of the app is missing'),
    advice: msg('Your data has not been touched. Check the internet connection, then try again.'),
  },
  insecure: {
    heading: msg('This address is not secure'),
    advice: msg('Browsers let the app store data safely only at an address that starts with https.'),
  },
  oldBrowser: {
    heading: msg('This browser cannot run the app'),
    advice: msg(
      'Your data has not been touched. Update the browser, or turn off its lockdown mode for this site.',
    ),
  },
  noStorage: {
    heading: msg('The browser’s storage is not available'),
    advice: msg('Allow this site to store data, or restart the browser, then try again.'),
  },
};

@Component({
  selector: 'app-open-problem-page',
  imports: [BuddyFigure, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './cover.css',
  template: `
    <main class="screen">
      <div class="spread">
        <div class="stage"><app-buddy buddy="bunny" pose="rest" /></div>
        <div class="panel">
          <h1 class="sentence">{{ t(words().heading) }}</h1>
          <p>{{ t(words().advice) }}</p>
          @if (problem() === 'lost') {
            <button type="button" class="big sentence" (click)="restore()">
              {{ t('Restore from backup') }}
            </button>
            <button type="button" class="aside" (click)="restore()">{{ t('I have no backup') }}</button>
          } @else {
            <button type="button" class="big" (click)="tryAgain()">
              <app-icon name="again" />{{ t('Try again') }}
            </button>
          }
          @if (problem() === 'unreadable' || problem() === 'upgradeFailed') {
            <button type="button" class="aside" (click)="restore()">{{ t('Restore from backup') }}</button>
          }
        </div>
      </div>
    </main>
  `,
  styles: `
    .screen h1.sentence {
      font-size: clamp(1.3rem, 7vmin, 3.25rem);
      text-wrap: balance;
    }

    .screen .big.sentence {
      font-size: clamp(1.3rem, 6.4vmin, 2.4rem);
    }
  `,
})
export class OpenProblemPage {
  private readonly openGate = injectGateOpener();
  protected readonly t = t;
  private readonly family = inject(Family);
  protected readonly problem = signal<OpenProblem>(this.family.problem ?? 'unreadable');
  protected readonly words = computed(() => WORDS[this.problem()]);

  constructor() {
    inject(DeviceLanguage);
    if (this.family.isRepaired) location.reload();
    // With no tables yet, as after "Delete all data", there was no data to make ready.
    void this.family.isFirstLaunch.then((isFirst) => {
      if (isFirst && this.problem() === 'upgradeFailed') this.problem.set('noRoom');
    });
  }

  protected tryAgain(): void {
    location.reload();
  }

  protected restore(): void {
    this.openGate(RESTORE_URL);
  }
}
