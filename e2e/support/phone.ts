import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { PhoneSqlite, SQLITE_METHODS } from '../../src/helpers/database/phone-sqlite.fixture';
import { Filesystem } from '../../src/helpers/device/phone-filesystem.fixture';
import { LocalNotifications } from '../../src/helpers/device/phone-notifications.fixture';
import { Share } from '../../src/helpers/device/phone-share.fixture';

/**
 * Each file in `plugins/` exports one class for the native half of a plugin, named as the plugin is
 * registered. Its methods are the plugin's, and its constructor gets the phone. Those that unit tests also use sit beside their helpers.
 */
const STAND_INS = [
  Filesystem,
  LocalNotifications,
  Share,
  ...(await Promise.all(
    readdirSync(`${import.meta.dirname}/plugins`).map(
      async (file) => (await import(`./plugins/${file}`)).default,
    ),
  )),
];

const METHODS = {
  CapacitorSQLite: SQLITE_METHODS,
  KeepAwake: ['keepAwake', 'allowSleep'],
  SystemBars: ['show', 'hide'],
  App: ['minimizeApp', 'getAppLanguage'],
  ...Object.fromEntries(
    STAND_INS.map(({ name, prototype }) => [
      name,
      Object.getOwnPropertyNames(prototype).filter((method) => method !== 'constructor'),
    ]),
  ),
};

/**
 * Stands in for Capacitor's native bridge, so that the production build takes its phone paths.
 * It follows the plugins' typings and source, and proves nothing about a real device.
 */
export class Phone {
  readonly sqlite: PhoneSqlite;
  readonly plugins = Object.fromEntries(STAND_INS.map((StandIn) => [StandIn.name, new StandIn(this)]));
  readonly calls = [];
  /** Replaces a plugin's answer to every call. */
  readonly faults: Record<string, () => Promise<never>> = {};

  /** What the phone's settings give the app, if not the device's language. */
  appLanguage: string | undefined;
  /** Holds up the database until it settles. */
  beforeSql = Promise.resolve();

  private constructor(
    readonly page: Page,
    readonly platform: 'android' | 'ios',
    file?: Buffer,
  ) {
    this.sqlite = new PhoneSqlite(file, platform);
  }

  static async around(page: Page, file?: Buffer, platform: 'android' | 'ios' = 'android') {
    const phone = new Phone(page, platform, file);
    // A rejection crosses the real bridge as its message, code and data.
    await page.exposeFunction('callPhone', (plugin, method, options) =>
      phone.answer(plugin, method, options).then(
        (result) => ({ result }),
        ({ message, code, data }) => ({ error: { message, code, data } }),
      ),
    );
    await page.addInitScript(
      ({ plugins, platform }) => {
        if (platform === 'android') window.androidBridge = {};
        else window.webkit = { messageHandlers: { bridge: {} } };
        const listeners = (window.phoneListeners = new Map());
        let lastId = 0;
        window.Capacitor = {
          ...window.Capacitor,
          PluginHeaders: Object.entries(plugins).map(([name, methods]) => ({
            name,
            methods: [
              { name: 'addListener' },
              { name: 'removeListener' },
              ...methods.map((method) => ({ name: method, rtype: 'promise' })),
            ],
          })),
          async nativePromise(plugin, method, options) {
            const { result, error } = await window.callPhone(
              plugin,
              method,
              JSON.parse(JSON.stringify(options ?? {})),
            );
            if (error) throw Object.assign(new Error(error.message), error);
            return result;
          },
          nativeCallback(_plugin, method, { eventName, callbackId }, listener) {
            if (method === 'removeListener') return void listeners.delete(callbackId);
            listeners.set(`${++lastId}`, { eventName, listener });
            return `${lastId}`;
          },
        };
      },
      { plugins: METHODS, platform },
    );
    return phone;
  }

  emit(name: string, data = {}) {
    return this.page.evaluate(
      ({ name, data }) =>
        window.phoneListeners.forEach(({ eventName, listener }) => eventName === name && listener(data)),
      { name, data },
    );
  }

  /** Sends the app to the background, or brings it back, with this platform's events. */
  async setActive(isActive: boolean) {
    await this.emit('appStateChange', { isActive });
    await this.emit(isActive ? 'resume' : 'pause');
  }

  /** Settles once the page listens for the event, as one that Capacitor retains would be delivered. */
  listensFor(eventName: string) {
    return this.page.waitForFunction(
      (name) => [...window.phoneListeners.values()].some(({ eventName }) => eventName === name),
      eventName,
    );
  }

  lastCallTo(plugin: string) {
    return this.calls.findLast((call) => call.plugin === plugin)?.method;
  }

  get spoken() {
    return this.calls.filter(({ method }) => method === 'speak').map(({ options }) => options.text);
  }

  private async answer(plugin, method, options) {
    this.calls.push({ plugin, method, options });
    if (this.faults[plugin]) return this.faults[plugin]();
    if (plugin === 'CapacitorSQLite') return this.beforeSql.then(() => this.sqlite.call(method, options));
    if (method === 'getAppLanguage')
      return {
        value: this.appLanguage ?? (await this.page.evaluate(() => navigator.language)).split('-')[0],
      };
    return this.plugins[plugin]?.[method](options);
  }
}
