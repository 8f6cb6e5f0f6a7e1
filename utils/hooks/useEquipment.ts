import { router } from 'expo-router';

import { useDialog } from '@/contexts/DialogContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  createInverter,
  createModuleSpec,
  createRowIdentity,
  duplicateInverter,
} from '@/domain/editing/createRows';
import { createInverterDeletionEdits } from '@/domain/editing/dependentEdits';
import type { Inverter, ReportDetails } from '@/types/report';
import { listStringLabels } from '@/utils/describeEquipment';
import { navigateBack, routes } from '@/utils/routes';

import { useCanAddRows } from './useCanAddRows';
import { useEditReport } from './useReportEdits';

/** Each function adds a row and opens its form. */
export function useAddEquipment(details: ReportDetails) {
  const { generateId } = useServices();
  const reportId = details.report.id;
  const editReport = useEditReport(reportId);
  const canAddRows = useCanAddRows();

  function addModuleSpec() {
    if (!canAddRows(details, 'moduleSpecs')) return;
    const row = createModuleSpec(createRowIdentity(generateId(), reportId, details.moduleSpecs));
    editReport(() => [{ kind: 'insert', collection: 'moduleSpecs', row }]);
    router.push(routes.moduleSpec(reportId, row.id));
  }

  function addInverter() {
    if (!canAddRows(details, 'inverters')) return;
    const row = createInverter(createRowIdentity(generateId(), reportId, details.inverters));
    editReport(() => [{ kind: 'insert', collection: 'inverters', row }]);
    router.push(routes.inverter(reportId, row.id));
  }

  function addInverterCopy(source: Inverter) {
    if (!canAddRows(details, 'inverters')) return;
    const row = duplicateInverter(
      createRowIdentity(generateId(), reportId, details.inverters),
      source,
    );
    editReport(() => [{ kind: 'insert', collection: 'inverters', row }]);
    router.replace(routes.inverter(reportId, row.id, 'serial'));
  }

  return { addModuleSpec, addInverter, addInverterCopy };
}

/** Returns a function that deletes a row after asking, or names the strings that still use it. */
export function useDeleteEquipment(
  details: ReportDetails,
  collection: 'moduleSpecs' | 'inverters',
) {
  const localization = useLocalization();
  const { t } = localization;
  const { showDialog, confirmDeletion } = useDialog();
  const editReport = useEditReport(details.report.id);
  const foreignKey = collection === 'inverters' ? 'inverterId' : 'moduleSpecId';

  return async (id: string) => {
    const strings = details.strings.filter((measurement) => measurement[foreignKey] === id);
    if (strings.length > 0) {
      const labels = listStringLabels(strings, localization);
      await showDialog({
        title: t(`equipment.${collection}.inUse`),
        message: t('equipment.inUse', { labels, count: strings.length }),
      });
    } else if (
      await confirmDeletion(
        t(`equipment.${collection}.confirmDelete`),
        t('equipment.deleteMessage'),
      )
    ) {
      navigateBack(routes.step(details.report.id, 'system-data'));
      editReport((current) =>
        collection === 'inverters'
          ? createInverterDeletionEdits(current, id)
          : [{ kind: 'delete', collection, id }],
      );
    }
  };
}
