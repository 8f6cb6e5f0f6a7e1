import { useContext } from 'react';

import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { SuggestionChip } from '@/components/form/SuggestionChip';
import { CalendarIcon } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { suggestNextInspectionDate } from '@/domain/dates';
import type { Report } from '@/types/report';
import { useUpdateReport } from '@/utils/hooks/useReportEdits';

export function NextInspectionCard({ report }: { report: Report }) {
  const { t, formatDate } = useLocalization();
  const { setReportField } = useUpdateReport(report.id);
  const isReadOnly = useContext(ReadOnlyContext);
  const suggestedDate = suggestNextInspectionDate(report.inspectionDate);
  return (
    <Card>
      <DateField
        name="nextInspectionDate"
        value={report.nextInspectionDate}
        onChange={setReportField}
        onClear={setReportField}
      />
      {!isReadOnly && report.nextInspectionDate !== suggestedDate && (
        <SuggestionChip
          icon={CalendarIcon}
          label={t('resultStep.suggestedDate', { date: formatDate(suggestedDate) })}
          onPress={() => setReportField('nextInspectionDate', suggestedDate)}
        />
      )}
    </Card>
  );
}
