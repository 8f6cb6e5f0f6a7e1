import { getModuleSpec } from '@/domain/checks/assessStrings';
import { recommendTestVoltage } from '@/domain/checks/testVoltage';
import type { ReportEdit, RowChanges } from '@/types/edits';
import type { ModuleSpec, ReportDetails, StringMeasurement } from '@/types/report';

import { generateStringLabel, hasGeneratedLabel, renumberLabel } from './stringLabels';

export type StringChanges = RowChanges<StringMeasurement>;

/** Adds the test voltage and the label that follow from `changes`. */
export function completeStringChanges(
  details: ReportDetails,
  measurement: StringMeasurement,
  changes: StringChanges,
): StringChanges {
  const changed = { ...measurement, ...changes };
  const completedChanges = { ...changes };

  const hasInsulationValue = changed.insPosMOhm !== null || changed.insNegMOhm !== null;
  if (!changed.isTestVoltageChosen) {
    if (changes.insTestVoltageV === undefined) {
      const voltageV = recommendTestVoltage(getModuleSpec(details, changed), changed.moduleCount);
      if (voltageV !== changed.insTestVoltageV) completedChanges.insTestVoltageV = voltageV;
    }
    if (changes.insTestVoltageV !== undefined || hasInsulationValue) {
      completedChanges.isTestVoltageChosen = true;
    }
  }

  const isMoved =
    changed.inverterId !== measurement.inverterId || changed.mppt !== measurement.mppt;
  if (isMoved && hasGeneratedLabel(details.inverters, measurement)) {
    completedChanges.label = generateStringLabel(details, changed);
  }
  return completedChanges;
}

/** The module type's edit, and one for each string whose test voltage follows from it. */
export function createModuleSpecEdits(
  { moduleSpecs, strings }: ReportDetails,
  moduleSpecId: string,
  changes: RowChanges<ModuleSpec>,
): ReportEdit[] {
  const moduleSpec = moduleSpecs.find(({ id }) => id === moduleSpecId);
  if (!moduleSpec) return [];
  const changed = { ...moduleSpec, ...changes };
  const edits: ReportEdit[] = [
    { kind: 'update', collection: 'moduleSpecs', id: moduleSpecId, changes },
  ];
  for (const measurement of strings) {
    if (measurement.moduleSpecId !== moduleSpecId || measurement.isTestVoltageChosen) continue;
    const insTestVoltageV = recommendTestVoltage(changed, measurement.moduleCount);
    if (insTestVoltageV === measurement.insTestVoltageV) continue;
    const { id } = measurement;
    edits.push({ kind: 'update', collection: 'strings', id, changes: { insTestVoltageV } });
  }
  return edits;
}

/** The deletion, and new labels for the strings whose inverter gets a lower number. */
export function createInverterDeletionEdits(
  { inverters, strings }: ReportDetails,
  inverterId: string,
): ReportEdit[] {
  const remainingInverters = inverters.filter(({ id }) => id !== inverterId);
  const edits: ReportEdit[] = [{ kind: 'delete', collection: 'inverters', id: inverterId }];
  for (const measurement of strings) {
    if (!hasGeneratedLabel(inverters, measurement)) continue;
    const label = renumberLabel(remainingInverters, measurement);
    if (label !== measurement.label)
      edits.push({ kind: 'update', collection: 'strings', id: measurement.id, changes: { label } });
  }
  return edits;
}
