import { getModuleSpec } from '@/domain/checks/assessStrings';
import { recommendTestVoltage } from '@/domain/checks/testVoltage';
import type { Inverter, ModuleSpec, ReportDetails, StringMeasurement } from '@/types/report';

import { createRowIdentity } from './createRows';
import { generateStringLabel } from './stringLabels';

interface StringSetup {
  inverterId: string;
  mppt: number;
  moduleSpec: ModuleSpec;
  moduleCount: number | null;
}

export interface InverterLayout {
  moduleSpec: ModuleSpec;
  stringsPerMppt: number;
  moduleCount: number;
}

export function createString(
  details: ReportDetails,
  id: string,
  { inverterId, mppt, moduleSpec, moduleCount }: StringSetup,
): StringMeasurement {
  return {
    ...createRowIdentity(id, details.report.id, details.strings),
    inverterId,
    mppt,
    label: generateStringLabel(details, { inverterId, mppt }),
    moduleSpecId: moduleSpec.id,
    moduleCount,
    polarityOk: null,
    vocV: null,
    iscA: null,
    irradianceWm2: null,
    moduleTempC: null,
    insTestVoltageV: recommendTestVoltage(moduleSpec, moduleCount),
    isTestVoltageChosen: false,
    insPosMOhm: null,
    insPosIsOverRange: false,
    insNegMOhm: null,
    insNegIsOverRange: false,
    earthContinuityOhm: null,
  };
}

/** Like `previous`, without its readings, on the inverter's next empty MPPT or else the same one. */
export function createFollowingString(
  details: ReportDetails,
  id: string,
  previous: StringMeasurement,
): StringMeasurement {
  const { inverterId, moduleCount, insTestVoltageV } = previous;
  const inverter = details.inverters.find((candidate) => candidate.id === inverterId);
  const emptyMppts = inverter ? findEmptyMppts(details, inverter) : [];
  const mppt = emptyMppts.find((candidate) => candidate > previous.mppt) ?? emptyMppts[0];
  const measurement = createString(details, id, {
    inverterId,
    mppt: mppt ?? previous.mppt,
    moduleSpec: getModuleSpec(details, previous),
    moduleCount,
  });
  const isTestVoltageChosen = insTestVoltageV !== measurement.insTestVoltageV;
  return { ...measurement, insTestVoltageV, isTestVoltageChosen };
}

/** The strings that are missing for every MPPT of `inverter` to have `stringsPerMppt`. */
export function createInverterStrings(
  details: ReportDetails,
  inverter: Inverter,
  { moduleSpec, stringsPerMppt, moduleCount }: InverterLayout,
  generateId: () => string,
): StringMeasurement[] {
  const strings = [...details.strings];
  for (const mppt of listMissingStringMppts(details, inverter, stringsPerMppt)) {
    const setup = { inverterId: inverter.id, mppt, moduleSpec, moduleCount };
    strings.push(createString({ ...details, strings }, generateId(), setup));
  }
  return strings.slice(details.strings.length);
}

/** The MPPT number of each string that `createInverterStrings` would create. */
export function listMissingStringMppts(
  details: ReportDetails,
  inverter: Inverter,
  stringsPerMppt: number,
): number[] {
  const strings = details.strings.filter(({ inverterId }) => inverterId === inverter.id);
  return listMppts(details, inverter).flatMap((mppt) => {
    const existingCount = strings.filter((measurement) => measurement.mppt === mppt).length;
    return Array.from({ length: Math.max(0, stringsPerMppt - existingCount) }, () => mppt);
  });
}

/** While the MPPT count is missing, the MPPTs in use are known to exist, and always the first. */
export function listMppts({ strings }: ReportDetails, inverter: Inverter): number[] {
  const usedMppts = strings
    .filter(({ inverterId }) => inverterId === inverter.id)
    .map(({ mppt }) => mppt);
  const mpptCount = inverter.mpptCount ?? Math.max(1, ...usedMppts);
  return Array.from({ length: mpptCount }, (_, index) => index + 1);
}

function findEmptyMppts(details: ReportDetails, inverter: Inverter): number[] {
  return listMissingStringMppts(details, inverter, 1);
}
