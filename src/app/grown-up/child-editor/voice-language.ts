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
import { languageChoices, nameOfLanguage, sampleOf } from '../../../models/speech/voice-choice';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { SelectField } from '../select-field';

/** Chooses the language that a child's typed tasks are spoken in. */
@Component({
  selector: 'app-voice-language',
  imports: [Icon, IonButton, SelectField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="card chooser">
      <app-select-field
        [label]="t('Voice language')"
        [options]="choices()"
        [value]="language() ?? ''"
        (valueChange)="choose($event)"
      />
      @if (voices.speaks(spoken())) {
        <ion-button fill="outline" (click)="hear()"><app-icon name="speaker" />{{ t('Hear it') }}</ion-button>
      }
    </div>
    <p class="note">
      {{ t('For the words that you type. The app’s own words are spoken in the app’s language.') }}
    </p>
  `,
  styles: `
    .chooser {
      display: flex;
      flex-wrap: wrap;
      align-items: end;
      gap: 0 12px;
      padding: 10px 16px 6px;
    }

    app-select-field {
      flex: 1 1 15rem;
      min-width: 0;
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

  protected readonly spoken = computed(() => this.language() ?? this.voices.deviceLanguage);
  protected readonly choices = computed(() => [
    {
      value: '',
      name: t('This device’s: {language}', { language: nameOfLanguage(this.voices.deviceLanguage) }),
    },
    ...languageChoices(this.voices.all(), this.language()).map(({ tag, name }) => ({ value: tag, name })),
  ]);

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
