import { CHECKLIST_GROUPS } from '@/constants/checklist';
import type { ChecklistGroup, ChecklistItem } from '@/types/report';

export type ChecklistRow = { key: string; group: ChecklistGroup } & (
  { kind: 'title' | 'add' } | { kind: 'item'; item: ChecklistItem }
);

export function createChecklistRows(items: ChecklistItem[], isLocked: boolean): ChecklistRow[] {
  const rows: ChecklistRow[] = [];
  for (const group of CHECKLIST_GROUPS) {
    rows.push({ kind: 'title', key: group, group });
    for (const item of items) {
      if (item.group === group) rows.push({ kind: 'item', key: item.id, group, item });
    }
    if (!isLocked) rows.push({ kind: 'add', key: `add-${group}`, group });
  }
  return rows;
}
