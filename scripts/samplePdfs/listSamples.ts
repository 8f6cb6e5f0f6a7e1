import { createHash } from 'node:crypto';

import { buildSampleProfile } from '@/dev/samples/buildSampleProfile';
import { buildSampleReport, type SampleReportName } from '@/dev/samples/buildSampleReport';
import { createReport } from '@/domain/editing/createReport';
import { getLogoPath } from '@/domain/filePaths';
import type { Language } from '@/types/profile';
import { createLocalization, type Localization } from '@/utils/localization';

import { buildLimitsReport } from './buildLimitsReport';
import type { ReportWithProfile } from './replaceTexts';

const DEVICE_LOCALES = {
  en: { languageCodes: ['en'], regionCode: 'GB', decimalSeparator: '.' },
  de: { languageCodes: ['de'], regionCode: 'DE', decimalSeparator: ',' },
};

export interface Sample extends ReportWithProfile {
  localization: Localization;
}

/** The same samples, with the same ids, on every call. */
export function listSamples(): Record<string, Sample> {
  let idCount = 0;
  const generateId = () => createHash('sha256').update(String(++idCount)).digest('hex');

  function buildSample(name: SampleReportName, language: Language): Sample {
    return {
      details: buildSampleReport(name, { language, generateId }),
      profile: { ...buildSampleProfile(language), logoUri: getLogoPath('sample') },
      localization: createLocalization(language, DEVICE_LOCALES[language]),
    };
  }

  const residential = buildSample('residential', 'en');
  const commercial = buildSample('commercial', 'en');
  const { details, localization } = residential;
  const instrument = {
    instrumentMake: '',
    instrumentModel: '',
    instrumentSerial: '',
    calibrationDate: null,
  };
  return {
    residential,
    'residential-draft': {
      ...residential,
      details: { ...details, report: { ...details.report, status: 'draft' }, signatures: [] },
    },
    'residential-de': buildSample('residential', 'de'),
    commercial,
    'commercial-de': buildSample('commercial', 'de'),
    'empty-draft': {
      details: createReport({ now: new Date(2027, 0, 8), language: 'en', instrument, generateId }),
      profile: { ...buildSampleProfile('en'), qualification: '' },
      localization,
    },
    limits: { ...commercial, ...buildLimitsReport(commercial) },
  };
}
