import { inject, Injectable } from '@angular/core';
import { SystemBars, SystemBarType } from '@capacitor/core';
import { AppState } from './app-state';

@Injectable({ providedIn: 'root' })
export class StatusBar {
  private visible = false;

  constructor() {
    // Before Android 11, leaving the app brings the bar back.
    inject(AppState).returned.subscribe(() => this.setVisible(this.visible));
  }

  setVisible(visible: boolean): void {
    this.visible = visible;
    const bar = SystemBarType.StatusBar;
    (visible ? SystemBars.show({ bar }) : SystemBars.hide({ bar })).catch(() => undefined);
  }
}
