import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True where large figures need a smaller size to fit on one line. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
