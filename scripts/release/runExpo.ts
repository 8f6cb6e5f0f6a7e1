import { execFileSync } from 'node:child_process';

const RELEASE_ENVIRONMENT = { APP_VARIANT: 'release', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI for the release variant and returns its standard output. */
export function runExpo(cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    encoding: 'utf8',
    env: { ...process.env, ...RELEASE_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
