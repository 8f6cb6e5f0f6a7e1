import type { Href } from 'expo-router';

import type { MissingEntry } from '@/domain/workflow/missingEntries';

import { getStringTitle } from './describeDefect';
import type { Localization } from './localization';
import { routes } from './routes';

interface EntryLink {
  title: string;
  detail: string;
  href: Href;
}

export function describeMissingEntry(
  reportId: string,
  entry: MissingEntry,
  localization: Localization,
): EntryLink {
  const { t } = localization;
  switch (entry.kind) {
    case 'system_field':
      return {
        title: t(`field.${entry.fieldName}`),
        detail: t('step.system-data'),
        href: routes.step(reportId, 'system-data', entry.fieldName),
      };
    case 'instrument_field':
      return {
        title: t(`field.${entry.fieldName}`),
        detail: t('step.measurements'),
        href: routes.conditions(reportId, entry.fieldName),
      };
    case 'module_field':
      return {
        title: t(`field.${entry.fieldName}`),
        detail: t('moduleSpec.numbered', { number: entry.rowNumber }),
        href: routes.moduleSpec(reportId, entry.rowId, entry.fieldName),
      };
    case 'inverter_field':
      return {
        title: t(`field.${entry.fieldName}`),
        detail: t('inverter.numbered', { number: entry.rowNumber }),
        href: routes.inverter(reportId, entry.rowId, entry.fieldName),
      };
    case 'string_field':
      return {
        title: t(`field.${entry.fieldName}`),
        detail: getStringTitle(entry.measurement, localization),
        href: routes.string(reportId, entry.measurement.id, entry.fieldName),
      };
    case 'item_unset':
      return {
        title: entry.item.text,
        detail: t('missing.item_unset'),
        href: routes.step(reportId, 'visual-inspection', entry.item.id),
      };
    case 'no_module_specs':
    case 'no_inverters':
      return {
        title: t(`missing.${entry.kind}`),
        detail: t('step.system-data'),
        href: routes.step(
          reportId,
          'system-data',
          entry.kind === 'no_inverters' ? 'inverters' : 'moduleSpecs',
        ),
      };
    case 'no_strings':
      return {
        title: t('missing.no_strings'),
        detail: t('step.measurements'),
        href: routes.step(reportId, 'measurements'),
      };
    case 'no_result':
    case 'override_unconfirmed':
      return {
        title: t(`missing.${entry.kind}`),
        detail: t('step.result'),
        href: routes.step(reportId, 'result', 'result'),
      };
  }
}
