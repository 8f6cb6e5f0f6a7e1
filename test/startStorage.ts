import { openStorage } from '@/storage/openStorage';
import type { ReportDetails } from '@/types/report';

import { createFakeDevice, type FakeDevice } from './fakes/createFakeDevice';
import { storeReport } from './storeReport';

/** Opens the storage on a new device that holds `storedReports`. The logs start empty. */
export async function startStorage(...storedReports: ReportDetails[]) {
  const device = createFakeDevice();
  for (const details of storedReports) await storeReport(device, details);
  return { device, ...(await restartStorage(device)) };
}

/** Discards all memory and opens the storage on the same data. The logs start empty. */
export async function restartStorage(device: FakeDevice) {
  device.restart();
  const storage = await openStorage(device.services);
  device.statementLog.length = 0;
  device.operationLog.length = 0;
  return storage;
}

export async function loadAfterRestart(device: FakeDevice, reportId: string) {
  const { reports } = await restartStorage(device);
  return reports.loadReport(reportId);
}
