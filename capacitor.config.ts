import type { CapacitorConfig } from '@capacitor/cli';
import { loadKeys, type PhoneKeys } from './scripts/keys';

/**
 * A plugin that is not named here stays out of the phone projects. Sentry's always does: reports go
 * through its JavaScript alone.
 */
export function pluginsFor({ adAppId, tipsKey }: PhoneKeys): string[] {
  return [
    '@capacitor-community/keep-awake',
    '@capacitor-community/sqlite',
    '@capacitor-community/text-to-speech',
    '@capacitor/app',
    '@capacitor/camera',
    '@capacitor/filesystem',
    '@capacitor/local-notifications',
    '@capacitor/share',
    '@independo/capacitor-voice-recorder',
    ...(adAppId ? ['@capacitor-community/admob'] : []),
    ...(tipsKey ? ['@revenuecat/purchases-capacitor'] : []),
  ];
}

const keys = loadKeys();

const config: CapacitorConfig = {
  appId: 'org.childrenroutine.app',
  appName: 'Children Routine',
  webDir: 'www',
  backgroundColor: '#fff4de',
  // Capacitor's debug log prints every plugin call, children's names included.
  loggingBehavior: 'none',
  // The oldest engine that Angular 21 supports. Without `errorPath`, an older one is only logged.
  // Before 113 a WebView does not tell when the file picker has been cancelled.
  android: { minWebViewVersion: 113, includePlugins: pluginsFor(keys.android) },
  ios: { includePlugins: pluginsFor(keys.ios) },
  server: { errorPath: 'update-device.html' },
  plugins: {
    CapacitorSQLite: {
      // The plugin keeps a folder that it creates out of iCloud backups. Its default, Documents, is backed up.
      iosDatabaseLocation: 'Library/CapacitorDatabase',
      iosIsEncryption: false,
      androidIsEncryption: false,
    },
    LocalNotifications: {
      // Android's own icon, which the plugin falls back to, is a circled "i".
      smallIcon: 'ic_reminder',
      iconColor: '#2f7d5b',
      // With the app in front, iOS only lists a reminder: no banner or sound over a child's screen.
      presentationOptions: ['list'],
    },
    // The default also injects the insets as CSS variables, even where Android has already inset the window.
    SystemBars: { insetsHandling: 'native', initialViewportFitValueHint: 'cover' },
  },
};

export default config;
