import type { InspectorProfile } from '@/types/profile';
import type { Instrument } from '@/types/report';

import { isBlank } from './requiredFields';

export function isProfileComplete({ name, company }: InspectorProfile): boolean {
  return !isBlank(name) && !isBlank(company);
}

export function pickInstrument(source: Instrument): Instrument {
  const { instrumentMake, instrumentModel, instrumentSerial, calibrationDate } = source;
  return { instrumentMake, instrumentModel, instrumentSerial, calibrationDate };
}

export function isInstrumentBlank(source: Instrument): boolean {
  return Object.values(pickInstrument(source)).every(isBlank);
}

export function isSameInstrument(left: Instrument, right: Instrument): boolean {
  return JSON.stringify(pickInstrument(left)) === JSON.stringify(pickInstrument(right));
}
