import { readFileSync } from 'node:fs';

import { BARCODE_SCANNER_KEY, type ConfigCheck, type NativeConfig } from './nativeConfig';

const USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

export function listIosChecks(config: NativeConfig): ConfigCheck[] {
  const { infoPlist, podfileProperties } = config._internal.modResults.ios;
  const privacyManifest = config.ios?.privacyManifests;
  return [
    { name: 'iOS usage strings', actual: listUsageKeys(infoPlist), expected: USAGE_KEYS },
    ...['en', 'de'].map((language) => ({
      name: `iOS usage strings in ${language}`,
      actual: listUsageKeys(JSON.parse(readFileSync(`${config.locales?.[language]}`, 'utf8')).ios),
      expected: USAGE_KEYS,
    })),
    {
      name: 'iOS RCTAsyncStorageExcludeFromBackup',
      actual: infoPlist.RCTAsyncStorageExcludeFromBackup,
      expected: false,
    },
    {
      name: 'iOS barcode scanner',
      actual: podfileProperties[BARCODE_SCANNER_KEY],
      expected: 'false',
    },
    { name: 'iOS tracking', actual: privacyManifest?.NSPrivacyTracking, expected: false },
    {
      name: 'iOS collected data',
      actual: privacyManifest?.NSPrivacyCollectedDataTypes,
      expected: [],
    },
    {
      name: 'iOS required API reasons',
      actual: privacyManifest?.NSPrivacyAccessedAPITypes?.flatMap(
        (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
      ).sort(),
      expected: ['35F9.1', '85F4.1', 'C617.1', 'CA92.1', 'E174.1'],
    },
  ];
}

function listUsageKeys(strings: Record<string, unknown>): string[] {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription') && strings[key])
    .sort();
}
