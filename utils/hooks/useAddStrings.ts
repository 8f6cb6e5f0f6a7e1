import { useServices } from '@/contexts/ServicesContext';
import {
  createFollowingString,
  createInverterStrings,
  createString,
  listMissingStringMppts,
  type InverterLayout,
} from '@/domain/editing/createStrings';
import type { Inverter, ReportDetails, StringMeasurement } from '@/types/report';

import { useCanAddRows } from './useCanAddRows';
import { useEditReport } from './useReportEdits';

/** Each function returns null or false if it added nothing. */
export function useAddStrings(details: ReportDetails) {
  const { generateId } = useServices();
  const editReport = useEditReport(details.report.id);
  const canAddRows = useCanAddRows();

  function insertStrings(rows: StringMeasurement[]) {
    editReport(() => rows.map((row) => ({ kind: 'insert', collection: 'strings', row })));
  }

  function addStringAfter(previous: StringMeasurement): StringMeasurement | null {
    if (!canAddRows(details, 'strings')) return null;
    const measurement = createFollowingString(details, generateId(), previous);
    insertStrings([measurement]);
    return measurement;
  }

  function addStringToInverter({ id: inverterId }: Inverter): StringMeasurement | null {
    const previous = details.strings.filter((row) => row.inverterId === inverterId).at(-1);
    if (previous) return addStringAfter(previous);
    const [moduleSpec] = details.moduleSpecs;
    if (!moduleSpec || !canAddRows(details, 'strings')) return null;
    const measurement = createString(details, generateId(), {
      inverterId,
      mppt: 1,
      moduleSpec,
      moduleCount: null,
    });
    insertStrings([measurement]);
    return measurement;
  }

  function setUpInverter(inverter: Inverter, layout: InverterLayout): boolean {
    const addedCount = listMissingStringMppts(details, inverter, layout.stringsPerMppt).length;
    if (!canAddRows(details, 'strings', addedCount)) return false;
    insertStrings(createInverterStrings(details, inverter, layout, generateId));
    return true;
  }

  return { addStringAfter, addStringToInverter, setUpInverter };
}
