import { CUSTOM_TEMPLATE_KEY } from '@/constants/checklist';
import type {
  ChecklistGroup,
  ChecklistItem,
  Inverter,
  ModuleSpec,
  OrderedRow,
} from '@/types/report';

/** The identifying fields of a row that is appended to `rows`. */
export function createRowIdentity(id: string, reportId: string, rows: OrderedRow[]): OrderedRow {
  return { id, reportId, sortIndex: (rows.at(-1)?.sortIndex ?? -1) + 1 };
}

export function createModuleSpec(identity: OrderedRow): ModuleSpec {
  return {
    ...identity,
    manufacturer: '',
    model: '',
    pmaxW: null,
    vocStcV: null,
    iscStcA: null,
    betaVocPctPerK: null,
    quantity: null,
  };
}

export function createInverter(identity: OrderedRow): Inverter {
  return { ...identity, manufacturer: '', model: '', serial: '', ratedAcKw: null, mpptCount: null };
}

export function duplicateInverter(identity: OrderedRow, source: Inverter): Inverter {
  return { ...source, ...identity, serial: '' };
}

export function createCustomItem(
  identity: OrderedRow,
  group: ChecklistGroup,
  text: string,
): ChecklistItem {
  return { ...identity, templateKey: CUSTOM_TEMPLATE_KEY, group, text, verdict: 'unset', note: '' };
}
