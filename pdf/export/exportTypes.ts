import type { BuildProgress } from '@/types/pdf';
import type { InspectorProfile } from '@/types/profile';
import type { Services } from '@/types/services';
import type { Localization } from '@/utils/localization';

export type ExportServices = Pick<
  Services,
  'fileStore' | 'imageResizer' | 'pdfPrinter' | 'generateId'
>;

export interface ExportRequest {
  reportId: string;
  profile: InspectorProfile;
  localization: Localization;
  onProgress(progress: BuildProgress): void;
  /** Aborting rejects with the code `build_failed` and stores nothing. */
  signal: AbortSignal;
}
