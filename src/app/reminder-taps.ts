import type { Injector } from '@angular/core';
import { Router } from '@angular/router';
import { GrownUpAccess } from '../helpers/gate/grown-up-access';
import { Reminders } from '../helpers/reminders/reminders';

/** A tap on a reminder opens child mode, wherever the app was left. An unsaved edit is kept, as at the gate. */
export function followReminderTaps(injector: Injector): void {
  const access = injector.get(GrownUpAccess);
  injector.get(Reminders).tapped.subscribe(() => {
    if (access.state() === 'closed') return;
    access.close();
    void injector.get(Router).navigateByUrl('/', { replaceUrl: true });
  });
}
