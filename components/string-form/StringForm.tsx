import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { NumberField } from '@/components/form/NumberField';
import { getModuleSpec } from '@/domain/checks/assessStrings';
import { diagnoseString, type StringHint } from '@/domain/checks/diagnoseString';
import { evaluateString } from '@/domain/checks/evaluateString';
import { findPeerStrings } from '@/domain/workflow/stringSequence';
import type { ReportDetails, StringMeasurement } from '@/types/report';
import { useUpdateString } from '@/utils/hooks/useReportEdits';

import { ComparisonCard } from './ComparisonCard';
import { InsulationCard } from './InsulationCard';
import { IrradianceCard } from './IrradianceCard';
import { PolarityField } from './PolarityField';
import { WiringSection } from './WiringSection';

interface StringFormProps {
  details: ReportDetails;
  measurement: StringMeasurement;
  children: ReactNode;
}

const FIELD_ORDER = [
  'label',
  'moduleCount',
  'irradianceWm2',
  'moduleTempC',
  'vocV',
  'iscA',
  'insPosMOhm',
  'insNegMOhm',
  'earthContinuityOhm',
];
/** The footer, and the gauge and a hint below the field. */
const KEYBOARD_CLEARANCE = 215;

const CHECK_BY_HINT_KIND = {
  optimizer_voltage: 'voc',
  low_irradiance: 'voc',
  module_count_mismatch: 'voc',
  below_peer_strings: 'voc',
  parallel_strings: 'isc',
  test_voltage_too_low: 'insulation',
} satisfies Record<StringHint['kind'], string>;

export function StringForm({ details, measurement, children }: StringFormProps) {
  const { t } = useTranslation();
  const { updateString, setStringField } = useUpdateString(details.report.id, measurement.id);
  const moduleSpec = getModuleSpec(details, measurement);
  const evaluation = evaluateString(moduleSpec, measurement);
  const hints = diagnoseString(moduleSpec, measurement, findPeerStrings(details, measurement));
  const getHints = (checkName: string) =>
    hints.filter(({ kind }) => CHECK_BY_HINT_KIND[kind] === checkName);

  return (
    <Form fieldOrder={FIELD_ORDER} keyboardClearance={KEYBOARD_CLEARANCE}>
      <WiringSection details={details} measurement={measurement} />
      <IrradianceCard details={details} measurement={measurement}>
        <PolarityField value={measurement.polarityOk} onChange={setStringField} />
      </IrradianceCard>
      <ComparisonCard
        name="vocV"
        value={measurement.vocV}
        check={evaluation.voc}
        hints={getHints('voc')}
        moduleSpec={moduleSpec}
        onChange={setStringField}
      />
      <ComparisonCard
        name="iscA"
        value={measurement.iscA}
        check={evaluation.isc}
        hints={getHints('isc')}
        moduleSpec={moduleSpec}
        onChange={setStringField}
      />
      <InsulationCard
        measurement={measurement}
        evaluation={evaluation}
        hints={getHints('insulation')}
        onUpdate={updateString}
      />
      <Card>
        <NumberField
          name="earthContinuityOhm"
          label={t('string.earthContinuityOptional')}
          value={measurement.earthContinuityOhm}
          onChange={setStringField}
        />
      </Card>
      {children}
    </Form>
  );
}
