import { useWindowDimensions } from 'react-native';

const MIN_WIDE_SCREEN_WIDTH = 360;

/** True where two labeled buttons or large figures do not fit side by side. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_SCREEN_WIDTH;
}
