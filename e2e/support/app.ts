import { expect, type Page, test as base } from '@playwright/test';
import { PhoneSqlite } from '../../src/helpers/database/phone-sqlite.fixture';
import { type ChildPlan, familyFile, TODAY } from '../../src/helpers/family/family-file.fixture';
import { browserSpeech } from './browser-speech';
import { gateAnswer } from './gate';
import { voice } from './plugins/text-to-speech';
import { serve } from './server';
import { storedFile } from './web-store';

export { expect };

/** New York wall-clock time in winter, on Monday unless a date is given. */
export const at = (time: string, day = TODAY) => new Date(`${day}T${time}-05:00`);

export const THREE_TASKS = [
  { title: 'Get dressed', picture: 'shirt', stars: 2 },
  { title: 'Eat breakfast', picture: 'breakfast' },
  { title: 'Put on shoes', picture: 'shoes' },
] as const;

const SHOWN_PAGES = 'ion-router-outlet > .ion-page:not(.ion-page-hidden)';

const isAtRest = (pages) =>
  !document.querySelector('.asleep') && document.querySelectorAll(pages).length <= 1;

/** Keeps the page's unfinished IndexedDB transactions in `storing`. */
function watchStoring() {
  const { transaction } = IDBDatabase.prototype;
  window.storing = new Set();
  IDBDatabase.prototype.transaction = function (...values) {
    const begun = transaction.apply(this, values);
    const ended = new Promise((resolve) =>
      ['complete', 'abort'].forEach((end) => begun.addEventListener(end, () => resolve(null))),
    );
    window.storing.add(ended);
    void ended.then(() => window.storing.delete(ended));
    return begun;
  };
}

/** Drives the production build as a family would. */
export class App {
  constructor(
    public page: Page,
    readonly origin: string,
  ) {}

  async open(family: ChildPlan[] | Buffer = [], time = at('07:30')) {
    await this.page.clock.install({ time });
    if (family.length > 0) await this.replaceData(family);
    await this.launch();
  }

  async replaceData(family: ChildPlan[] | Buffer) {
    await this.page.goto(`${this.origin}/fonts/LICENSE.txt`);
    await storedFile(this.page, Array.isArray(family) ? familyFile(...family) : family);
  }

  /** Like opening the app from its icon. */
  async launch() {
    await this.page.goto(this.origin);
    await expect(this.page.getByRole('main')).toBeVisible();
  }

  /** Opens on the first task of a single child's routine. */
  async play(tasks, plan: Partial<ChildPlan> = {}) {
    await this.open([{ name: 'Kit', tasks, ...plan }]);
    await this.tap('Start');
    await this.expectHeading(tasks[0].title);
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    // On iOS, Ionic shows a clone for a moment while it scrolls a field into view.
    return this.page
      .getByRole('textbox', { name, exact: true })
      .and(this.page.locator(':not(.cloned-input)'));
  }

  text(words: string | RegExp) {
    return this.page.getByText(words).filter({ visible: true });
  }

