import { ChangeDetectionStrategy, Component, output } from '@angular/core';
import { chooseLanguage } from '../helpers/words';
import { LANGUAGES } from '../models/languages';
import { appLanguage, t } from '../models/words';

/** The globe finds it for someone who cannot read the language that is showing. */
@Component({
  selector: 'app-language-select',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d="M12 2a10 10 0 0 0 0 20 10 10 0 0 0 0-20c-6 5-6 15 0 20 6-5 6-15 0-20M2 12h20" />
    </svg>
    <select #list [attr.aria-label]="t('Language')" (change)="choose(list)">
      @for (language of languages; track language.tag) {
        <option [value]="language.tag" [lang]="language.tag" [selected]="language.tag === appLanguage()">
          {{ language.name }}
        </option>
      }
    </select>
  `,
  styles: `
    :host {
      display: inline-flex;
      position: relative;
      align-items: center;
    }

    svg {
      position: absolute;
      inset-inline-start: 0.6em;
      width: 1.25em;
      fill: none;
      stroke: currentColor;
      stroke-width: 1.8;
      pointer-events: none;
    }

    select {
      min-height: 44px;
      padding-inline: 2.3em 0.8em;
      border: 0;
      border-radius: 22px;
      background: var(--row, #fffdf7);
      color: inherit;
      font: inherit;
      appearance: none;
      field-sizing: content;
      cursor: pointer;
    }

    select:active {
      opacity: 0.7;
    }

    :host-context(.screen) select {
      box-shadow: 0 3px 0 var(--shade);
    }

    :host-context(.rows) {
      margin-inline-end: -0.8em;
      color: var(--accent);
    }
  `,
})
export class LanguageSelect {
  /** Settles once the app is in the new language. */
  readonly changing = output<Promise<void>>();
  protected readonly t = t;
  protected readonly languages = LANGUAGES;
  protected readonly appLanguage = appLanguage;

  protected choose(list: HTMLSelectElement): void {
    this.changing.emit(chooseLanguage(list.value).finally(() => (list.value = appLanguage())));
  }
}
