import { inject, Injectable } from '@angular/core';
import { Capacitor, type CapacitorException, ExceptionCode } from '@capacitor/core';
import { LocalNotifications } from '@capacitor/local-notifications';
import { uniq } from 'es-toolkit/array';
import { type Instant, MINUTE } from '../../models/day';
import type { Reminder } from '../../models/reminders/reminders';
import { t } from '../../models/words';
import { Clock } from '../clock';

/** `unasked` can be mended by asking, and `refused` only in the device's settings. */
export type Permission = 'granted' | 'unasked' | 'refused';

export interface ReminderPlan {
  readonly coming: readonly Reminder[];
  /** The times of those that may stay although their time has passed. */
  readonly recent: readonly Instant[];
}

const CHANNEL = 'reminders';
/** With a sound, but no banner over a child's screen. */
const IMPORTANCE = 3;
const SWITCHED_OFF = 0;

/** The system's notifications. A reminder's id is its minute since the epoch. */
@Injectable({ providedIn: 'root' })
export class Notifications {
  private readonly clock = inject(Clock);
  private readonly isAndroid = Capacitor.getPlatform() === 'android';

  /** The plugin's web half is only a timeout, which ends with the page. */
  readonly exist = Capacitor.isNativePlatform();

  /** Never asks. */
  async permission(): Promise<Permission> {
    const { display } = await LocalNotifications.checkPermissions();
    if (display !== 'granted') return display === 'denied' ? 'refused' : 'unasked';
    return this.isAndroid && (await this.areSwitchedOff()) ? 'refused' : 'granted';
  }

  /** Shows the system's question, if it still will. */
  async ask(): Promise<void> {
    await LocalNotifications.requestPermissions();
  }

  /** False where Android may hold a reminder back, for want of "Alarms & reminders". */
  async arePunctual(): Promise<boolean> {
    if (!this.isAndroid) return true;
    return (await LocalNotifications.checkExactNotificationSetting()).exact_alarm === 'granted';
  }

  onTap(listener: () => void): void {
    void LocalNotifications.addListener('localNotificationActionPerformed', ({ actionId }) => {
      if (actionId === 'tap') listener();
    });
  }

  /**
   * Makes the pending and shown ones those of the plan. Give it none to come without permission, or the plugin
   * would ask for that. `afresh` sets them all again: Android still lists those whose alarms went when the app
   * was stopped, and iOS counts down to each, whatever is done to the clock.
   */
  async match({ coming, recent }: ReminderPlan, afresh: boolean): Promise<void> {
    const wanted = new Set([...coming.map(({ at }) => at), ...recent].map(idAt));
    const unwanted = (all: readonly { id: number }[]): number[] =>
      all.map(({ id }) => id).filter((id) => !wanted.has(id));
    const pending = (await LocalNotifications.getPending()).notifications;
    const notifications = unwanted(pending).map((id) => ({ id }));
    // First, so that there are never more than iOS keeps. An empty list is refused.
    if (notifications.length > 0) await LocalNotifications.cancel({ notifications });
    // Android keeps its record of one that has fired until it is removed as delivered.
    const shown = (await LocalNotifications.getDeliveredNotifications()).notifications;
    const ids = uniq(unwanted([...pending, ...shown]));
    if (ids.length > 0) await LocalNotifications.removeDeliveredNotificationsById({ ids });
    const isPending = (reminder: Reminder): boolean =>
      pending.some(
        ({ id, title, body }) =>
          id === idAt(reminder.at) && title === reminder.title && body === reminder.body,
      );
    await this.schedule(coming.filter((reminder) => afresh || !isPending(reminder)));
  }

  private async schedule(reminders: readonly Reminder[]): Promise<void> {
    if (reminders.length === 0) return;
    if (this.isAndroid)
      await LocalNotifications.createChannel({
        id: CHANNEL,
        name: t('Reminders'),
        importance: IMPORTANCE,
        vibration: true,
      }).catch(unlessBeforeChannels);
    // Asked for an exact one that it may not set, the plugin opens Android's settings.
    const own = this.isAndroid
      ? { channelId: CHANNEL, isExactNotification: await this.arePunctual() }
      : // iOS is silent without a name, and plays its usual sound for one that it cannot find.
        { sound: 'default' };
    const notifications = reminders
      // One whose time has passed would show at once, and the app may have been suspended since the plan was made.
      .filter(({ at }) => at > this.clock.now())
      .map((reminder) => ({
        ...own,
        id: idAt(reminder.at),
        title: reminder.title,
        body: reminder.body,
        schedule: { at: new Date(reminder.at), allowWhileIdle: true },
      }));
    await LocalNotifications.schedule({ notifications });
  }

  /** Android can switch off this kind of notification alone, and still call the permission granted. */
  private async areSwitchedOff(): Promise<boolean> {
    const listed = await LocalNotifications.listChannels().catch(unlessBeforeChannels);
    return !!listed?.channels.some(({ id, importance }) => id === CHANNEL && importance === SWITCHED_OFF);
  }
}

function idAt(at: Instant): number {
  return Math.floor(at / MINUTE);
}

/** Android 7 has no channels. */
function unlessBeforeChannels(error: unknown): undefined {
  if ((error as CapacitorException).code !== ExceptionCode.Unavailable) throw error;
  return undefined;
}