  /** Taps each in turn, waiting as a person would until it takes taps and no page is sliding. */
  async tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      const button = this.button(name);
      // Playwright's own wait would sit through the sleep in real time.
      await expect(async () => {
        await this.saved();
        await this.wake();
        expect(await this.page.evaluate(isAtRest, SHOWN_PAGES)).toBe(true);
        expect(
          (await button.isVisible()) && (await button.isEnabled({ timeout: 100 })),
          `${name} takes taps`,
        ).toBe(true);
      }).toPass({ intervals: [10], timeout: 15_000 });
      await button.tap();
    }
    await this.settle();
  }

  /** Waits until the browser has stored what it was given. */
  saved() {
    return this.page.evaluate(() => Promise.all(window.storing ?? []));
  }

  /** Skips the wait for sleeping controls. */
  async wake() {
    if ((await this.page.locator('.asleep').count()) > 0) await this.page.clock.fastForward(700);
  }

  /** Stops the page's clock with the controls awake, so that time moves only when the test moves it. */
  async stopClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5000);
    await this.page.clock.runFor(50);
    await expect(this.page.locator('.asleep')).toHaveCount(0);
  }

  async settle() {
    await expect(this.page.locator(SHOWN_PAGES).nth(1)).toHaveCount(0);
  }

  async expectHeading(name: string | RegExp) {
    await this.settle();
    await expect(this.page.getByRole('heading', { level: 1, name, exact: true })).toBeVisible();
    await this.settle();
  }

  async expectStars(words: string) {
    await expect(this.page.getByRole('status', { name: /^\d+ stars?$/ })).toHaveAccessibleName(words);
  }

  async holdLock() {
    await this.button('Grown-ups').hover();
    await this.page.mouse.down();
    await this.page.clock.fastForward(2000);
    await this.expectHeading('Grown-ups only');
    await this.page.mouse.up();
  }

  async answerGate(right = true) {
    const question = await this.text(/^What is /).textContent();
    const answer = await gateAnswer(this.page, right);
    await this.wake();
    await answer.tap();
    await expect(this.text(question)).toBeHidden();
  }

  /** The typed question that comes before paying or sending data away. */
  async passCheck() {
    await expect(this.field('Answer')).toBeFocused();
    await this.answerGate();
    await expect(this.page.getByRole('dialog', { name: 'Grown-ups only' })).toHaveCount(0);
  }

  async enterGrownUpMode() {
    await this.holdLock();
    await this.answerGate();
    await this.expectHeading('Grown-ups');
    await this.wake();
  }

  /** From Grown-up Home. With several children, name whose. */
  async openRoutine(name: string, child?: string) {
    await this.tap('Routines');
    await this.expectHeading('Routines');
    await this.page
      .getByRole('region', { name: child })
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .tap();
    await this.expectHeading(name);
  }

  /** From any grown-up page. */
  async backToGrownUpHome() {
    const isHome = () => this.page.url().endsWith('#/grown-up');
    // A page that has just saved or deleted something may be leaving by itself.
    await expect(async () => {
      await this.saved();
      await this.wake();
      expect(await this.page.evaluate(isAtRest, SHOWN_PAGES)).toBe(true);
      if (!isHome()) await this.button('Back').tap({ timeout: 3000 });
      expect(isHome(), 'Grown-up Home is reached').toBe(true);
    }).toPass({ intervals: [10], timeout: 45_000 });
    await this.expectHeading('Grown-ups');
  }

  async backToChildMode() {
    await this.backToGrownUpHome();
    await this.tap('Back to child mode');
  }

  /** Stops the toast from going by itself. */
  async keepToast() {
    // Its time starts once it has slid in, by when the one before it is on its way out.
    await expect
      .poll(() =>
        this.page
          .locator('ion-toast')
          .evaluateAll((toasts: (HTMLElement & { durationTimeout?: number })[]) =>
            toasts.map(
              ({ durationTimeout }) => (clearTimeout(durationTimeout), durationTimeout !== undefined),
            ),
          ),
      )
      .toEqual([true]);
    await this.page.locator('ion-toast').evaluate((toast) => (toast.dataset.kept = ''));
  }

  async dismissToast() {
    await this.page.locator('ion-toast').evaluate((toast: HTMLIonToastElement) => toast.dismiss());
  }

  /** Goes to the background, and comes back at the given time. */
  async leaveUntil(time: Date) {
    const setHidden = (hidden) => {
      Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    await this.page.evaluate(setHidden, true);
    await this.page.clock.setSystemTime(time);
    await this.page.evaluate(setHidden, false);
  }

  /** Makes the browser refuse to store anything, as it does when the disk is full. */
  async setDiskFull(full: boolean) {
    await this.page.evaluate((full) => {
      const put = (window.realPut ??= IDBObjectStore.prototype.put);
      IDBObjectStore.prototype.put = function (...values) {
        if (full && values[0] instanceof Uint8Array) throw new DOMException('', 'QuotaExceededError');
        return put.apply(this, values);
      };
    }, full);
  }

  async rows(statement: string) {
    return new PhoneSqlite(await storedFile(this.page)).rows(statement);
  }
}

/** Every test fails on a console error, an uncaught error or a request that leaves the app's origin. */
export const test = base.extend<{ app: App }, { origin: string }>({
  origin: [
    async ({ browserName: _ }, use) => {
      const server = await serve('www');
      await use(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ context, page, origin, reducedMotion }, use) => {
    await context.addInitScript(watchStoring);
    // Ionic's own animations do not follow the preference.
    if (reducedMotion === 'reduce')
      await context.addInitScript(() => (window.Ionic = { config: { animated: false } }));
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('console', (message) => {
      // The bare page that data is planted from has no icon of its own.
      if (message.type() === 'error' && !message.location().url.endsWith('favicon.ico'))
        faults.push(message.text());
    });
    context.on('request', (request) => {
      if (![`${origin}/`, `blob:${origin}/`, 'data:'].some((start) => request.url().startsWith(start)))
        faults.push(request.url());
    });
    await browserSpeech(page, voice('english', 'en-GB'));
    await use(new App(page, origin));
    expect(faults).toEqual([]);
  },
});
