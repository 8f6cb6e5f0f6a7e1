import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { INSTRUMENT_FIELD_ORDER, InstrumentFields } from '@/components/form/InstrumentFields';
import { TextField } from '@/components/form/TextField';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { GaugeIcon, SunIcon } from '@/constants/icons';
import { usePrefillInstrument } from '@/utils/hooks/usePrefillInstrument';
import { useUpdateReport } from '@/utils/hooks/useReportEdits';

const FIELD_ORDER = ['weather', ...INSTRUMENT_FIELD_ORDER];

export function ConditionsScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const { report } = details;
  const { setReportField } = useUpdateReport(report.id);
  usePrefillInstrument(report.id);
  return (
    <DetailScreen
      details={details}
      stepId="measurements"
      title={t('conditions.shortTitle')}
      subtitle={t('conditions.title')}
    >
      <Form fieldOrder={FIELD_ORDER}>
        <Card title={t('field.weather')} icon={SunIcon}>
          <TextField
            name="weather"
            isLabelHidden
            placeholder={t('placeholder.weather')}
            value={report.weather}
            onChange={setReportField}
          />
        </Card>
        <Card title={t('instrument.title')} icon={GaugeIcon}>
          <InstrumentFields instrument={report} onChange={setReportField} />
        </Card>
      </Form>
    </DetailScreen>
  );
}
