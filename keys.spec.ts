import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { parseKeys, withKeys } from './scripts/keys';

const PAGE = readFileSync('src/index.html', 'utf8');
const APP_ID = 'ca-app-pub-0000000000000000~0000000000';

it('the example file holds no key, and leaves the page no host to reach', () => {
  const keys = parseKeys(readFileSync('keys.example.env', 'utf8'));
  expect(keys).toEqual({ android: {}, ios: {} });
  expect(withKeys(PAGE, keys)).not.toContain('https:');
});

it("one setting gives Google's test ids, and can leave iOS without ads", () => {
  expect(parseKeys('ADMOB_TEST_IDS=both').ios.bannerId).toMatch(/^ca-app-pub-3940256099942544\//);
  expect(parseKeys('ADMOB_TEST_IDS=android')).toMatchObject({
    android: { adAppId: expect.stringMatching(/^ca-app-pub-3940256099942544~/) },
    ios: { adAppId: undefined, bannerId: undefined },
  });
});

it("a DSN opens the content security policy to that host's connections alone", () => {
  const page = withKeys(PAGE, parseKeys('SENTRY_DSN="https://abc@o1.ingest.example.org/42" # ours\r\n'));
  expect(page).toMatch(/default-src 'self'; connect-src 'self' https:\/\/o1\.ingest\.example\.org[ ;]/);
});

it.each([
  ['SENTRY_DNS=https://a@b/1', 'SENTRY_DNS is not a key'],
  ['SENTRY_DSN=https://a:secret@b/1', 'SENTRY_DSN must be a DSN'],
  ['REVENUECAT_IOS_KEY=sk_secret', 'REVENUECAT_IOS_KEY must be a public SDK key'],
  [`ADMOB_IOS_BANNER_ID=${APP_ID}`, 'ADMOB_IOS_BANNER_ID must be an AdMob ad unit id'],
  [`ADMOB_ANDROID_APP_ID=${APP_ID}`, 'Give both ADMOB_ANDROID_APP_ID and ADMOB_ANDROID_BANNER_ID'],
  ['ADMOB_TEST_IDS=true', 'must be both, android or ios'],
])('%s stops the build', (text, message) => {
  expect(() => parseKeys(text)).toThrow(message);
});

it('the lockfile names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toContain('"resolved"');
});
