import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'org.childrenroutine.app',
  appName: 'Children Routine',
  webDir: 'www',
  backgroundColor: '#fff4de',
  // Capacitor's debug log prints every plugin call, children's names included.
  loggingBehavior: 'none',
  // The oldest engine that Angular 21 supports.
  android: { minWebViewVersion: 111 },
  plugins: {
    CapacitorSQLite: {
      // The plugin keeps a folder that it creates out of iCloud backups. Its default, Documents, is backed up.
      iosDatabaseLocation: 'Library/CapacitorDatabase',
      iosIsEncryption: false,
      androidIsEncryption: false,
    },
    SystemBars: { initialViewportFitValueHint: 'cover' },
  },
};

export default config;
