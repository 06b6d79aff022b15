import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { TEXT } from '../../constant/text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import type { SyncStatus } from '../../sync/SyncEngine';
import {
  MIN_TOUCH_SIZE,
  PINNED_FONT_SCALE,
  radius,
  spacing,
  TONES,
  useTheme,
  type Tone,
} from '../../utils/theme';
import AppText from '../AppText';
import FadeIn from '../FadeIn';
import Icon, { type IconSource } from '../Icon';
import Touchable from '../Touchable';

interface SyncBannerProps {
  /** Replaces the offline message, for a screen whose work is not counted as changes. */
  offlineText?: string;
}

interface Notice {
  tone: Tone;
  icon: IconSource;
  text: string;
}

function selectNotice(
  status: SyncStatus,
  isOnline: boolean,
  offlineText = TEXT.sync.formatOffline(status.pendingCount),
): Notice | null {
  const { failedCount, pendingCount, replacedCount, downloadProgress } = status;
  if (failedCount > 0) {
    const text = TEXT.sync.formatFailed(failedCount);
    return { tone: 'danger', icon: CircleAlert, text };
  }
  if (!isOnline) {
    return { tone: 'primary', icon: CloudOff, text: offlineText };
  }
  if (status.isRetrying && pendingCount > 0) {
    const text = TEXT.sync.formatUnreachable(pendingCount);
    return { tone: 'primary', icon: CloudOff, text };
  }
  if (downloadProgress !== null) {
    const text = TEXT.sync.formatDownloading(downloadProgress);
    return { tone: 'primary', icon: CloudDownload, text };
  }
  if (replacedCount > 0) {
    const text = TEXT.sync.formatReplaced(replacedCount);
    return { tone: 'warning', icon: RotateCcw, text };
  }
  return null;
}

/** Goes under a header. A notice that needs the user opens the Sync screen. */
export default function SyncBanner({ offlineText }: SyncBannerProps) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const notice = useAppSelector(
    state => selectNotice(state.sync, isOnline, offlineText),
    shallowEqual,
  );
  if (!notice) {
    return null;
  }
  const { color, tint } = TONES[notice.tone];
  const style = [styles.banner, { backgroundColor: colors[tint] }];
  const content = (
    <>
      <Icon source={notice.icon} color={color} size={16} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        style={styles.text}
      >
        {notice.text}
      </AppText>
    </>
  );
  return notice.tone === 'primary' ? (
    <FadeIn style={style} aria-live="polite">
      {content}
    </FadeIn>
  ) : (
    <FadeIn>
      {' '}
      <Touchable
        aria-live="polite"
        style={[style, styles.target]}
        onPress={() => navigation.navigate('Sync')}
      >
        {content}
        <Icon source={ChevronRight} color={color} size={16} />
      </Touchable>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  target: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
