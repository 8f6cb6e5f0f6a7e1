import { memo, useContext } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { SuggestionChip } from '@/components/form/SuggestionChip';
import { TEST_VOLTAGES } from '@/constants/checkLimits';
import { CopyIcon } from '@/constants/icons';
import { cardColors, cardTones } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { StringHint } from '@/domain/checks/diagnoseString';
import type { CheckStatus, StringEvaluation } from '@/domain/checks/evaluateString';
import type { StringChanges } from '@/domain/editing/dependentEdits';
import type { StringMeasurement, TestVoltage } from '@/types/report';

import { CheckBadge } from './CheckBadges';
import { HintNotices } from './HintNotices';
import { InsulationField } from './InsulationField';

interface InsulationCardProps {
  measurement: StringMeasurement;
  evaluation: StringEvaluation;
  hints: StringHint[];
  onUpdate(changes: StringChanges): void;
}

export function InsulationCard({ measurement, evaluation, hints, onUpdate }: InsulationCardProps) {
  const { t, formatNumber } = useLocalization();
  const isReadOnly = useContext(ReadOnlyContext);
  const { insPosMOhm, insPosIsOverRange, insNegMOhm, insNegIsOverRange, insTestVoltageV } =
    measurement;
  const status = combineStatuses(evaluation.insulationPositive, evaluation.insulationNegative);

  return (
    <Card title={t('check.title.insulation')} accessory={<CheckBadge status={status} />}>
      <TestVoltageField value={insTestVoltageV} onUpdate={onUpdate} />
      <HintNotices hints={hints} />
      <InsulationField
        name="insPosMOhm"
        value={insPosMOhm}
        isOverRange={insPosIsOverRange}
        isFlagged={evaluation.insulationPositive === 'flagged'}
        onUpdate={onUpdate}
      />
      <InsulationField
        name="insNegMOhm"
        value={insNegMOhm}
        isOverRange={insNegIsOverRange}
        isFlagged={evaluation.insulationNegative === 'flagged'}
        onUpdate={onUpdate}
      />
      <AppText
        variant="label"
        color={status === 'flagged' ? cardTones.error.text : cardColors.secondaryText}
      >
        {t('insulation.minimum', {
          minimum: formatNumber(evaluation.minInsulationMOhm),
          voltage: insTestVoltageV,
        })}
      </AppText>
      {!isReadOnly && insPosMOhm !== null && insNegMOhm === null && (
        <SuggestionChip
          icon={CopyIcon}
          label={t('insulation.copy')}
          onPress={() => onUpdate({ insNegMOhm: insPosMOhm, insNegIsOverRange: insPosIsOverRange })}
        />
      )}
    </Card>
  );
}

function combineStatuses(positive: CheckStatus, negative: CheckStatus): CheckStatus {
  if (positive === 'flagged' || negative === 'flagged') return 'flagged';
  return positive === 'ok' && negative === 'ok' ? 'ok' : 'not_evaluated';
}

const TestVoltageField = memo(function TestVoltageField({
  value,
  onUpdate,
}: { value: TestVoltage } & Pick<InsulationCardProps, 'onUpdate'>) {
  const { t } = useLocalization();
  return (
    <ChoiceField
      name="insTestVoltageV"
      label={t('field.insTestVoltageV')}
      segments={TEST_VOLTAGES.map((voltage) => ({ value: voltage, label: `${voltage} V` }))}
      value={value}
      onChange={(insTestVoltageV) => onUpdate({ insTestVoltageV })}
    />
  );
});
