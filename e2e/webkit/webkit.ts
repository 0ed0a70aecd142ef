import { type ChildProcess, spawn } from 'node:child_process';
import { expect } from '@playwright/test';
import { serve } from '../support/server';

const CONTROLS = 'button, ion-button, ion-back-button, ion-item[button]';

const pathOf = (element: object) => `/element/${Object.values(element)[0]}`;

/** Runs in the page. The first match that is shown and takes taps, whose name starts with `name`. */
function findShown(selector: string, name: string) {
  const sliding = document.querySelectorAll('ion-router-outlet > .ion-page:not(.ion-page-hidden)').length > 1;
  if (sliding || document.querySelector('.asleep')) return null;
  const found = [...document.querySelectorAll(selector)].find((element) => {
    const label =
      element.getAttribute('aria-label') ?? element.shadowRoot?.querySelector('[aria-label]')?.ariaLabel;
    const words = (element.matches('ion-item') ? null : label) ?? element.textContent;
    return element.getClientRects().length > 0 && words.trim().startsWith(name);
  });
  found?.scrollIntoView({ block: 'center' });
  return found ?? null;
}

/** WebKitGTK, driven by plain WebDriver with a real clock and real clicks. It needs a display. */
export class WebKit {
  private constructor(
    private readonly driver: ChildProcess,
    private url: string,
  ) {}

  static async start(timeZone: string) {
    const spare = await serve('public');
    spare.close();
    const driver = spawn('WebKitWebDriver', [`--port=${new URL(spare.origin).port}`, '--host=127.0.0.1'], {
      env: { ...process.env, TZ: timeZone, LC_ALL: 'C.UTF-8' },
      stdio: 'ignore',
    });
    const webkit = new WebKit(driver, spare.origin);
    try {
      await expect(() => fetch(`${spare.origin}/status`)).toPass({ timeout: 15_000 });
      const { sessionId } = await webkit.send('/session', { capabilities: {} });
      webkit.url += `/session/${sessionId}`;
      return webkit;
    } catch (error) {
      driver.kill();
      throw error;
    }
  }

  async stop() {
    await Promise.allSettled([this.send('', undefined, 'DELETE')]);
    this.driver.kill();
  }

  async send(path: string, body?: object, method = 'POST') {
    const response = await fetch(this.url + path, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  run(script: (...args) => unknown, ...args) {
    return this.send('/execute/sync', { script: `return (${script}).apply(null, arguments);`, args });
  }

  /** Waits for it, and gives its WebDriver path. */
  async find(selector: string, name = '') {
    let found;
    await expect
      .poll(async () => (found = await this.run(findShown, selector, name)), `${selector}: ${name}`)
      .not.toBeNull();
    return pathOf(found);
  }

  async clickIfShown(selector: string, name = '') {
    if (!(await this.run(findShown, selector, name))) return false;
    // A new screen is in the page a moment before its controls are marked as sleeping.
    await this.run(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    const found = await this.run(findShown, selector, name);
    if (found) await this.send(`${pathOf(found)}/click`, {});
    return found !== null;
  }

  /** The driver refuses to click a control that has just been covered or replaced, so it looks again. */
  async tap(...names: string[]) {
    for (const name of names) {
      await expect(async () => expect(await this.clickIfShown(CONTROLS, name), name).toBe(true)).toPass({
        intervals: [100],
        timeout: 20_000,
      });
    }
  }

  async type(text: string) {
    await this.send(`${await this.find('input[type=text]')}/value`, { text });
  }

  async expectHeading(name: string) {
    await this.find('h1, [role=heading][aria-level="1"]', name);
  }
}
