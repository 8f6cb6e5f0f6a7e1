import type { ModuleSpec, ReportDetails, StringMeasurement } from '@/types/report';

export type StringWarning =
  | { kind: 'module_total'; moduleSpec: ModuleSpec; moduleSpecNumber: number; total: number }
  | { kind: 'duplicate_label'; measurement: StringMeasurement };

export function findStringWarnings(details: ReportDetails): StringWarning[] {
  return [...findModuleTotalWarnings(details), ...findDuplicateLabels(details.strings)];
}

function findModuleTotalWarnings({ moduleSpecs, strings }: ReportDetails): StringWarning[] {
  if (strings.length === 0) return [];
  const totals = new Map<string, number>();
  for (const { moduleSpecId, moduleCount } of strings) {
    totals.set(moduleSpecId, (totals.get(moduleSpecId) ?? 0) + (moduleCount ?? 0));
  }
  return moduleSpecs.flatMap((moduleSpec, index): StringWarning[] => {
    const total = totals.get(moduleSpec.id) ?? 0;
    if (moduleSpec.quantity === null || moduleSpec.quantity === total) return [];
    return [{ kind: 'module_total', moduleSpec, moduleSpecNumber: index + 1, total }];
  });
}

/** One warning per shared label, pointing to the second string that has it. */
function findDuplicateLabels(strings: StringMeasurement[]): StringWarning[] {
  const labelCounts = new Map<string, number>();
  const warnings: StringWarning[] = [];
  for (const measurement of strings) {
    const label = measurement.label.trim().toLowerCase();
    const labelCount = (labelCounts.get(label) ?? 0) + 1;
    labelCounts.set(label, labelCount);
    if (label !== '' && labelCount === 2) warnings.push({ kind: 'duplicate_label', measurement });
  }
  return warnings;
}
