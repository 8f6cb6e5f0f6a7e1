import { existsSync, readFileSync } from 'node:fs';

import packageLock from '../../package-lock.json';
import packageJson from '../../package.json';
import { BARCODE_SCANNER_KEY, type ConfigCheck, type NativeConfig } from './nativeConfig';

export function listAndroidChecks(config: NativeConfig): ConfigCheck[] {
  const { manifest, gradleProperties } = config._internal.modResults.android;
  return [
    {
      name: 'Android permissions',
      actual: listMergedPermissions(config),
      expected: ['android.permission.CAMERA', 'android.permission.VIBRATE'],
    },
    {
      name: 'Android allowBackup',
      actual: manifest.manifest.application?.[0]?.$['android:allowBackup'],
      expected: 'false',
    },
    {
      name: 'Android barcode scanner',
      actual: gradleProperties.find(({ key }) => key === BARCODE_SCANNER_KEY)?.value,
      expected: 'false',
    },
    {
      name: 'Android builds expo-camera from source',
      actual: packageJson.expo.autolinking.android.buildFromSource.includes('expo-camera'),
      expected: true,
    },
  ];
}

/** Gradle adds the libraries' permissions to the app's, except those that the app removes. */
function listMergedPermissions(config: NativeConfig): string[] {
  const entries = config._internal.modResults.android.manifest.manifest['uses-permission'] ?? [];
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of entries) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

function listLibraryPermissions(): string[] {
  return Object.keys(packageLock.packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .flatMap(([, permission]) => permission ?? []);
}
