import type { ViewportSize } from '@playwright/test';

import type { App } from '../preview/pages/App';
import type { Samples } from './buildSamples';

export interface ScreenState {
  /** `<area>-<state>`, as in the file name. */
  name: string;
  /** Brings a fresh install into this state. */
  open(app: App, samples: Samples): Promise<void>;
  /** Also captures what scrolling reveals. */
  isLong?: boolean;
  /** Replaces the language's phone size. */
  viewport?: ViewportSize;
}
