import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** 1 asks for the next photo, −1 for the previous one. */
export type SwipeHandler = (direction: 1 | -1) => void;

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch and double tap zoom. Dragging moves a zoomed photo, and otherwise swipes. */
export function useZoomGesture(onSwipe: SwipeHandler) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function movePhoto(changeX: number, changeY: number) {
    'worklet';
    const maxOffsetX = (size.get().width * (scale.get() - 1)) / 2;
    const maxOffsetY = (size.get().height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -maxOffsetX, maxOffsetX));
    offsetY.set(clamp(offsetY.get() + changeY, -maxOffsetY, maxOffsetY));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    movePhoto(0, 0);
  });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .withTestId('photo-pan')
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) movePhoto(changeX, changeY);
      else offsetX.set(offsetX.get() + changeX);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      if (scale.get() > 1) return;
      offsetX.set(withTiming(0));
      if (isSuccessful && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    size.set({ width: layout.width, height: layout.height });
  }

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle, handleLayout };
}
