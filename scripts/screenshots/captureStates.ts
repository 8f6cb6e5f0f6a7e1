import path from 'node:path';

import type { Browser } from '@playwright/test';

import { launchChromium } from '@/dev/printing/launchChromium';
import type { Language } from '@/types/profile';

import { App, BROWSER_LOCALES } from '../preview/pages/App';
import { buildSamples } from './buildSamples';
import { captureParts } from './captureParts';
import { ALL_STATES } from './states/allStates';
import type { ScreenState } from './types';

const LANGUAGES: Language[] = ['en', 'de'];
const PHONE_VIEWPORTS = { en: { width: 390, height: 844 }, de: { width: 320, height: 640 } };
const WORKER_COUNT = 3;

export interface Screenshot {
  state: ScreenState;
  language: Language;
  /** `<language>/<nn>-<area>-<state>` */
  name: string;
}

export function listScreenshots(nameFilter: string): Screenshot[] {
  return ALL_STATES.flatMap((state, index) =>
    LANGUAGES.map((language) => {
      const name = `${language}/${String(index + 1).padStart(2, '0')}-${state.name}`;
      return { state, language, name };
    }),
  ).filter(({ name }) => name.includes(nameFilter));
}

/** Continues after a failure, and returns the names of the screenshots that failed. */
export async function captureStates(
  screenshots: Screenshot[],
  previewUrl: string,
  outputDirectory: string,
): Promise<string[]> {
  const queue = [...screenshots];
  const failedNames: string[] = [];
  const browser = await launchChromium();

  async function runWorker() {
    for (let screenshot = queue.shift(); screenshot; screenshot = queue.shift()) {
      try {
        await captureState(browser, screenshot, previewUrl, outputDirectory);
        console.log(screenshot.name);
      } catch (error) {
        failedNames.push(screenshot.name);
        console.error(`${screenshot.name} failed: ${error}`);
      }
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await browser.close();
  return failedNames;
}

async function captureState(
  browser: Browser,
  { state, language, name }: Screenshot,
  previewUrl: string,
  outputDirectory: string,
): Promise<void> {
  // A new page has its own context, and therefore the storage of a fresh install.
  const page = await browser.newPage({
    baseURL: previewUrl,
    locale: BROWSER_LOCALES[language],
    timezoneId: 'Europe/Berlin',
    viewport: state.viewport ?? PHONE_VIEWPORTS[language],
    deviceScaleFactor: 2,
  });
  try {
    await state.open(new App(page, language), buildSamples(language));
    await captureParts(page, path.join(outputDirectory, name), state.isLong ?? false);
  } finally {
    await page.close();
  }
}
