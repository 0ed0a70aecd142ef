/** Runs after each `cap sync`. It puts AdMob's app ids in files that git ignores, or removes those files. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { loadKeys } from './keys';

const { android, ios } = loadKeys();

function keep(path: string, content: string | undefined): void {
  if (!content) return rmSync(path, { force: true });
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

const manifest =
  android.adAppId &&
  `<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <application>
        <meta-data android:name="com.google.android.gms.ads.APPLICATION_ID" android:value="${android.adAppId}" />
        <!-- These two keep AdMob from starting with the app. -->
        <meta-data android:name="com.google.android.gms.ads.DELAY_APP_MEASUREMENT_INIT" android:value="true" />
        <provider
            android:name="com.google.android.gms.ads.MobileAdsInitProvider"
            android:authorities="\${applicationId}.mobileadsinitprovider"
            tools:node="remove" />
    </application>
</manifest>
`;

// Gradle merges a build type's manifest over the main one.
for (const type of ['debug', 'release']) keep(`android/app/src/${type}/AndroidManifest.xml`, manifest);
// Info.plist takes its GADApplicationIdentifier from this.
keep('ios/keys.xcconfig', ios.adAppId && `ADMOB_APP_ID = ${ios.adAppId}\n`);
