import { ChangeDetectionStrategy, Component, input, type InputSignal } from '@angular/core';
import type { OpenProblem } from '../helpers/database/open-failure';
import { BuddyFigure } from './buddy-figure';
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
    advice:
      'It may be damaged, or storage may be unavailable. Nothing was deleted. Restart the device, then try again.',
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
          <h1>{{ words[problem()].heading }}</h1>
          <p>{{ words[problem()].advice }}</p>
          <button type="button" class="big" (click)="tryAgain()"><app-icon name="again" />Try again</button>
        </div>
      </div>
    </main>
  `,
})
export class OpenProblemPage {
  readonly problem: InputSignal<OpenProblem> = input.required();
  protected readonly words = WORDS;

  protected tryAgain(): void {
    location.reload();
  }
}
