import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  inject,
  input,
  output,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Voices } from '../../../helpers/device/voices';
import { languageChoices, nameOfLanguage, sampleOf, voiceProblem } from '../../../models/speech/voice-choice';
import { t } from '../../../models/words';
import { Icon } from '../../icon';

/** Chooses the language that a child's typed tasks are spoken in. */
@Component({
  selector: 'app-voice-language',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="card chooser">
      <label>
        <span>{{ t('Voice language') }}</span>
        <select #list (change)="choose(list.value)">
          <option value="" [selected]="!language()">
            {{ t('This device’s: {language}', { language: deviceName }) }}
          </option>
          @for (choice of choices(); track choice.tag) {
            <option [value]="choice.tag" [selected]="choice.tag === language()">{{ choice.name }}</option>
          }
        </select>
        <app-icon name="down" />
      </label>
      @if (voices.speaks(spoken())) {
        <ion-button fill="outline" (click)="hear()"><app-icon name="speaker" />{{ t('Hear it') }}</ion-button>
      }
    </div>
    <p class="note">
      {{ t('For the words that you type. The app’s own words are spoken in the app’s language.') }}
    </p>
    <div aria-live="polite">
      @if (problem(); as problem) {
        <aside class="card">{{ problem }}</aside>
      }
    </div>
  `,
  styles: `
    .chooser {
      display: flex;
      flex-wrap: wrap;
      align-items: end;
      gap: 0 12px;
      padding: 10px 16px 6px;
    }

    label {
      position: relative;
      flex: 1 1 15rem;
      min-width: 0;
    }

    span {
      display: block;
      font-size: 0.75rem;
    }

    select {
      width: 100%;
      min-height: 44px;
      padding-block: 0;
      padding-inline: 0 24px;
      border: 0;
      background: var(--row);
      color: inherit;
      font: inherit;
      text-overflow: ellipsis;
      appearance: none;
    }

    label app-icon {
      position: absolute;
      inset-block: auto calc(22px - 0.5em);
      inset-inline: auto 0;
      color: var(--soft);
      pointer-events: none;
    }

    ion-button {
      margin: 0 0 6px;
    }
  `,
})
export class VoiceLanguage {
  /** Null for the device's. */
  readonly language = input.required<string | null>();
  readonly changed = output<string | null>();
  protected readonly t = t;
  protected readonly voices = inject(Voices);
  private sample = new AbortController();

  protected readonly deviceName = nameOfLanguage(this.voices.deviceLanguage);
  protected readonly spoken = computed(() => this.language() ?? this.voices.deviceLanguage);
  protected readonly choices = computed(() => languageChoices(this.voices.all(), this.language()));
  protected readonly problem = computed(() =>
    this.voices.known() ? voiceProblem(this.spoken(), (language) => this.voices.speaks(language)) : null,
  );

  constructor() {
    inject(DestroyRef).onDestroy(() => this.sample.abort());
  }

  protected choose(tag: string): void {
    this.sample.abort();
    this.changed.emit(tag || null);
  }

  protected hear(): void {
    this.sample.abort();
    this.sample = new AbortController();
    void this.voices.speak(sampleOf(this.spoken()), [this.spoken()], this.sample.signal);
  }
}
