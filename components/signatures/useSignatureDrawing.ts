import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createStrokeEnd,
  createStrokeSegment,
  createStrokeStart,
  SIGNATURE_WIDTH,
  toViewBoxPoint,
} from '@/domain/signaturePath';

export type SignatureDrawing = ReturnType<typeof useSignatureDrawing>;

const EMPTY_DRAWING = { svgPath: '', length: 0 };

/** Points are drawn on the UI thread. React renders once per finished stroke. */
export function useSignatureDrawing(padName: string) {
  const [finishedDrawing, setFinishedDrawing] = useState(EMPTY_DRAWING);
  const padWidth = useSharedValue(SIGNATURE_WIDTH);
  const svgPath = useSharedValue('');
  const length = useSharedValue(0);
  const previousPoint = useSharedValue({ x: 0, y: 0 });

  const gesture = Gesture.Pan()
    // Activating on the first movement takes the touch away from the scroll view.
    .minDistance(0)
    .maxPointers(1)
    .withTestId(`signature-${padName}`)
    .onBegin(({ x, y }) => {
      const point = toViewBoxPoint({ x, y }, padWidth.get());
      svgPath.set(svgPath.get() + createStrokeStart(point));
      previousPoint.set(point);
    })
    .onUpdate(({ x, y }) => {
      const previous = previousPoint.get();
      const point = toViewBoxPoint({ x, y }, padWidth.get());
      svgPath.set(svgPath.get() + createStrokeSegment(previous, point));
      length.set(length.get() + Math.hypot(point.x - previous.x, point.y - previous.y));
      previousPoint.set(point);
    })
    .onFinalize(() => {
      svgPath.set(svgPath.get() + createStrokeEnd(previousPoint.get()));
      scheduleOnRN(setFinishedDrawing, { svgPath: svgPath.get(), length: length.get() });
    });

  const clear = useCallback(() => {
    svgPath.set('');
    length.set(0);
    setFinishedDrawing(EMPTY_DRAWING);
  }, [length, svgPath]);

  // The report can be edited on another screen. A stroke must not outlast what it was drawn for.
  useFocusEffect(useCallback(() => clear, [clear]));

  return {
    ...finishedDrawing,
    gesture,
    pathProps: useAnimatedProps(() => ({ d: svgPath.get() || 'M0 0' })),
    handleLayout: ({ nativeEvent }: LayoutChangeEvent) => padWidth.set(nativeEvent.layout.width),
    clear,
  };
}
