import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { TEXT } from '../../../constant/text';
import { useColumnStyle } from '../../../hooks/useColumnStyle';
import { spacing } from '../../../utils/theme';

interface DetailProps {
  label: string;
  value?: string | null;
  /** Shown in place of `value`. */
  children?: ReactNode;
}

/** A labeled value. It goes in a DetailRow. */
export default function Detail({ label, value, children }: DetailProps) {
  const column = useColumnStyle(128);
  return (
    <View style={[styles.detail, column]}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children ??
        (value ? (
          <AppText weight="medium" selectable>
            {value}
          </AppText>
        ) : (
          <AppText color="textSecondary">
            {TEXT.patients.chart.notEntered}
          </AppText>
        ))}
    </View>
  );
}

export function DetailRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  detail: { gap: spacing.xxs },
});
