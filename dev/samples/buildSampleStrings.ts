import { evaluateString } from '@/domain/checks/evaluateString';
import { recommendTestVoltage } from '@/domain/checks/testVoltage';
import type { Inverter, ModuleSpec, OrderedRow, StringMeasurement } from '@/types/report';

import { createRandom } from './createRandom';
import type { SampleSite } from './sampleSite';

/** Readings scatter closely around their expected values, unless `site` replaces them. */
export function buildSampleStrings(
  site: SampleSite,
  moduleSpec: ModuleSpec,
  inverters: Inverter[],
  createIdentity: (sortIndex: number) => OrderedRow,
): StringMeasurement[] {
  const getRandom = createRandom(site.moduleCount);
  const addScatter = (value: number | null, spread: number, decimalCount: number) =>
    value && Number((value * (1 + (getRandom() - 0.6) * spread)).toFixed(decimalCount));

  const positions = inverters.flatMap(({ id, mpptCount }, inverterIndex) =>
    Array.from({ length: (mpptCount ?? 0) * site.stringsPerMppt }, (_, index) => {
      const mppt = Math.floor(index / site.stringsPerMppt) + 1;
      const label = `${inverterIndex + 1}.${mppt}.${(index % site.stringsPerMppt) + 1}`;
      return { inverterId: id, mppt, label };
    }),
  );

  return positions.map((position, sortIndex) => {
    const measurement: StringMeasurement = {
      ...createIdentity(sortIndex),
      ...position,
      moduleSpecId: moduleSpec.id,
      moduleCount: site.moduleCount,
      polarityOk: true,
      vocV: null,
      iscA: null,
      irradianceWm2: addScatter(site.irradianceWm2, 0.08, 0),
      moduleTempC: site.moduleTempC,
      insTestVoltageV: recommendTestVoltage(moduleSpec, site.moduleCount),
      isTestVoltageChosen: true,
      insPosMOhm: 199,
      insPosIsOverRange: true,
      insNegMOhm: 199,
      insNegIsOverRange: true,
      earthContinuityOhm: addScatter(0.22, 0.5, 2),
    };
    const { expectedVocV, expectedIscA } = evaluateString(moduleSpec, measurement);
    return {
      ...measurement,
      vocV: addScatter(expectedVocV, 0.025, 1),
      iscA: addScatter(expectedIscA, 0.06, 2),
      ...site.readingsByLabel[position.label],
    };
  });
}
