import { parseCalendarDate, suggestNextInspectionDate } from '@/domain/dates';
import { createReport } from '@/domain/editing/createReport';
import { getPhotoPath } from '@/domain/filePaths';
import { SIGNATURE_VIEW_BOX } from '@/domain/signaturePath';
import type { Language } from '@/types/profile';
import type { Photo, ReportDetails, Signature, SignatureRole } from '@/types/report';

import { buildSampleProfile } from './buildSampleProfile';
import { buildSampleStrings } from './buildSampleStrings';
import { buildSignaturePath } from './buildSignaturePath';
import { COMMERCIAL_SITE } from './commercialSite';
import { RESIDENTIAL_SITE } from './residentialSite';

const SITES = { residential: RESIDENTIAL_SITE, commercial: COMMERCIAL_SITE };
const PORTRAIT_SIZE = { widthPx: 1536, heightPx: 2048 };
const LANDSCAPE_SIZE = { widthPx: 2048, heightPx: 1536 };

export type SampleReportName = keyof typeof SITES;

export interface SampleReportOptions {
  language: Language;
  generateId(): string;
}

/** A completed report. Its photo rows name files that the caller has to create. */
export function buildSampleReport(
  name: SampleReportName,
  { language, generateId }: SampleReportOptions,
): ReportDetails {
  const site = SITES[name];
  const { inspectionDate } = site.report;
  const profile = buildSampleProfile(language);
  const now = parseCalendarDate(inspectionDate);
  const { report, checklistItems } = createReport({
    now,
    language,
    instrument: profile,
    generateId,
  });
  const createIdentity = (sortIndex: number) => ({
    id: generateId(),
    reportId: report.id,
    sortIndex,
  });

  function formatTimestamp(minuteOfDay: number): string {
    return `${inspectionDate}T${new Date(minuteOfDay * 60_000).toISOString().slice(11, 19)}+01:00`;
  }

  function buildSignature(role: SignatureRole, printedName: string, words: string[]): Signature {
    const minuteOfDay = 14 * 60 + (role === 'inspector' ? 32 : 34);
    return {
      id: generateId(),
      reportId: report.id,
      role,
      printedName,
      svgPath: buildSignaturePath(words, minuteOfDay),
      viewBox: SIGNATURE_VIEW_BOX,
      signedAt: formatTimestamp(minuteOfDay),
    };
  }

  const photos = checklistItems
    .flatMap(({ id, templateKey }) => {
      const { photoCount = 0, caption } = site.findingsByTemplateKey[templateKey] ?? {};
      return Array.from({ length: photoCount }, (_, index) => ({
        checklistItemId: id,
        caption: index === 0 && caption ? caption[language] : '',
      }));
    })
    .map((photo, index): Photo => {
      const identity = createIdentity(index);
      return {
        ...identity,
        ...photo,
        ...(index % 4 === 0 ? LANDSCAPE_SIZE : PORTRAIT_SIZE),
        fileUri: getPhotoPath(report.id, identity.id),
        takenAt: formatTimestamp(10 * 60 + 15 + index * 3),
      };
    });
  const moduleSpec = { ...createIdentity(0), ...site.moduleSpec };
  const inverters = site.inverters.map((row, index) => ({ ...createIdentity(index), ...row }));

  return {
    report: {
      ...report,
      ...site.report,
      status: 'completed',
      result: 'passed_with_defects',
      weather: site.weather[language],
      remarks: site.remarks[language],
      nextInspectionDate: suggestNextInspectionDate(inspectionDate),
    },
    moduleSpecs: [moduleSpec],
    inverters,
    checklistItems: checklistItems.map((item) => {
      const { verdict = 'pass', note } = site.findingsByTemplateKey[item.templateKey] ?? {};
      return { ...item, verdict, note: note?.[language] ?? '' };
    }),
    photos,
    strings: buildSampleStrings(site, moduleSpec, inverters, createIdentity),
    signatures: [
      buildSignature('inspector', profile.name, ['D', 'Roth']),
      buildSignature('customer', site.customerSignature.printedName, site.customerSignature.words),
    ],
  };
}
