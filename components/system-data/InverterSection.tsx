import type { ReportProps } from '@/components/navigation/ReportLoader';
import { PlugZapIcon } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { findMissingInverterFields } from '@/domain/workflow/requiredFields';
import type { Inverter } from '@/types/report';
import { formatFieldValues, getInverterName } from '@/utils/describeEquipment';
import { useAddEquipment } from '@/utils/hooks/useEquipment';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

import { EquipmentSection } from './EquipmentSection';

export function InverterSection({ details }: ReportProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { addInverter } = useAddEquipment(details);

  function describeInverter(inverter: Inverter, rowNumber: number) {
    const { id, reportId, mpptCount, serial } = inverter;
    const missingFields = findMissingInverterFields(inverter);
    return {
      title: getInverterName(inverter, rowNumber, localization),
      detail: joinParts([
        formatFieldValues(inverter, ['ratedAcKw'], localization),
        mpptCount !== null && t('count.mppts', { count: mpptCount }),
        serial,
      ]),
      missingCount: missingFields.length,
      href: routes.inverter(reportId, id, missingFields[0]),
    };
  }

  return (
    <EquipmentSection
      name="inverters"
      title={t('inverter.section')}
      icon={PlugZapIcon}
      rows={details.inverters}
      describeRow={describeInverter}
      addLabel={t('inverter.add')}
      onAdd={addInverter}
    />
  );
}
