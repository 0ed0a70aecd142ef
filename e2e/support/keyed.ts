import { readFileSync } from 'node:fs';
import { parseKeys, withKeys } from '../../scripts/keys';
import { type ChildPlan, familyFile } from '../../src/helpers/family/family-file.fixture';
import type { App } from './app';
import { Phone } from './phone';

export const STORE_KEYS = `
ADMOB_TEST_IDS=both
REVENUECAT_ANDROID_KEY=goog_made_up
REVENUECAT_IOS_KEY=appl_made_up
`;

/** A keyed build differs from `www/` only in its page, so the build's own step makes it here. */
export function keyedPage(keys: string) {
  return withKeys(readFileSync('www/index.html', 'utf8'), parseKeys(keys));
}

export async function useKeys(app: App, keys: string) {
  const body = keyedPage(keys);
  await app.page.route(`${app.origin}/`, (route) => route.fulfill({ contentType: 'text/html', body }));
}

export async function keyedPhone(
  app: App,
  { platform = 'android', keys = STORE_KEYS, family = [{ name: 'Kit' }] as ChildPlan[] } = {},
) {
  await useKeys(app, keys);
  const phone = await Phone.around(app.page, familyFile(...family), platform);
  await app.open();
  const callsTo = (plugin: string) => phone.calls.filter((call) => call.plugin === plugin);
  return { phone, ads: phone.plugins.AdMob, store: phone.plugins.Purchases, callsTo };
}

/** Holds a stand-in's method up until `release` is called. */
export function holdUp(plugin, method: string) {
  let release;
  const reached = new Promise((resolve) => {
    plugin.before[method] = () => {
      delete plugin.before[method];
      return new Promise((go) => resolve((release = go)));
    };
  });
  return { reached, release: () => release() };
}
