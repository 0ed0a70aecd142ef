const IOS_LIMIT = 64;

const failure = (message: string, code?: string) => Object.assign(new Error(message), { code });

/**
 * The native half of the notifications plugin, after its Kotlin and Swift. What the system would do without a
 * word, and no app should let it, is noted in `blunders`.
 */
export class LocalNotifications {
  /** The permission. Android gives `prompt-with-rationale` after one refusal, and `denied` after two. */
  display = 'prompt';
  /** Whether the grown-up allows notifications when the system asks. */
  allows = true;
  /** Android's switch for the whole app, in place of the permission before version 13. */
  enabled = true;
  exactAlarms = false;
  androidVersion = 14;
  prompts = 0;
  blunders: string[] = [];
  channels = new Map([['default', { id: 'default', importance: 3 }]]);
  /** By id: what the system will fire, what it shows, and Android's own record, which outlives both. */
  alarms = new Map();
  shown = new Map();
  records = new Map();
  now = async () => (this.phone.page ? this.phone.page.evaluate(() => Date.now()) : Date.now());

  constructor(private readonly phone) {}

  /** What will fire, soonest first. */
  coming = () => [...this.alarms.values()].sort((a, b) => a.at - b.at);

  /** Shows those whose time has come. */
  fire = (now: number) => {
    for (const alarm of this.coming().filter(({ at }) => at <= now)) {
      this.alarms.delete(alarm.id);
      this.shown.set(alarm.id, alarm);
    }
  };

  /** Stopping an Android app drops its alarms, and leaves the plugin's records. */
  forceStop = () => this.#isAndroid && this.alarms.clear();

  /** A tap on the latest that is shown. The event is kept until the page listens. */
  tap = async () => {
    const notification = [...this.shown.values()].at(-1);
    this.shown.delete(notification.id);
    this.records.delete(notification.id);
    await this.phone.listensFor('localNotificationActionPerformed');
    await this.phone.emit('localNotificationActionPerformed', { actionId: 'tap', notification });
  };

  async checkPermissions() {
    if (this.#isAndroid && this.androidVersion < 13) return { display: this.enabled ? 'granted' : 'denied' };
    return { display: this.display };
  }

  async requestPermissions() {
    if ((await this.checkPermissions()).display.startsWith('prompt')) {
      this.prompts++;
      const refusal = this.#isAndroid && this.display === 'prompt' ? 'prompt-with-rationale' : 'denied';
      this.display = this.allows ? 'granted' : refusal;
      return { display: this.allows ? 'granted' : 'denied' };
    }
    return this.checkPermissions();
  }

  async checkExactNotificationSetting() {
    if (!this.#isAndroid) throw failure('not implemented', 'UNIMPLEMENTED');
    return { exact_alarm: this.exactAlarms || this.androidVersion < 12 ? 'granted' : 'denied' };
  }

  async createChannel({ id, name, importance = 3 }) {
    this.#needChannels();
    if (!id || !name) throw failure('Channel missing identifier or name');
    // Only the person can change a channel's importance.
    this.channels.set(id, { id, name, importance: this.channels.get(id)?.importance ?? importance });
  }

  async listChannels() {
    this.#needChannels();
    return { channels: [...this.channels.values()] };
  }

  async schedule({ notifications }) {
    if ((await this.checkPermissions()).display !== 'granted') {
      this.blunders.push('scheduling asked for permission');
      await this.requestPermissions();
    }
    if ((await this.checkPermissions()).display !== 'granted')
      throw failure('Notifications are not enabled on this device.', 'OS-PLUG-LNOT-0005');
    const now = await this.now();
    for (const notification of notifications) {
      const { id, title, body, schedule } = notification;
      if (id !== (id | 0)) throw failure('The identifier should be a Java int');
      if (typeof title !== 'string' || typeof body !== 'string')
        throw failure('Unable to build the content.');
      const alarm = { ...notification, at: new Date(schedule.at).getTime() };
      if (Number.isNaN(alarm.at)) throw failure('Invalid date format');
      this.blunders.push(...(await this.#blundersIn(alarm, now)));
      if (this.#isAndroid) {
        this.shown.delete(id);
        this.records.set(id, alarm);
      }
      this.alarms.set(id, alarm);
      if (this.coming().filter(({ at }) => !this.#isAndroid || at > now).length > IOS_LIMIT)
        this.blunders.push('more than 64 are pending');
    }
    return { notifications: notifications.map(({ id }) => ({ id })) };
  }

  async getPending() {
    const listed = [...(this.#isAndroid ? this.records : this.alarms).values()];
    return { notifications: listed.map(({ id, title, body }) => ({ id, title, body })) };
  }

  async cancel({ notifications }) {
    if (!notifications?.length) throw failure('Must provide a notifications array.', 'OS-PLUG-LNOT-0001');
    const now = await this.now();
    for (const { id } of notifications) {
      this.alarms.delete(id);
      if (this.records.get(id)?.at > now) this.records.delete(id);
    }
  }

  async getDeliveredNotifications() {
    return { notifications: [...this.shown.values()].map(({ id, title, body }) => ({ id, title, body })) };
  }

  async removeDeliveredNotificationsById({ ids }) {
    if (!ids) throw failure('Must provide an ids array.', 'OS-PLUG-LNOT-0012');
    const now = await this.now();
    for (const id of ids) {
      this.shown.delete(id);
      if (this.records.get(id)?.at <= now) this.records.delete(id);
    }
  }

  get #isAndroid() {
    return this.phone.platform === 'android';
  }

  #needChannels() {
    if (!this.#isAndroid) throw failure('not implemented', 'UNIMPLEMENTED');
    if (this.androidVersion < 8) throw failure('not available', 'UNAVAILABLE');
  }

  async #blundersIn({ at, schedule, sound, channelId = 'default', isExactNotification = true }, now) {
    const mayBeExact =
      this.#isAndroid && (await this.checkExactNotificationSetting()).exact_alarm === 'granted';
    const found = this.#isAndroid
      ? {
          'opened "Alarms & reminders"': isExactNotification && !mayBeExact,
          'does not wake the device': !schedule.allowWhileIdle,
          'its channel does not exist': this.androidVersion >= 8 && !this.channels.has(channelId),
        }
      : { 'is silent': !sound };
    return Object.entries({ ...found, 'fired at once': at <= now }).flatMap(([what, did]) =>
      did ? what : [],
    );
  }
}
