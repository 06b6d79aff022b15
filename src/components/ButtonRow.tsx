import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../utils/theme';

/** Buttons or chips side by side. They wrap when the text is large. */
export default function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
