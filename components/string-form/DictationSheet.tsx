import { useState } from 'react';
import { Portal } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DictationInput } from '@/components/form/DictationInput';
import { Notice } from '@/components/Notice';
import { SheetPanel } from '@/components/Sheet';
import { CircleQuestionMarkIcon } from '@/constants/icons';
import { TEXT_LIMITS } from '@/constants/limits';
import { cardColors, cardTones } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { getModuleSpec } from '@/domain/checks/assessStrings';
import { evaluateString } from '@/domain/checks/evaluateString';
import { completeStringChanges } from '@/domain/editing/dependentEdits';
import { parseDictatedReadings } from '@/domain/input/parseDictatedReadings';
import type { ReportDetails, StringMeasurement } from '@/types/report';
import { describeDictatedValues } from '@/utils/describeDictatedValues';
import { useUpdateString } from '@/utils/hooks/useReportEdits';
import { countCharacters } from '@/utils/text';

import { DictatedValueList } from './DictatedValueList';

interface DictationSheetProps {
  details: ReportDetails;
  measurement: StringMeasurement;
  onClose(): void;
}

export function DictationSheet(props: DictationSheetProps) {
  return (
    <Portal>
      <DictationPanel {...props} />
    </Portal>
  );
}

function DictationPanel({ details, measurement, onClose }: DictationSheetProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { haptics } = useServices();
  const { showDialog } = useDialog();
  const { updateString } = useUpdateString(details.report.id, measurement.id);
  const [text, setText] = useState('');

  const excessCount = countCharacters(text) - TEXT_LIMITS.note;
  const { readings, unrecognizedFragments } = parseDictatedReadings(excessCount > 0 ? '' : text);
  const changed = { ...measurement, ...completeStringChanges(details, measurement, readings) };
  const evaluation = evaluateString(getModuleSpec(details, changed), changed);
  const values = describeDictatedValues(
    { measurement, changed, readings, evaluation },
    localization,
  );

  function applyReadings() {
    updateString(readings);
    if (evaluation.flags.length > 0) haptics.signalWarning();
    else haptics.signalSuccess();
    onClose();
  }

  async function confirmClose() {
    const canClose =
      (values.length === 0 && excessCount <= 0) ||
      (await showDialog({
        title: t('dictation.discard.title'),
        message: t('dictation.discard.message'),
        confirmLabel: t('dictation.discard.confirm'),
        cancelLabel: t('dictation.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <SheetPanel
      title={t('dictation.title')}
      onDismiss={() => void confirmClose()}
      footer={
        <Button
          label={
            values.length > 0
              ? t('dictation.applyValues', { count: values.length })
              : t('dictation.apply')
          }
          isDisabled={values.length === 0}
          onPress={applyReadings}
        />
      }
    >
      <DictationInput
        name="dictatedReadings"
        label={t('dictation.readings')}
        isLabelHidden
        placeholder={t('dictation.hint')}
        multiline
        autoFocus
        autoCorrect={false}
        text={text}
        onChangeText={setText}
        error={
          excessCount > 0
            ? t('limit.text', { limit: TEXT_LIMITS.note, count: excessCount })
            : undefined
        }
      />
      {unrecognizedFragments.length > 0 && (
        <Notice
          colors={cardTones.warning}
          icon={CircleQuestionMarkIcon}
          message={t('dictation.unrecognized', { fragments: unrecognizedFragments.join(' · ') })}
        />
      )}
      {values.length > 0 ? (
        <DictatedValueList values={values} />
      ) : (
        <AppText variant="detail" color={cardColors.secondaryText}>
          {t('dictation.example', { sentence: t('dictation.exampleSentence') })}
        </AppText>
      )}
    </SheetPanel>
  );
}
