import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;

/** Whether the screen is too narrow, for its font size, for the widest rows of controls. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
