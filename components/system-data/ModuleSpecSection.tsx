import type { ReportProps } from '@/components/navigation/ReportLoader';
import { SolarPanelIcon } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { findMissingModuleFields } from '@/domain/workflow/requiredFields';
import type { ModuleSpec } from '@/types/report';
import { formatFieldValues, getModuleSpecName } from '@/utils/describeEquipment';
import { useAddEquipment } from '@/utils/hooks/useEquipment';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

import { EquipmentSection } from './EquipmentSection';

export function ModuleSpecSection({ details }: ReportProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { addModuleSpec } = useAddEquipment(details);

  function describeModuleSpec(moduleSpec: ModuleSpec, rowNumber: number) {
    const { id, reportId, quantity } = moduleSpec;
    const missingFields = findMissingModuleFields(moduleSpec);
    const name = getModuleSpecName(moduleSpec, rowNumber, localization);
    return {
      title: joinParts([quantity !== null && `${quantity} ×`, name], ' '),
      detail: formatFieldValues(
        moduleSpec,
        ['pmaxW', 'vocStcV', 'iscStcA', 'betaVocPctPerK'],
        localization,
      ),
      missingCount: missingFields.length,
      href: routes.moduleSpec(reportId, id, missingFields[0]),
    };
  }

  return (
    <EquipmentSection
      name="moduleSpecs"
      title={t('moduleSpec.section')}
      icon={SolarPanelIcon}
      rows={details.moduleSpecs}
      describeRow={describeModuleSpec}
      addLabel={t('moduleSpec.add')}
      onAdd={addModuleSpec}
    />
  );
}
