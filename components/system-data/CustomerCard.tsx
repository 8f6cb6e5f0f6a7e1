import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { UserIcon } from '@/constants/icons';
import type { Report } from '@/types/report';
import { useUpdateReport } from '@/utils/hooks/useReportEdits';

export function CustomerCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { setReportField } = useUpdateReport(report.id);
  const textProps = {
    onChange: setReportField,
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const;
  return (
    <Card title={t('systemData.customer')} icon={UserIcon}>
      <TextField name="customerName" value={report.customerName} {...textProps} />
      <TextField
        name="customerContact"
        value={report.customerContact}
        {...textProps}
        autoCapitalize="none"
        placeholder={t('placeholder.contact')}
      />
      <TextField name="siteStreet" value={report.siteStreet} {...textProps} />
      <FieldRow>
        <TextField
          name="sitePostcode"
          value={report.sitePostcode}
          {...textProps}
          autoCapitalize="characters"
          keyboardType="numbers-and-punctuation"
        />
        <TextField name="siteCity" value={report.siteCity} {...textProps} />
      </FieldRow>
    </Card>
  );
}
