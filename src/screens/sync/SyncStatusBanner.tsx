import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { AppText, Banner, Card } from '../../components';
import { TEXT } from '../../constant/text';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SyncStatus } from '../../sync/SyncEngine';
import { createStyles, radius, spacing } from '../../utils/theme';

interface SyncStatusBannerProps {
  status: SyncStatus;
}

/** Why changes are not moving, and how far a download has come. */
export default function SyncStatusBanner({ status }: SyncStatusBannerProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { failedCount, isRetrying, downloadProgress } = status;
  const percent = Math.floor((downloadProgress ?? 0) * 100);
  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={TEXT.sync.formatFailed(failedCount)}
          message={TEXT.sync.formatFailedMessage(failedCount)}
        />
      )}
      {(!isOnline || isRetrying) && (
        <Banner
          tone="primary"
          icon={CloudOff}
          {...(isOnline ? TEXT.sync.unreachable : TEXT.sync.offline)}
        />
      )}
      {downloadProgress !== null && (
        <Card style={styles.download}>
          <AppText variant="bodyStrong">
            {TEXT.sync.formatDownloading(downloadProgress)}
          </AppText>
          <View
            role="progressbar"
            aria-label={TEXT.sync.title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
          <AppText variant="subhead" color="textSecondary">
            {TEXT.sync.downloadMessage}
          </AppText>
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  download: { gap: spacing.md },
  track: {
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.primary },
}));
