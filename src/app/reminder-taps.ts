import type { Injector } from '@angular/core';
import { Router } from '@angular/router';
import { GrownUpAccess } from '../helpers/gate/grown-up-access';
import { Calls } from '../helpers/reminders/calls';
import { Reminders } from '../helpers/reminders/reminders';

/**
 * A tap on a reminder opens child mode at its first screen, since it may be for another child than the one whose
 * screen was left. A child who is busy stays where they are, and an unsaved edit is kept, as at the gate.
 */
export function followReminderTaps(injector: Injector): void {
  const access = injector.get(GrownUpAccess);
  injector.get(Reminders).tapped.subscribe(() => {
    if (access.state() === 'closed' && injector.get(Calls).isBusy()) return;
    access.close();
    void injector.get(Router).navigateByUrl('/', { replaceUrl: true });
  });
}
