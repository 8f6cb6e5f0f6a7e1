import { useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createCustomItem, createRowIdentity } from '@/domain/editing/createRows';
import type { ChecklistGroup, ChecklistItem } from '@/types/report';

import { useDeleteChecklistItem } from './useChecklistMutations';
import { useEditReport } from './useReportEdits';

/** Autosaves one custom item. A new item is inserted with its first text. */
export function useCustomItem(reportId: string, group: ChecklistGroup, item?: ChecklistItem) {
  const { generateId } = useServices();
  const editReport = useEditReport(reportId);
  const deletion = useDeleteChecklistItem(reportId);
  const itemId = useRef(item?.id);

  function saveText(text: string) {
    editReport(({ checklistItems }) => {
      if (itemId.current) {
        return [
          { kind: 'update', collection: 'checklistItems', id: itemId.current, changes: { text } },
        ];
      }
      itemId.current = generateId();
      const identity = createRowIdentity(itemId.current, reportId, checklistItems);
      return [
        {
          kind: 'insert',
          collection: 'checklistItems',
          row: createCustomItem(identity, group, text),
        },
      ];
    });
  }

  function deleteItem(onSettled: () => void) {
    if (itemId.current) deletion.mutate(itemId.current, { onSettled });
    else onSettled();
  }

  return { saveText, deleteItem };
}
