import {
  ISC_TOLERANCE_PCT,
  MIN_INSULATION_MOHM,
  MIN_ISC_IRRADIANCE_WM2,
  TEST_VOLTAGES,
  VOC_TOLERANCE_PCT,
} from '@/constants/checkLimits';
import { createText } from '@/pdf/layout/content';
import { createRow } from '@/pdf/layout/createRow';
import { CONTENT_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import type { Block } from '@/pdf/layout/paginate';
import type { Localization } from '@/utils/localization';

const LABEL_WIDTH_PX = 156;

export function createLimits({ t, formatNumber }: Localization): Block[] {
  const values = {
    vocTolerance: VOC_TOLERANCE_PCT,
    iscTolerance: ISC_TOLERANCE_PCT,
    minIrradiance: MIN_ISC_IRRADIANCE_WM2,
    insulationMinimums: TEST_VOLTAGES.map((voltage) =>
      t('pdf:limits.minimum', { voltage, minimum: formatNumber(MIN_INSULATION_MOHM[voltage]) }),
    ).join(', '),
  };
  const checkNames = ['voc', 'isc', 'insulation', 'polarity', 'continuity'] as const;
  return checkNames.map((checkName, index) => {
    const label = createText(t(`pdf:limits.${checkName}.label`), 'caption');
    const rule = createText(t(`pdf:limits.${checkName}.rule`, values), 'detail');
    return createRow(
      [
        { widthPx: LABEL_WIDTH_PX, contents: [label] },
        { widthPx: CONTENT_WIDTH_PX - LABEL_WIDTH_PX, contents: [rule] },
      ],
      { className: 'ruled', paddingYPx: 4, keepsWithNext: index < checkNames.length - 1 },
    );
  });
}
