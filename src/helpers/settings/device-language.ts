import { inject, Injectable } from '@angular/core';
import { fromEvent, merge } from 'rxjs';
import { t } from '../../models/words';
import { AppState } from '../device/app-state';
import { followDevice, languageChanges } from '../words';

/** Follows a change of the system's language while the app is open. It needs no data. */
@Injectable({ providedIn: 'root' })
export class DeviceLanguage {
  constructor() {
    // Android leaves the page running when its language is changed.
    merge(inject(AppState).returned, fromEvent(window, 'languagechange')).subscribe(followDevice);
    // The router names the page again only when it next moves.
    languageChanges.subscribe(() => (document.title = t('Children Routine')));
  }
}
