import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

type Phone = 'android' | 'ios';

export interface PhoneKeys {
  readonly adAppId?: string;
  readonly bannerId?: string;
  readonly tipsKey?: string;
}

export type BuildKeys = Record<Phone, PhoneKeys> & { readonly sentryDsn?: string };

const AD_APP = [/^ca-app-pub-\d{16}~\d{10}$/, 'an AdMob app id, with a ~ in it'] as const;
const AD_UNIT = [/^ca-app-pub-\d{16}\/\d{10}$/, 'an AdMob ad unit id, with a / in it'] as const;

/** Every key ends up inside the app, so the shapes also keep a secret key from being shipped by mistake. */
const SHAPES: Record<string, readonly [RegExp, string] | undefined> = {
  ADMOB_ANDROID_APP_ID: AD_APP,
  ADMOB_ANDROID_BANNER_ID: AD_UNIT,
  ADMOB_IOS_APP_ID: AD_APP,
  ADMOB_IOS_BANNER_ID: AD_UNIT,
  ADMOB_TEST_IDS: [/^(both|android|ios)$/, 'both, android or ios'],
  REVENUECAT_ANDROID_KEY: [/^(goog|test)_\w+$/, 'a public SDK key, starting with goog_'],
  REVENUECAT_IOS_KEY: [/^(appl|test)_\w+$/, 'a public SDK key, starting with appl_'],
  SENTRY_DSN: [/^https?:\/\/\w+@[\w.-]+(:\d+)?(\/[\w-]+)*\/\d+$/, 'a DSN, like https://key@host/project'],
};

/** Google publishes these for anyone's testing. They serve sample ads and earn nothing. */
const TEST_ADS: Record<Phone, PhoneKeys> = {
  android: {
    adAppId: 'ca-app-pub-3940256099942544~3347511713',
    bannerId: 'ca-app-pub-3940256099942544/6300978111',
  },
  ios: {
    adAppId: 'ca-app-pub-3940256099942544~1458002511',
    bannerId: 'ca-app-pub-3940256099942544/2934735716',
  },
};

/** Reads the text of a keys file. A key that is left empty is absent. */
export function parseKeys(text: string): BuildKeys {
  const given = new Map(
    Object.entries(parseEnv(text) as Record<string, string>).filter(([, value]) => value),
  );
  for (const [name, value] of given) {
    const shape = SHAPES[name];
    if (!shape) throw new Error(`${name} is not a key that the app knows. See keys.example.env.`);
    if (!shape[0].test(value)) throw new Error(`${name} must be ${shape[1]}.`);
  }

  function keysOf(phone: Phone): PhoneKeys {
    const name = phone.toUpperCase();
    const adAppId = given.get(`ADMOB_${name}_APP_ID`);
    const bannerId = given.get(`ADMOB_${name}_BANNER_ID`);
    if (!adAppId !== !bannerId)
      throw new Error(`Give both ADMOB_${name}_APP_ID and ADMOB_${name}_BANNER_ID, or neither.`);
    const testing = ['both', phone].includes(given.get('ADMOB_TEST_IDS') ?? '');
    return {
      ...(testing ? TEST_ADS[phone] : { adAppId, bannerId }),
      tipsKey: given.get(`REVENUECAT_${name}_KEY`),
    };
  }
  return { android: keysOf('android'), ios: keysOf('ios'), sentryDsn: given.get('SENTRY_DSN') };
}

/** From `keys.env` if there is one, or from the file that `KEYS_FILE` names. */
export function loadKeys(): BuildKeys {
  const file = process.env['KEYS_FILE'] ?? (existsSync('keys.env') ? 'keys.env' : undefined);
  return parseKeys(file ? readFileSync(file, 'utf8') : '');
}

/** Writes the keys into the built page, for helpers/online/keys.ts, and lets it reach Sentry's host alone. */
export function withKeys(page: string, { android, ios, sentryDsn }: BuildKeys): string {
  const byPlatform = JSON.stringify({
    android: { ...android, sentryDsn },
    ios: { ...ios, sentryDsn },
    web: { sentryDsn },
  });
  return page
    .replace(/<meta name="keys"[^>]*>/, `<meta name="keys" content='${byPlatform}'>`)
    .replace("connect-src 'self'", (own) => (sentryDsn ? `${own} ${new URL(sentryDsn).origin}` : own));
}
