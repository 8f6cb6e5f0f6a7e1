import type { TestVoltage } from '@/types/report';

export const VOC_TOLERANCE_PCT = 5;
export const ISC_TOLERANCE_PCT = 10;
export const PEAK_POWER_TOLERANCE_PCT = 5;
export const MIN_ISC_IRRADIANCE_WM2 = 400;

export const STC_IRRADIANCE_WM2 = 1000;
export const STC_TEMPERATURE_C = 25;

export const TEST_VOLTAGES: TestVoltage[] = [250, 500, 1000];
export const MIN_INSULATION_MOHM: Record<TestVoltage, number> = { 250: 0.5, 500: 1, 1000: 1 };
