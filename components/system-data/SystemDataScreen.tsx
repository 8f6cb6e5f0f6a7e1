import { Form } from '@/components/form/Form';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { StepScreen } from '@/components/screen/StepScreen';

import { CustomerCard } from './CustomerCard';
import { InverterSection } from './InverterSection';
import { ModuleSpecSection } from './ModuleSpecSection';
import { SystemCard } from './SystemCard';

const FIELD_ORDER = [
  'customerName',
  'customerContact',
  'siteStreet',
  'sitePostcode',
  'siteCity',
  'gridRef',
  'peakPowerKwp',
];

export function SystemDataScreen({ details }: ReportProps) {
  return (
    <StepScreen details={details} stepId="system-data">
      <Form fieldOrder={FIELD_ORDER}>
        <CustomerCard report={details.report} />
        <SystemCard details={details} />
        <ModuleSpecSection details={details} />
        <InverterSection details={details} />
      </Form>
    </StepScreen>
  );
}
