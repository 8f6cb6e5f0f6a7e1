import type { InspectorProfile, Language } from '@/types/profile';
import type { RelativePath, ReportDetails } from '@/types/report';

/** The state of the simulated phone. It lasts as long as the browser tab. */
export interface Switches {
  /** The app reads it at start-up. */
  language: Language | 'browser';
  isCameraDenied: boolean;
  isMailUnavailable: boolean;
  isStorageFull: boolean;
  isDatabaseUnreadable: boolean;
  printing: 'works' | 'fails' | 'hangs';
}

/** Something that a phone would pass to another app. */
export type Handoff =
  | { kind: 'mail'; fileName: string; recipients: string[]; subject: string; body: string }
  | { kind: 'share' | 'save'; fileName: string }
  | { kind: 'settings' };

/** `storeReports`, `storeProfile` and `resetData` suspend the app: load a page afterwards. */
export interface PreviewApi {
  /** Draws the photos. Photos get new ids, and final PDF files are left for the app to build. */
  storeReports(reports: ReportDetails[]): Promise<void>;
  storeProfile(profile: InspectorProfile, options: { hasLogo: boolean }): Promise<void>;
  /** Deletes the database, the profile and all files, and keeps the switches. */
  resetData(): Promise<void>;
  setSwitches(changes: Partial<Switches>): void;
  listFiles(): Promise<RelativePath[]>;
  /** The hand-offs since the page loaded, oldest first. */
  getHandoffs(): Handoff[];
}

declare global {
  interface Window {
    helioproofPreview: PreviewApi;
  }
}
