import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { TEXT } from '../../constant/text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../redux/hooks';
import { createStyles, radius, spacing } from '../../utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** Goes under the header of each tab. */
export default function SyncBanner() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pendingCount = useAppSelector(state => state.sync.pendingCount);
  if (isOnline) {
    return null;
  }
  return (
    <View style={styles.banner} aria-live="polite">
      <Icon source={CloudOff} color="primary" size={16} />
      <AppText variant="caption" color="primary" style={styles.text}>
        {TEXT.sync.formatOffline(pendingCount)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
}));
