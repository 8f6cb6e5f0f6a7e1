import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { runExpo } from './runExpo';

/** The app configuration together with the native files that its plugins produce. */
export interface NativeConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: { key?: string; value?: string }[];
      };
      ios: { infoPlist: InfoPlist; podfileProperties: Record<string, string> };
    };
  };
}

export interface ConfigCheck {
  name: string;
  actual: unknown;
  expected: unknown;
}

export const BARCODE_SCANNER_KEY = 'expo.camera.barcode-scanner-enabled';

export function introspectConfig(): NativeConfig {
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
}
