import { assessStrings, type StringAssessment } from '@/domain/checks/assessStrings';
import { groupPhotosByItem, sortChecklistItems } from '@/domain/workflow/checklist';
import { findDefects, type Defect } from '@/domain/workflow/defects';
import type { InspectorProfile } from '@/types/profile';
import type { ChecklistItem, Photo, ReportDetails } from '@/types/report';
import type { Localization } from '@/utils/localization';

export interface EmbeddedImages {
  logoPngBase64: string | null;
  /** A photo without an entry prints as unavailable. */
  photoJpegBase64ById: Map<string, string>;
}

export interface ReportInput {
  details: ReportDetails;
  profile: InspectorProfile;
  localization: Localization;
  images: EmbeddedImages;
}

export interface NumberedItem {
  number: number;
  item: ChecklistItem;
  photos: { number: number; photo: Photo }[];
}

/** The input, and what several sections derive from it. */
export interface ReportContext extends ReportInput {
  assessments: StringAssessment[];
  defects: Defect[];
  numberedItems: NumberedItem[];
}

export function createReportContext(input: ReportInput): ReportContext {
  const { details } = input;
  return {
    ...input,
    assessments: assessStrings(details),
    defects: findDefects(details),
    numberedItems: numberItems(details),
  };
}

/** Photos are numbered in checklist order, so that each item has one range of numbers. */
function numberItems({ checklistItems, photos }: ReportDetails): NumberedItem[] {
  const photosByItemId = groupPhotosByItem(photos);
  let photoCount = 0;
  return sortChecklistItems(checklistItems).map((item, index) => ({
    number: index + 1,
    item,
    photos: (photosByItemId.get(item.id) ?? []).map((photo) => ({ number: ++photoCount, photo })),
  }));
}
