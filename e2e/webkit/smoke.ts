import { writeFile } from 'node:fs/promises';
import { expect, test as base } from '@playwright/test';
import { wordsFor } from '../support/languages';
import { serve } from '../support/server';
import { WebKit } from './webkit';

const test = base.extend<{ webkit: WebKit }>({
  webkit: async ({ browserName: _ }, use, info) => {
    // WebDriver cannot set the clock, so the browser runs where it is now seven in the morning.
    const hoursWest = ((new Date().getUTCHours() - 7 + 36) % 24) - 12;
    const [server, webkit] = await Promise.all([
      serve('www'),
      WebKit.start(`Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`),
    ]);
    await webkit.send('/url', { url: server.origin });
    await use(webkit);
    const body = Buffer.from(await webkit.send('/screenshot', undefined, 'GET').catch(() => ''), 'base64');
    await webkit.stop();
    server.close();
    await writeFile(info.outputPath('last-screen.png'), body);
  },
});

/** WebDriver has no console, so the page keeps its own list. A caught error is a warning. */
function watchForFaults() {
  window.faults = [];
  console.warn = console.error = (error) => window.faults.push(String(error));
  addEventListener('error', ({ message }) => window.faults.push(message));
  addEventListener('unhandledrejection', ({ reason }) => window.faults.push(String(reason)));
}

async function answerGate(webkit: WebKit) {
  await webkit.expectHeading('Grown-ups only');
  // The browser's language is "C", for which English only stands in.
  const [, a, b] = /(\d+) × (\d+)\?/.exec(await webkit.run(() => document.body.innerText));
  await webkit.tap(`${a * b}`);
}

test('in WebKit, a family sets up, finishes a routine, reloads and opens each grown-up screen', async ({
  webkit,
}) => {
  await webkit.expectHeading('Welcome');
  await webkit.run(watchForFaults);
  await webkit.tap('Set up');
  await answerGate(webkit);
  await webkit.type('Zoë');
  await webkit.tap('Save', 'Add starter routines');
  await webkit.find('button', 'Today');
  await webkit.tap('Back to child mode', 'Start');
  // Next or Done, until the routine ends.
  await expect(async () => {
    await webkit.clickIfShown('app-player-page button.big');
    expect(await webkit.run(() => document.body.innerText)).toContain('All done!');
  }).toPass({ intervals: [200], timeout: 90_000 });
  await webkit.tap('Back home', 'Garden', 'Back', 'Calm Corner', "I'm ready");
  const stars = async () =>
    webkit.send(`${await webkit.find('[aria-label$=" stars"]')}/attribute/aria-label`, undefined, 'GET');
  const earned = await stars();
  expect(parseInt(earned)).toBeGreaterThan(0);
  expect(await webkit.run(() => window.faults)).toEqual([]);

  await webkit.send('/refresh', {});
  await webkit.run(watchForFaults);
  expect(await stars()).toBe(earned);

  // The keyboard opens the lock without the hold.
  await webkit.send(`${await webkit.find('button', 'Grown-ups')}/value`, { text: '\uE007' });
  await answerGate(webkit);
  for (const [tap, heading] of [
    ['Zoë', 'Edit child'],
    ['Back', 'Grown-ups'],
    ['Today', 'Today'],
    ['Back', 'Grown-ups'],
    ['Routines', 'Routines'],
    ['Morning', 'Morning'],
    ['Add task', 'New task'],
    ['Back', 'Morning'],
    ['Back', 'Routines'],
    ['Back', 'Grown-ups'],
    ['Rewards', 'Rewards'],
    ['Add reward', 'New reward'],
    ['Back', 'Rewards'],
    ['Back', 'Grown-ups'],
    ['Insights', 'Insights'],
    ['Back', 'Grown-ups'],
    ['Days off', 'Days off'],
    ['Back', 'Grown-ups'],
    ['Settings', 'Settings'],
    ['Default times', 'Default times'],
    ['Back', 'Settings'],
    ['Restore from backup', 'Restore'],
    ['Back', 'Settings'],
  ]) {
    await webkit.tap(tap);
    await webkit.expectHeading(heading);
  }

  const say = wordsFor('ar');
  await webkit.run(() =>
    Object.assign(document.querySelector('select'), { value: 'ar' }).dispatchEvent(new Event('change')),
  );
  await webkit.expectHeading(say('Settings'));
  await webkit.tap(say('Back'), say('Insights'), say('Back'), say('Back to child mode'), say('Garden'));
  expect(await webkit.run(() => getComputedStyle(document.body).direction)).toBe('rtl');
  expect(await webkit.run(() => window.faults)).toEqual([]);
});
