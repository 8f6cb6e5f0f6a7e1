import { Notice } from '@/components/Notice';
import { LightbulbIcon } from '@/constants/icons';
import { cardTones } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { StringHint } from '@/domain/checks/diagnoseString';
import type { Localization } from '@/utils/localization';

export function HintNotices({ hints }: { hints: StringHint[] }) {
  const localization = useLocalization();
  return hints.map((hint) => (
    <Notice
      key={hint.kind}
      colors={cardTones.warning}
      icon={LightbulbIcon}
      message={describeHint(hint, localization)}
    />
  ));
}

function describeHint(hint: StringHint, { t, formatNumber }: Localization): string {
  switch (hint.kind) {
    case 'optimizer_voltage':
      return t('hint.optimizerVoltage');
    case 'low_irradiance':
      return t('hint.lowIrradiance', { irradiance: formatNumber(hint.irradianceWm2) });
    case 'module_count_mismatch': {
      const { moduleCount, impliedModuleCount: count } = hint;
      return t(count < moduleCount ? 'hint.fewerModules' : 'hint.moreModules', {
        count,
        moduleCount,
      });
    }
    case 'below_peer_strings':
      return t('hint.belowPeers', { count: Math.round(hint.moduleShortfall) });
    case 'parallel_strings':
      return t('hint.parallelStrings', { number: hint.stringCount });
    case 'test_voltage_too_low':
      return t('hint.testVoltageTooLow', {
        voltage: hint.recommendedVoltageV,
        systemVoltage: formatNumber(hint.systemVoltageV),
      });
  }
}
