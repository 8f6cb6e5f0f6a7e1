import { memo, useContext, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import type { DictationInputHandle } from '@/components/form/DictationInput';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { PencilIcon } from '@/constants/icons';
import { TEXT_LIMITS } from '@/constants/limits';
import { frameColors, spacing } from '@/constants/theme';
import { isCustomItem } from '@/domain/workflow/checklist';
import type { ChecklistItem, Photo, Verdict } from '@/types/report';
import { useIsCompact } from '@/utils/hooks/useIsCompact';
import { useEditReport, useSetField } from '@/utils/hooks/useReportEdits';

import { ItemTools } from './ItemTools';
import { PhotoStrip } from './PhotoStrip';
import { VerdictControl } from './VerdictControl';

interface ChecklistItemCardProps {
  item: ChecklistItem;
  photos: Photo[] | undefined;
  /** The item that a link pointed to. */
  isLinked: boolean;
  onEdit(item: ChecklistItem): void;
}

export const ChecklistItemCard = memo(function ChecklistItemCard({
  item,
  photos,
  isLinked,
  onEdit,
}: ChecklistItemCardProps) {
  const { t } = useTranslation();
  const isReadOnly = useContext(ReadOnlyContext);
  const editReport = useEditReport(item.reportId);
  const setField = useSetField<ChecklistItem>((changes) =>
    editReport(() => [{ kind: 'update', collection: 'checklistItems', id: item.id, changes }]),
  );
  const isCompact = useIsCompact();
  const textId = useId();
  const noteRef = useRef<DictationInputHandle>(null);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const isNoteVisible =
    item.note !== '' || (!isReadOnly && (isNoteOpen || item.verdict === 'fail'));

  function openNote() {
    setIsNoteOpen(true);
    noteRef.current?.focus();
  }

  function setVerdict(verdict: Verdict) {
    setField('verdict', verdict);
    if (verdict === 'fail') openNote();
    else setIsNoteOpen(false);
  }

  return (
    <View
      role="group"
      aria-labelledby={textId}
      style={[cardStyles.white, styles.card, isLinked && styles.linkedCard]}
    >
      <View style={styles.row}>
        <View style={styles.main}>
          <View style={styles.header}>
            <AppText id={textId} variant="medium" style={styles.text}>
              {item.text}
            </AppText>
            {isCustomItem(item) && !isReadOnly && (
              <View style={styles.editButton}>
                <IconButton
                  icon={PencilIcon}
                  label={t('checklist.editItem')}
                  onPress={() => onEdit(item)}
                />
              </View>
            )}
          </View>

          <View style={styles.row}>
            <VerdictControl item={item} onChange={setVerdict} />
            {!isReadOnly && !isCompact && (
              <ItemTools item={item} direction="row" onWriteNote={openNote} />
            )}
          </View>
        </View>
        {!isReadOnly && isCompact && (
          <ItemTools item={item} direction="column" onWriteNote={openNote} />
        )}
      </View>
      {isNoteVisible && (
        <TextField
          ref={noteRef}
          name="note"
          isLabelHidden
          multiline
          autoFocus={isNoteOpen}
          maxLength={TEXT_LIMITS.note}
          placeholder={t(item.verdict === 'fail' ? 'placeholder.defect' : 'field.note')}
          value={item.note}
          onChange={setField}
          onFocus={() => setIsNoteOpen(true)}
        />
      )}
      {photos && <PhotoStrip photos={photos} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  linkedCard: { padding: 11, borderWidth: 3, borderColor: frameColors.accent },
  header: { flexDirection: 'row' },
  text: { flex: 1 },
  editButton: { marginTop: -spacing.md, marginBottom: -10, marginRight: -spacing.xs },
  row: { flexDirection: 'row', gap: 2 },
  main: { flex: 1, justifyContent: 'space-between', gap: 10 },
});
