import { useImperativeHandle, useMemo, useState } from 'react';

import { drawSamplePhoto } from '@/dev/samples/drawSamplePhoto';
import type { ViewfinderProps } from '@/types/services';

import { encodeCanvas } from './blobs';

/** Larger than a stored photo, so that the app has to resize it. */
const SENSOR_SIZE_PX = [1920, 2560] as const;
const VIEWFINDER_SIZE_PX = [768, 1024] as const;

/** Shows a drawn scene, and the next one after each photo. */
export function Viewfinder({ ref, isTorchOn, onReady }: ViewfinderProps) {
  const [seed, setSeed] = useState(1);
  const sceneUri = useMemo(
    () => drawSamplePhoto(seed, ...VIEWFINDER_SIZE_PX).toDataURL('image/jpeg'),
    [seed],
  );

  useImperativeHandle(ref, () => ({
    capturePhoto() {
      setSeed(seed + 1);
      return encodeCanvas(drawSamplePhoto(seed, ...SENSOR_SIZE_PX), 'jpeg');
    },
  }));

  const filter = isTorchOn ? 'brightness(1.3)' : 'none';
  return <img src={sceneUri} alt="" style={{ ...IMAGE_STYLE, filter }} onLoad={onReady} />;
}

const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
