import { StyleSheet } from 'react-native';
import { spacing } from '../utils/theme';
import AppText from './AppText';

export default function HelpText({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: spacing.xs } });
