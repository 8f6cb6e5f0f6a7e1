import type { InspectorProfile, Language } from '@/types/profile';

const QUALIFICATION = { en: 'Master electrician', de: 'Elektrotechnikermeister' };

export function buildSampleProfile(language: Language): InspectorProfile {
  return {
    id: 'sample-profile',
    name: 'Daniel Roth',
    company: 'Roth Solartechnik GmbH',
    qualification: QUALIFICATION[language],
    logoUri: null,
    instrumentMake: 'Meterline',
    instrumentModel: 'PV-2',
    instrumentSerial: '88214',
    calibrationDate: '2026-03-12',
  };
}
