import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import config from './capacitor.config';
import { version } from './package.json';

const read = (path) => readFileSync(path, 'utf8');

describe('the Android project', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');

  it('keeps data out of backups and transfers', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(rules).not.toContain('<include');
    for (const section of ['cloud-backup', 'device-transfer']) {
      expect(rules.split(`${section}>`)[1]).toContain('<exclude domain="database" path="." />');
    }
  });

  it('asks for no permission that prompts', () => {
    expect(
      [...manifest.matchAll(/<uses-permission android:name="([\w.]+)" \/>/g)].map(([, name]) => name),
    ).toEqual(['android.permission.INTERNET']);
  });

  it('can reach a speech engine on Android 11 and later', () => {
    expect(manifest).toMatch(/<queries>[^]*android\.intent\.action\.TTS_SERVICE[^]*<\/queries>/);
  });

  it("has the app's name and version, and no database encryption to set up", () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toContain(`"app_name">${config.appName}<`);
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
    expect(config.plugins.CapacitorSQLite.androidIsEncryption).toBe(false);
  });
});

describe('the iOS project', () => {
  const info = read('ios/App/App/Info.plist');

  it('keeps the database out of backed-up Documents', () => {
    expect(config.plugins.CapacitorSQLite.iosDatabaseLocation).toBe('Library/CapacitorDatabase');
  });

  it('asks for no permission, and lets the app hide the status bar', () => {
    expect(info).not.toContain('UsageDescription');
    expect(info).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
  });

  it("has the app's name and version", () => {
    expect(info).toContain(`<string>${config.appName}</string>`);
    expect(read('ios/App/App.xcodeproj/project.pbxproj')).toContain(`MARKETING_VERSION = ${version};`);
  });
});
