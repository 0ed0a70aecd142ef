import type { Page } from '@playwright/test';
import { PhoneSqlite, SQLITE_METHODS } from '../../src/helpers/database/phone-sqlite.fixture';

const PLUGINS = {
  CapacitorSQLite: SQLITE_METHODS,
  TextToSpeech: ['getSupportedVoices', 'speak', 'stop'],
  KeepAwake: ['keepAwake', 'allowSleep'],
  SystemBars: ['show', 'hide'],
  App: ['minimizeApp'],
};

const VOICES = [
  { voiceURI: 'network', lang: 'en-GB', localService: false, default: true },
  { voiceURI: 'on-device', lang: 'en-GB', localService: true, default: false },
];

/**
 * Stands in for Capacitor's native bridge, so that the production build takes its phone paths.
 * It follows the plugins' typings and source, and proves nothing about a real device.
 */
export class Phone {
  readonly sqlite: PhoneSqlite;
  readonly calls = [];
  /** Replaces a plugin's answer to every call. */
  readonly faults: Partial<Record<keyof typeof PLUGINS, () => Promise<never>>> = {};

  /** Holds up the database until it settles. */
  beforeSql = Promise.resolve();

  private constructor(
    private readonly page: Page,
    file?: Buffer,
  ) {
    this.sqlite = new PhoneSqlite(file);
  }

  static async around(page: Page, file?: Buffer, platform: 'android' | 'ios' = 'android') {
    const phone = new Phone(page, file);
    await page.exposeFunction('callPhone', (plugin, method, options) =>
      phone.answer(plugin, method, options),
    );
    await page.addInitScript(
      ({ plugins, platform }) => {
        if (platform === 'android') window.androidBridge = {};
        else window.webkit = { messageHandlers: { bridge: {} } };
        window.phoneListeners = [];
        window.Capacitor = {
          PluginHeaders: Object.entries(plugins).map(([name, methods]) => ({
            name,
            methods: [
              { name: 'addListener' },
              ...methods.map((method) => ({ name: method, rtype: 'promise' })),
            ],
          })),
          nativePromise: (...call) => window.callPhone(...call),
          nativeCallback: (_plugin, _method, { eventName }, listener) =>
            window.phoneListeners.push({ eventName, listener }),
        };
      },
      { plugins: PLUGINS, platform },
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

  lastCallTo(plugin: keyof typeof PLUGINS) {
    return this.calls.findLast((call) => call.plugin === plugin)?.method;
  }

  get spoken() {
    return this.calls.filter(({ method }) => method === 'speak').map(({ options }) => options.text);
  }

  private async answer(plugin, method, options) {
    this.calls.push({ plugin, method, options });
    if (this.faults[plugin]) return this.faults[plugin]();
    if (plugin === 'CapacitorSQLite') return this.beforeSql.then(() => this.sqlite.call(method, options));
    return method === 'getSupportedVoices' ? { voices: VOICES } : {};
  }
}
