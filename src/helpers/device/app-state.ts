import { DestroyRef, inject, Injectable } from '@angular/core';
import { App, type RestoredListenerEvent } from '@capacitor/app';
import { Capacitor } from '@capacitor/core';
import { filter, type Observable, Subject } from 'rxjs';
import { noteError } from '../errors';

/** What the system does to the app: sending it to the background and back, and Android's back button. */
@Injectable({ providedIn: 'root' })
export class AppState {
  private readonly active = new Subject<boolean>();
  private backActions: (() => void)[] = [];

  readonly left: Observable<unknown> = this.active.pipe(filter((active) => !active));
  readonly returned: Observable<unknown> = this.active.pipe(filter((active) => active));

  constructor() {
    // Each platform fires the other's event for a mere system dialog or Control Centre too.
    if (Capacitor.getPlatform() === 'ios') {
      void App.addListener('pause', () => this.active.next(false));
      void App.addListener('resume', () => this.active.next(true));
    } else {
      void App.addListener('appStateChange', ({ isActive }) => this.active.next(isActive));
    }
    void App.addListener('backButton', () => {
      const action = this.backActions.at(-1);
      if (action) action();
      else void App.minimizeApp();
    });
  }

  /** Hears the result of a plugin call that Android closed the app behind. It is held until someone listens. */
  onRestoredResult(listener: (result: RestoredListenerEvent) => void): void {
    void App.addListener('appRestoredResult', listener);
  }

  /** Takes the back button until the returned function is called. The latest taker wins. */
  takeBackButton(action: () => void): () => void {
    this.backActions.push(action);
    return () => (this.backActions = this.backActions.filter((each) => each !== action));
  }
}

/** Takes the back button for as long as the calling component lives. */
export function onBackButton(action: () => void): void {
  inject(DestroyRef).onDestroy(inject(AppState).takeBackButton(action));
}

/** What a phone's settings give this app. The plugin's web half would be one more file before the first screen. */
export async function languageOfApp(): Promise<string> {
  const answer = Capacitor.isNativePlatform() ? await App.getAppLanguage().catch(noteError) : null;
  return answer?.value ?? navigator.language;
}
