import { Keyboard } from 'react-native';

import { Notice } from '@/components/Notice';
import { PEAK_POWER_TOLERANCE_PCT } from '@/constants/checkLimits';
import { CircleCheckIcon, InfoIcon, TriangleAlertIcon } from '@/constants/icons';
import { cardTones } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { checkPeakPower } from '@/domain/checks/peakPower';
import { NUMERIC_FIELDS } from '@/domain/input/numericFields';
import { isReportLocked } from '@/domain/workflow/signing';
import type { ReportDetails } from '@/types/report';

interface PeakPowerNoticeProps {
  details: ReportDetails;
  onUseValue(kwp: number): void;
}

const ICONS = { info: InfoIcon, ok: CircleCheckIcon, warning: TriangleAlertIcon };

export function PeakPowerNotice({ details, onUseValue }: PeakPowerNoticeProps) {
  const { t, formatNumber, formatFixed, formatDeviationMagnitude } = useLocalization();
  const enteredKwp = details.report.peakPowerKwp;
  const check = checkPeakPower(details.moduleSpecs, enteredKwp);
  const isLocked = isReportLocked(details);
  if (!check) {
    if (isLocked) return null;
    return <Notice colors={cardTones.neutral} icon={InfoIcon} message={t('peakPower.noModules')} />;
  }

  const { computedKwp, deviationPct, hasWarning } = check;
  const computed = Number.isInteger(computedKwp)
    ? formatFixed(computedKwp, 1)
    : formatNumber(computedKwp);
  const message =
    hasWarning && deviationPct !== null
      ? t(deviationPct < 0 ? 'peakPower.less' : 'peakPower.more', {
          computed,
          deviation: formatDeviationMagnitude({
            deviationPct,
            tolerancePct: PEAK_POWER_TOLERANCE_PCT,
          }),
        })
      : t('peakPower.computed', { computed });

  function applyComputedValue() {
    // A focused field would keep showing its own text.
    Keyboard.dismiss();
    onUseValue(computedKwp);
  }

  const isUsable =
    !isLocked && enteredKwp !== computedKwp && computedKwp <= NUMERIC_FIELDS.peakPowerKwp.max;
  const comparedTone = hasWarning ? 'warning' : 'ok';
  const tone = enteredKwp === null ? 'info' : comparedTone;
  return (
    <Notice
      colors={cardTones[tone]}
      icon={ICONS[tone]}
      message={message}
      action={
        isUsable
          ? { label: t('peakPower.use', { computed }), onPress: applyComputedValue }
          : undefined
      }
    />
  );
}
