import { computed, inject, Injectable } from '@angular/core';
import { ENGLISH } from '../../models/languages';
import { appLanguage } from '../../models/words';
import { chooseLanguage, chosenLanguage } from '../words';
import { Settings } from './settings';

/** An update put this family's English app into the device's language. They are asked once whether to go back. */
@Injectable({ providedIn: 'root' })
export class EnglishOffer {
  private readonly settings = inject(Settings);

  readonly isDue = computed(
    () => this.settings.get('hadOnlyEnglish') && chosenLanguage() === null && appLanguage() !== ENGLISH.tag,
  );

  accept(): Promise<void> {
    return this.endAfter(chooseLanguage(ENGLISH.tag));
  }

  /** Any choice of a language answers it. */
  async endAfter(choosing: Promise<void>): Promise<void> {
    await choosing;
    if (this.settings.get('hadOnlyEnglish')) await this.end();
  }

  end(): Promise<void> {
    return this.settings.save('hadOnlyEnglish', false);
  }
}
