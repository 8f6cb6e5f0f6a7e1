import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { ISC_TOLERANCE_PCT, VOC_TOLERANCE_PCT } from '@/constants/checkLimits';
import type { StringHint } from '@/domain/checks/diagnoseString';
import type { DeviationCheck } from '@/domain/checks/evaluateString';
import type { ModuleSpec } from '@/types/report';

import { DeviationBadge } from './CheckBadges';
import { ExpectedValue } from './ExpectedValue';
import { HintNotices } from './HintNotices';
import { NotEvaluatedNotice } from './NotEvaluatedNotice';
import { ToleranceGauge } from './ToleranceGauge';

interface ComparisonCardProps {
  name: 'vocV' | 'iscA';
  value: number | null;
  check: DeviationCheck;
  hints: StringHint[];
  moduleSpec: ModuleSpec;
  onChange(name: 'vocV' | 'iscA', value: number | null): void;
}

const TOLERANCES_PCT = { vocV: VOC_TOLERANCE_PCT, iscA: ISC_TOLERANCE_PCT };

/** A reading beside its expected value, with the live check below. */
export function ComparisonCard({
  name,
  value,
  check,
  hints,
  moduleSpec,
  onChange,
}: ComparisonCardProps) {
  const { t } = useTranslation();
  return (
    <Card title={t(`check.title.${name}`)} accessory={<DeviationBadge check={check} />}>
      <FieldRow>
        <NumberField
          name={name}
          value={value}
          isFlagged={check.status === 'flagged'}
          onChange={onChange}
        />
        <ExpectedValue name={name} value={check.expected} />
      </FieldRow>
      {check.status === 'not_evaluated' && check.reason !== 'reading_missing' ? (
        <NotEvaluatedNotice reason={check.reason} moduleSpec={moduleSpec} />
      ) : (
        <ToleranceGauge check={check} tolerancePct={TOLERANCES_PCT[name]} />
      )}
      <HintNotices hints={hints} />
    </Card>
  );
}
