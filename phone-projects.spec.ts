import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import config, { pluginsFor } from './capacitor.config';
import { dependencies, version } from './package.json';
import { loadKeys } from './scripts/keys';
import { phoneLanguageFiles } from './scripts/phone-languages';
import { LANGUAGES } from './src/models/languages';

const read = (path) => readFileSync(path, 'utf8');
const allOf = (text, pattern) => Array.from(text.matchAll(pattern), ([, found]) => found);
const TAGS = LANGUAGES.map(({ tag }) => tag);
const ADMOB = '@capacitor-community/admob';
const REVENUECAT = '@revenuecat/purchases-capacitor';

describe('the Android project', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const resource = (name) => read(`android/app/src/main/res/${name}.xml`);

  it('keeps data out of backups and transfers', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = resource('xml/data_extraction_rules');
    expect(rules).not.toContain('<include');
    for (const section of ['cloud-backup', 'device-transfer'])
      for (const domain of ['database', 'file'])
        expect(rules.split(`${section}>`)[1]).toContain(`<exclude domain="${domain}" path="." />`);
  });

  it('declares only the microphone and the network itself, installs without one, and refuses the advertising id', () => {
    expect(
      [...manifest.matchAll(/<uses-permission android:name="([\w.]+)" \/>/g)].map(([, name]) => name),
    ).toEqual(['android.permission.INTERNET', 'android.permission.RECORD_AUDIO']);
    expect(manifest).toContain('"android.hardware.microphone" android:required="false"');
    for (const name of [
      'com.google.android.gms.permission.AD_ID',
      'android.permission.ACCESS_ADSERVICES_AD_ID',
    ])
      expect(manifest).toContain(`"${name}" tools:node="remove"`);
  });

  it('gets only the permissions for reminders from its plugins', () => {
    const added = pluginsFor({}).flatMap((name) =>
      [
        ...read(`node_modules/${name}/android/src/main/AndroidManifest.xml`).matchAll(
          /<uses-permission\s+android:name="android\.permission\.(\w+)"/g,
        ),
      ].map(([, permission]) => permission),
    );
    expect(
      [...new Set(added)].filter((name) => !manifest.includes(`"android.permission.${name}"`)).sort(),
    ).toEqual(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'WAKE_LOCK']);
  });

  it("has the reminders' small icon, in white alone", () => {
    const icon = resource(`drawable/${config.plugins.LocalNotifications.smallIcon}`);
    expect(icon.match(/#\w+/g)).toEqual(['#FFFFFFFF']);
  });

  it('can reach a speech engine on Android 11 and later', () => {
    expect(manifest).toMatch(/<queries>[^]*android\.intent\.action\.TTS_SERVICE[^]*<\/queries>/);
  });

  it('can share a file from its cache, and keeps a purchase alive behind a bank app', () => {
    expect(manifest).toContain('android:authorities="${applicationId}.fileprovider"');
    expect(resource('xml/file_paths')).toMatch(/<cache-path name="\w+" path="\." \/>/);
    expect(manifest).toContain('android:launchMode="singleTop"');
  });

  it("hides the status bar again after a swipe, and gives the system bars the app's colour", () => {
    expect(read('android/app/src/main/java/org/childrenroutine/app/MainActivity.java')).toMatch(
      /setSystemBarsBehavior\(\s*WindowInsetsControllerCompat\.BEHAVIOR_SHOW_TRANSIENT_BARS_BY_SWIPE/,
    );
    for (const item of ['windowBackground', 'statusBarColor'])
      expect(resource('values/styles')).toContain(`"android:${item}">@color/app_ground<`);
    const grounds = [...read('src/app/grown-up/styles/theme.css').matchAll(/--ground: (#\w+);/g)];
    expect(
      ['values', 'values-night'].map(
        (folder) => /"app_ground">(#\w+)</.exec(resource(`${folder}/colors`))[1],
      ),
    ).toEqual(grounds.map(([, colour]) => colour.toUpperCase()));
  });

  it("leaves the safe areas to the WebView's own env()", () => {
    expect(config.plugins.SystemBars.insetsHandling).toBe('native');
  });

  it('offers each language, and keeps the page when the language or its direction changes', () => {
    expect(manifest).toContain('android:localeConfig="@xml/locales_config"');
    expect(allOf(resource('xml/locales_config'), /<locale android:name="(.+)"/g)).toEqual(TAGS);
    expect(manifest).toContain('android:supportsRtl="true"');
    expect(/configChanges="(.+)"/.exec(manifest)[1].split('|')).toEqual(
      expect.arrayContaining(['locale', 'layoutDirection']),
    );
  });

  it('shows an old WebView a page that needs no script, in each language', () => {
    const page = read(`public/${config.server.errorPath}`);
    expect(page).toContain('<h1>Please update this device</h1>');
    expect(allOf(page, /<section lang="(.+?)"/g)).toEqual(TAGS);
    expect(page).not.toContain('<script');
  });

  it("has the app's name and version, and no database encryption to set up", () => {
    expect(resource('values/strings')).toContain(`"app_name">${config.appName}<`);
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
    expect(config.plugins.CapacitorSQLite.androidIsEncryption).toBe(false);
  });
});

describe('the iOS project', () => {
  const info = read('ios/App/App/Info.plist');
  const project = read('ios/App/App.xcodeproj/project.pbxproj');

  it('keeps the database out of backed-up Documents', () => {
    expect(config.plugins.CapacitorSQLite.iosDatabaseLocation).toBe('Library/CapacitorDatabase');
  });

  it("shows no reminder over a child's screen", () => {
    expect(config.plugins.LocalNotifications.presentationOptions).toEqual(['list']);
  });

  it('explains the camera, microphone and photos, never asks to track, and may hide the status bar', () => {
    expect(
      [...info.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>[^<]+</g)].map(([, name]) => name),
    ).toEqual(['Camera', 'Microphone', 'PhotoLibraryAdd', 'PhotoLibrary']);
    expect(info).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
  });

  it('declares each language, and bundles its permission texts', () => {
    expect(allOf(/CFBundleLocalizations[^]*?<\/array>/.exec(info)[0], /<string>(.+)</g)).toEqual(TAGS);
    expect(/knownRegions = \(([^)]*)/.exec(project)[1].match(/[\w-]+/g)).toEqual([...TAGS, 'Base']);
    const resources = project.split('PBXResourcesBuildPhase section')[1];
    const [, built] = /(\w+) \/\* InfoPlist.strings in Resources/.exec(resources);
    const [, group] = new RegExp(`${built} .*fileRef = (\\w+)`).exec(project);
    const [, variants] = new RegExp(`${group} .* = {\\s*isa = PBXVariantGroup;([^)]*)`).exec(project);
    const paths = allOf(variants, /(\w{24})/g).map(
      (id) => new RegExp(`${id} .*path = "?([^";]+)`).exec(project)[1],
    );
    expect(paths).toEqual(TAGS.map((tag) => `${tag}.lproj/InfoPlist.strings`));
    for (const path of paths)
      expect(allOf(read(`ios/App/App/${path}`), /^"(\w+)" = ".+";$/gm)).toEqual(
        allOf(info, /(NS\w+UsageDescription)/g),
      );
  });

  it("bundles a privacy manifest with the file plugin's reason", () => {
    expect(read('ios/App/App/PrivacyInfo.xcprivacy')).toMatch(/CategoryFileTimestamp[^]*C617\.1/);
    expect(project.split('Begin PBXResourcesBuildPhase')[1]).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  it("takes AdMob's app id from an ignored file in both builds, and holds its measuring back", () => {
    expect(info).toMatch(/GADApplicationIdentifier<\/key>\s*<string>\$\(ADMOB_APP_ID\)</);
    expect(info).toMatch(/GADDelayAppMeasurementInit<\/key>\s*<true\/>/);
    for (const build of ['debug', 'release']) {
      expect(project).toMatch(new RegExp(`baseConfigurationReference = \\w+ /\\* ${build}.xcconfig`));
      expect(read(`ios/${build}.xcconfig`)).toContain('#include? "keys.xcconfig"');
    }
  });

  it("links no tracking framework through AdMob's plugin", () => {
    const folder = `node_modules/${ADMOB}/ios/Sources`;
    const sources = readdirSync(folder, { recursive: true })
      .filter((path) => path.endsWith('.swift'))
      .map((path) => read(`${folder}/${path}`))
      .join('');
    expect(sources).toContain('func showBanner');
    expect(sources).not.toMatch(/AppTrackingTransparency|ATTrackingManager/);
  });

  it("has the app's name and version", () => {
    expect(info).toContain(`<string>${config.appName}</string>`);
    expect(project).toContain(`MARKETING_VERSION = ${version};`);
  });
});

it('has what `npm run words` writes from the languages and their catalogues', async () => {
  for (const [path, content] of Object.entries(await phoneLanguageFiles()))
    expect(read(path), path).toBe(content);
});

it("names every installed plugin but Sentry's, since a sync drops a missing name without a word", () => {
  const installed = Object.keys(dependencies).filter(
    (name) => JSON.parse(read(`node_modules/${name}/package.json`)).capacitor,
  );
  const keyed = pluginsFor({ adAppId: 'id', tipsKey: 'key' });
  expect([...keyed, '@sentry/capacitor'].sort()).toEqual(installed.sort());
  expect(keyed.filter((name) => !pluginsFor({}).includes(name))).toEqual([ADMOB, REVENUECAT]);
});

// CI sets this after each sync. Otherwise the projects need not match the keys file of the moment.
describe.runIf(process.env.SYNCED)('after a sync', () => {
  const { android, ios } = loadKeys();
  const linked = (path) =>
    [...read(path).matchAll(/node_modules\/(@[\w-]+\/[\w-]+)/g)]
      .map(([, name]) => name)
      .filter((name) => name !== '@capacitor/android');
  const readIfThere = (path) => (existsSync(path) ? read(path) : undefined);

  it('each project links the plugins that it has keys for, and no others', () => {
    expect(linked('android/capacitor.settings.gradle')).toEqual(pluginsFor(android));
    expect(linked('ios/App/CapApp-SPM/Package.swift')).toEqual(pluginsFor(ios));
  });

  it.each(['debug', 'release'])("Android's %s manifest has AdMob's app id only if there are ads", (type) => {
    const manifest = readIfThere(`android/app/src/${type}/AndroidManifest.xml`);
    if (!android.adAppId) return expect(manifest).toBeUndefined();
    expect(manifest).toContain(`ads.APPLICATION_ID" android:value="${android.adAppId}"`);
    expect(manifest).toMatch(/MobileAdsInitProvider"[^>]*tools:node="remove"/);
  });

  it("Info.plist gets AdMob's app id only if there are ads", () => {
    expect(readIfThere('ios/keys.xcconfig')).toBe(ios.adAppId && `ADMOB_APP_ID = ${ios.adAppId}\n`);
  });
});
