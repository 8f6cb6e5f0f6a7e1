import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/phone';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTES = 6_000_000;
const TOOLING_PATH_PATTERN = /^\/?(dev|test|__tests__|scripts)\//;

type Platform = (typeof PLATFORMS)[number];

export interface PhoneBundle {
  platform: Platform;
  bytecodeBytes: number;
  /** Every bundled file, relative to the repository root. */
  sourcePaths: string[];
}

/** Builds the Hermes bytecode of both phones. */
export function exportPhoneBundles(): PhoneBundle[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  const { fileMetadata } = readJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    return { platform, bytecodeBytes: statSync(bundlePath).size, sourcePaths: sources };
  });
}

export function findBundleViolations(bundle: PhoneBundle): string[] {
  const { platform, bytecodeBytes, sourcePaths } = bundle;
  const violations = sourcePaths
    .filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}.`);
  if (!sourcePaths.includes('/index.ts')) {
    violations.push(`The ${platform} source map lacks /index.ts, so its paths cannot be checked.`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `The ${platform} bundle has ${bytecodeBytes} bytes, over ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return violations;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
