import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import type { OpenProblem } from '../helpers/database/open-failure';
import { Family } from '../helpers/family/family';
import { BuddyFigure } from './buddy-figure';
import { injectGateOpener, RESTORE_URL } from './gate/gate-opener';
import { Icon } from './icon';

const WORDS: Record<OpenProblem, { heading: string; advice: string }> = {
  otherTab: {
    heading: 'The app is open in another tab',
    advice: 'Only one tab can save stars. Close the other one, then try again.',
  },
  newerVersion: {
    heading: 'This app needs an update',
    advice: 'Your data was saved by a newer version and has been left as it is. Update the app to open it.',
  },
  upgradeFailed: {
    heading: 'Your data could not be made ready',
    advice: 'Nothing was changed. The device may be out of storage space: free some, then try again.',
  },
  unreadable: {
    heading: 'Your data could not be read',
    advice: 'It may be damaged. Nothing was deleted. Restart the device and try again, or restore a backup.',
  },
  lost: {
    heading: 'Your data was lost',
    advice: 'This device has cleared or damaged what the app had stored. A backup brings it back.',
  },
  missingFile: {
    heading: 'A file of the app is missing',
    advice: 'Your data has not been touched. Check the internet connection, then try again.',
  },
  insecure: {
    heading: 'This address is not secure',
    advice: 'Browsers let the app store data safely only at an address that starts with https.',
  },
  oldBrowser: {
    heading: 'This browser cannot run the app',
    advice:
      'Your data has not been touched. Update the browser, or turn off its lockdown mode for this site.',
  },
  noStorage: {
    heading: 'The browser’s storage is not available',
    advice: 'Allow this site to store data, or restart the browser, then try again.',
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
          <h1 class="sentence">{{ words.heading }}</h1>
          <p>{{ words.advice }}</p>
          @if (problem === 'lost') {
            <button type="button" class="big sentence" (click)="restore()">Restore from backup</button>
            <button type="button" class="aside" (click)="restore()">I have no backup</button>
          } @else {
            <button type="button" class="big" (click)="tryAgain()"><app-icon name="again" />Try again</button>
          }
          @if (problem === 'unreadable') {
            <button type="button" class="aside" (click)="restore()">Restore from backup</button>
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
  protected readonly problem = inject(Family).problem ?? 'unreadable';
  protected readonly words = WORDS[this.problem];

  protected tryAgain(): void {
    location.reload();
  }

  protected restore(): void {
    this.openGate(RESTORE_URL);
  }
}
