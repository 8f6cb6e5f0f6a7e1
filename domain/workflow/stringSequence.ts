import { assessString, getModuleSpec, sortStrings } from '@/domain/checks/assessStrings';
import type { ReportDetails, StringMeasurement } from '@/types/report';

/** The next open string after `stringId`, continuing from the first one at the end. */
export function findNextOpenString(
  details: ReportDetails,
  stringId: string,
): StringMeasurement | undefined {
  const { precedingStrings, followingStrings } = splitStrings(details, stringId);
  return [...followingStrings, ...precedingStrings].find(
    (candidate) => assessString(getModuleSpec(details, candidate), candidate).status === 'open',
  );
}

/** Irradiance and temperature of the nearest earlier string that has both. */
export function findPreviousConditions(details: ReportDetails, stringId: string) {
  const { precedingStrings, followingStrings } = splitStrings(details, stringId);
  const candidates = [...followingStrings, ...precedingStrings].reverse();
  for (const { irradianceWm2, moduleTempC } of candidates) {
    if (irradianceWm2 !== null && moduleTempC !== null) return { irradianceWm2, moduleTempC };
  }
  return null;
}

export function findPeerStrings({ strings }: ReportDetails, measurement: StringMeasurement) {
  return strings.filter(
    ({ id, moduleSpecId }) => id !== measurement.id && moduleSpecId === measurement.moduleSpecId,
  );
}

function splitStrings(details: ReportDetails, stringId: string) {
  const strings = sortStrings(details);
  const index = strings.findIndex(({ id }) => id === stringId);
  return { precedingStrings: strings.slice(0, index), followingStrings: strings.slice(index + 1) };
}
