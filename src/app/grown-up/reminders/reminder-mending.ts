import type { ReminderProblem } from '../../../helpers/reminders/reminders';
import { t } from '../../../models/words';

/** What is wrong and how to mend it, and the words of the button that tries to, if one can. */
export function mendingOf(problem: ReminderProblem): {
  readonly how: string;
  readonly action: string | null;
} {
  switch (problem) {
    case 'unasked':
      return {
        how: t('This device has not allowed the app to send notifications.'),
        action: t('Allow notifications'),
      };
    case 'refused':
      return {
        how: t(
          "Notifications are off for this app. Open the device's Settings, find Children Routine, and allow them.",
        ),
        action: null,
      };
    case 'failed':
      return { how: t('The device did not take them.'), action: t('Try again') };
  }
}
