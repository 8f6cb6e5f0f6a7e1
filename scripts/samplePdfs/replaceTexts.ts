import { TEXT_LIMITS } from '@/constants/limits';
import type { InspectorProfile } from '@/types/profile';
import type { ReportDetails } from '@/types/report';

export interface ReportWithProfile {
  details: ReportDetails;
  profile: InspectorProfile;
}

/** Replaces every printed text that a user can enter with one from `createText`. */
export function replaceTexts(
  { details, profile }: ReportWithProfile,
  createText: (maxLength: number) => string,
): ReportWithProfile {
  function replaceLines<Row>(row: Row, fieldNames: (keyof Row)[]): Row {
    const entries = fieldNames.map((fieldName) => [fieldName, createText(TEXT_LIMITS.line)]);
    return { ...row, ...Object.fromEntries(entries) };
  }

  const report = replaceLines(details.report, [
    'customerName',
    'customerContact',
    'siteStreet',
    'sitePostcode',
    'siteCity',
    'gridRef',
    'weather',
    'instrumentMake',
    'instrumentModel',
    'instrumentSerial',
  ]);
  return {
    profile: replaceLines(profile, ['name', 'company', 'qualification']),
    details: {
      report: { ...report, remarks: createText(TEXT_LIMITS.remarks) },
      moduleSpecs: details.moduleSpecs.map((row) => replaceLines(row, ['manufacturer', 'model'])),
      inverters: details.inverters.map((row) =>
        replaceLines(row, ['manufacturer', 'model', 'serial']),
      ),
      checklistItems: details.checklistItems.map((row) => ({
        ...replaceLines(row, ['text']),
        note: createText(TEXT_LIMITS.note),
      })),
      photos: details.photos.map((row) => replaceLines(row, ['caption'])),
      strings: details.strings.map((row) => replaceLines(row, ['label'])),
      signatures: details.signatures.map((row) => replaceLines(row, ['printedName'])),
    },
  };
}
