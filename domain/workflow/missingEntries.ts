import { sortStrings } from '@/domain/checks/assessStrings';
import type { ChecklistItem, ReportDetails, StringMeasurement } from '@/types/report';

import { sortChecklistItems } from './checklist';
import { findDefects, getOverrideStatus } from './defects';
import {
  findMissingInstrumentFields,
  findMissingInverterFields,
  findMissingModuleFields,
  findMissingStringFields,
  findMissingSystemFields,
  type RequiredFieldName,
} from './requiredFields';

/** Something that a step requires and the report lacks. */
export type MissingEntry =
  | { kind: 'system_field' | 'instrument_field'; fieldName: RequiredFieldName }
  | {
      kind: 'module_field' | 'inverter_field';
      rowId: string;
      rowNumber: number;
      fieldName: RequiredFieldName;
    }
  | { kind: 'string_field'; measurement: StringMeasurement; fieldName: RequiredFieldName }
  | { kind: 'item_unset'; item: ChecklistItem }
  | { kind: 'no_module_specs' | 'no_inverters' | 'no_strings' }
  | { kind: 'no_result' | 'override_unconfirmed' };

export function findMissingSystemData(details: ReportDetails): MissingEntry[] {
  const entries: MissingEntry[] = [];
  for (const fieldName of findMissingSystemFields(details.report)) {
    entries.push({ kind: 'system_field', fieldName });
  }
  if (details.moduleSpecs.length === 0) entries.push({ kind: 'no_module_specs' });
  details.moduleSpecs.forEach((moduleSpec, index) => {
    for (const fieldName of findMissingModuleFields(moduleSpec)) {
      entries.push({ kind: 'module_field', rowId: moduleSpec.id, rowNumber: index + 1, fieldName });
    }
  });
  if (details.inverters.length === 0) entries.push({ kind: 'no_inverters' });
  details.inverters.forEach((inverter, index) => {
    for (const fieldName of findMissingInverterFields(inverter)) {
      entries.push({ kind: 'inverter_field', rowId: inverter.id, rowNumber: index + 1, fieldName });
    }
  });
  return entries;
}

export function findMissingVerdicts({ checklistItems }: ReportDetails): MissingEntry[] {
  return sortChecklistItems(checklistItems)
    .filter(({ verdict }) => verdict === 'unset')
    .map((item) => ({ kind: 'item_unset', item }));
}

export function findMissingMeasurements(details: ReportDetails): MissingEntry[] {
  const entries: MissingEntry[] = [];
  for (const fieldName of findMissingInstrumentFields(details.report)) {
    entries.push({ kind: 'instrument_field', fieldName });
  }
  if (details.strings.length === 0) entries.push({ kind: 'no_strings' });
  for (const measurement of sortStrings(details)) {
    for (const fieldName of findMissingStringFields(measurement)) {
      entries.push({ kind: 'string_field', measurement, fieldName });
    }
  }
  return entries;
}

export function findMissingResult(details: ReportDetails): MissingEntry[] {
  if (details.report.result === 'none') return [{ kind: 'no_result' }];
  const overrideStatus = getOverrideStatus(details.report, findDefects(details));
  return overrideStatus === 'unconfirmed' ? [{ kind: 'override_unconfirmed' }] : [];
}
