import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { TextField } from '@/components/form/TextField';
import { SheetPanel } from '@/components/Sheet';
import { CheckIcon, TrashIcon } from '@/constants/icons';
import { useDialog } from '@/contexts/DialogContext';
import type { ChecklistGroup, ChecklistItem } from '@/types/report';
import { useCustomItem } from '@/utils/hooks/useCustomItem';

export interface CustomItemTarget {
  group: ChecklistGroup;
  /** The item as it was when the sheet opened. Absent for a new one. */
  item?: ChecklistItem;
}

interface CustomItemSheetProps extends CustomItemTarget {
  reportId: string;
  onClose(): void;
}

export function CustomItemSheet(props: CustomItemSheetProps) {
  return (
    <Portal>
      <CustomItemPanel {...props} />
    </Portal>
  );
}

function CustomItemPanel({ reportId, group, item, onClose }: CustomItemSheetProps) {
  const { t } = useTranslation();
  const { confirmDeletion } = useDialog();
  const { saveText, deleteItem } = useCustomItem(reportId, group, item);
  const [text, setText] = useState(item?.text ?? '');
  const [error, setError] = useState<string>();
  const isEmpty = text.trim() === '';

  function changeText(_name: string, newText: string) {
    setText(newText);
    setError(undefined);
    // An item cannot be without text, so an emptied field restores the original.
    const savedText = newText.trim() || item?.text;
    if (savedText) saveText(savedText);
  }

  function finishEditing() {
    if (isEmpty) setError(t('checklist.textRequired'));
    else onClose();
  }

  async function confirmDeleteItem() {
    if (await confirmDeletion(t('checklist.delete.title'), t('checklist.delete.message')))
      deleteItem(onClose);
  }

  return (
    <SheetPanel
      title={t(item ? 'checklist.editItem' : 'checklist.newItem')}
      onDismiss={() => (isEmpty && !item ? deleteItem(onClose) : onClose())}
      footer={
        <ButtonRow>
          {item && (
            <Button
              variant="secondary"
              icon={TrashIcon}
              label={t('common.delete')}
              onPress={() => void confirmDeleteItem()}
            />
          )}
          <Button icon={CheckIcon} label={t('common.done')} onPress={finishEditing} />
        </ButtonRow>
      }
    >
      <TextField
        name="itemText"
        autoFocus
        placeholder={t('placeholder.itemText')}
        value={text}
        error={error}
        onChange={changeText}
      />
    </SheetPanel>
  );
}
