import type { ReportDetails } from '@/types/report';

import type { App } from '../preview/pages/App';
import type { Samples } from './buildSamples';
import type { ScreenState } from './types';

/** Returns the route of a screen below the report's own. */
export type GetSubpath = (details: ReportDetails) => string;

export const getFirstStringPath: GetSubpath = ({ strings }) => `/strings/${strings[0]?.id}`;
export const getLastStringPath: GetSubpath = ({ strings }) => `/strings/${strings.at(-1)?.id}`;

/** Creates a state's `open`: it opens a screen of a sample, then runs `interact`. */
export function openSample(
  sampleName: keyof Samples,
  subpath: string | GetSubpath,
  interact?: (app: App) => Promise<void>,
): ScreenState['open'] {
  return async (app, samples) => {
    const details = samples[sampleName];
    await app.openReport(details, typeof subpath === 'string' ? subpath : subpath(details));
    await interact?.(app);
  };
}
