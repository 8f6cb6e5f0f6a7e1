import { PEAK_POWER_TOLERANCE_PCT } from '@/constants/checkLimits';
import { checkPeakPower } from '@/domain/checks/peakPower';
import { createParagraph } from '@/pdf/layout/blocks';
import { createStatus, createText } from '@/pdf/layout/content';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';

import { createSection, getSectionTitle } from './createSection';
import { createInverterTable, createModuleTable } from './equipmentTables';

export function createSystemSection(context: ReportContext): Block[] {
  const { details, localization } = context;
  const blocks = [
    createPeakPower(context),
    ...createModuleTable(details.moduleSpecs, localization),
    ...createInverterTable(details.inverters, localization),
  ];
  return createSection(getSectionTitle('system', localization), blocks, localization);
}

function createPeakPower({ details, localization }: ReportContext): Block {
  const { t, formatNumber } = localization;
  const enteredKwp = details.report.peakPowerKwp;
  const check = checkPeakPower(details.moduleSpecs, enteredKwp);
  const formatKwp = (valueKwp: number | null) =>
    valueKwp === null ? t('common.notRecorded') : `${formatNumber(valueKwp)}\u00A0kWp`;

  const comparison = t('pdf:system.peakPower', {
    entered: formatKwp(enteredKwp),
    computed: formatKwp(check?.computedKwp ?? null),
  });
  const warning = check?.hasWarning
    ? t('pdf:system.peakPowerWarning', { tolerance: PEAK_POWER_TOLERANCE_PCT })
    : '';
  return createParagraph([createText(comparison), createStatus(warning, 'warning', 'strong')]);
}
