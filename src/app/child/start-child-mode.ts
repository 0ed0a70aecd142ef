import { ApplicationRef, createComponent, ElementRef, type Injector } from '@angular/core';
import { keepFocus } from './keep-focus';
import { ReadyPictures } from './ready-pictures';
import { TimerNotice } from './timer-notice';

/** Starts what serves every child screen, once the first has been drawn. `injector` is the root component's. */
export function startChildMode(injector: Injector): void {
  addTimerNotice(injector);
  keepFocus(injector);
  injector.get(ReadyPictures);
}

/** It belongs at the top of the app's own template, where its code would hold up the first screen. */
function addTimerNotice(injector: Injector): void {
  const app = injector.get(ApplicationRef);
  const notice = createComponent(TimerNotice, { environmentInjector: app.injector });
  injector
    .get<ElementRef<Element>>(ElementRef)
    .nativeElement.prepend(notice.location.nativeElement as Element);
  app.attachView(notice.hostView);
}
