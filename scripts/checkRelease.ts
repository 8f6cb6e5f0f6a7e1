import { isDeepStrictEqual } from 'node:util';

import { listAndroidChecks } from './release/androidChecks';
import { listIosChecks } from './release/iosChecks';
import { introspectConfig } from './release/nativeConfig';
import { exportPhoneBundles, findBundleViolations } from './release/phoneBundles';

const config = introspectConfig();
const configViolations = [...listAndroidChecks(config), ...listIosChecks(config)]
  .filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected))
  .map(
    ({ name, actual, expected }) =>
      `${name}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}.`,
  );

const bundles = exportPhoneBundles();
for (const { platform, bytecodeBytes, sourcePaths } of bundles) {
  const megabytes = (bytecodeBytes / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode from ${sourcePaths.length} files`);
}

const violations = [...configViolations, ...bundles.flatMap(findBundleViolations)];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The release configuration and both bundles pass.');
}
