import { useWindowDimensions, type ViewStyle } from 'react-native';

/** The style of a column in a wrapping row. `minWidth` grows with the system text size. */
export function useColumnStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}
