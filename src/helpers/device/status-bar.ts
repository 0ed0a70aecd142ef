import { Injectable } from '@angular/core';
import { SystemBars, SystemBarType } from '@capacitor/core';

@Injectable({ providedIn: 'root' })
export class StatusBar {
  setVisible(visible: boolean): void {
    const bar = SystemBarType.StatusBar;
    (visible ? SystemBars.show({ bar }) : SystemBars.hide({ bar })).catch(() => undefined);
  }
}
