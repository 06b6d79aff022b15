import { StyleSheet } from 'react-native';
import { AppText } from '../../components';
import { spacing } from '../../utils/theme';

export default function HelpText({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: spacing.xs } });
