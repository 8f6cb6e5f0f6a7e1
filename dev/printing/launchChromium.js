const { existsSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function listCandidatePaths() {
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const windowsPaths = [process.env.LOCALAPPDATA, process.env.PROGRAMFILES]
    .filter(Boolean)
    .flatMap((directory) => [
      `${directory}\\Chromium\\Application\\chrome.exe`,
      `${directory}\\Google\\Chrome\\Application\\chrome.exe`,
    ]);
  return [...searchPaths, ...MACOS_PATHS, ...windowsPaths];
}

/** @returns {string} */
function findChromiumPath() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidatePaths = configuredPath ? [configuredPath] : listCandidatePaths();
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      configuredPath
        ? `CHROMIUM_PATH is "${configuredPath}", which does not exist.`
        : 'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

function launchChromium() {
  return chromium.launch({ executablePath: findChromiumPath() });
}

module.exports = { findChromiumPath, launchChromium };
