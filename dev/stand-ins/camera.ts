import { recordHandoff } from '@/dev/control/handoffs';
import { getSwitches } from '@/dev/control/switches';
import type { Camera, CameraPermission } from '@/types/services';

import { Viewfinder } from './Viewfinder';

export const camera: Camera = {
  getPermission,
  requestPermission: getPermission,
  openSettings: async () => recordHandoff({ kind: 'settings' }),
  Viewfinder,
};

async function getPermission(): Promise<CameraPermission> {
  return getSwitches().isCameraDenied ? 'denied' : 'granted';
}
