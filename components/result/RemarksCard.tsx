import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { DictationInputHandle } from '@/components/form/DictationInput';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { TextField } from '@/components/form/TextField';
import { MicIcon } from '@/constants/icons';
import { TEXT_LIMITS } from '@/constants/limits';
import { sizes } from '@/constants/theme';
import type { Report } from '@/types/report';
import { useUpdateReport } from '@/utils/hooks/useReportEdits';

export function RemarksCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { setReportField } = useUpdateReport(report.id);
  const isReadOnly = useContext(ReadOnlyContext);
  const inputRef = useRef<DictationInputHandle>(null);
  return (
    <Card
      title={t('field.remarks')}
      accessory={
        !isReadOnly && (
          <Button
            variant="secondary"
            icon={MicIcon}
            label={t('dictation.action')}
            onPress={() => inputRef.current?.startDictation()}
            style={styles.button}
          />
        )
      }
    >
      <TextField
        ref={inputRef}
        name="remarks"
        isLabelHidden
        multiline
        maxLength={TEXT_LIMITS.remarks}
        placeholder={t('placeholder.remarks')}
        value={report.remarks}
        onChange={setReportField}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 0, minHeight: sizes.touchTarget } });
