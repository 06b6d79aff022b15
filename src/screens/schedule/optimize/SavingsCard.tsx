import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { TEXT } from '../../../constant/text';
import { formatDistance } from '../../../domain/distance';
import type { OptimizePreview } from '../../../domain/optimizePreview';
import { useSetting } from '../../../hooks/useSession';
import { formatDuration } from '../../../utils/format';
import { spacing, useTheme } from '../../../utils/theme';

// A smaller saving would be shown as "0.0".
const MIN_SHOWN_METERS = 100;

const text = TEXT.schedule.optimize;

function Savings({ preview }: { preview: OptimizePreview }) {
  const units = useSetting('units');
  const { benefit, current, proposed } = preview;
  const savedSeconds = (current.driveMinutes - proposed.driveMinutes) * 60;
  const savedMeters = current.distanceMeters - proposed.distanceMeters;
  const isDriving = benefit === 'driving';
  return (
    <>
      {isDriving || benefit === 'lateness' ? (
        <>
          <AppText variant="label" color="onEmphasisSecondary">
            {isDriving ? text.savings : text.onTime}
          </AppText>
          <View style={styles.figures}>
            <AppText variant="display" color="accent" isTabular>
              {formatDuration(
                isDriving ? savedSeconds : preview.savedLateSeconds,
              )}
            </AppText>
            {isDriving && savedMeters >= MIN_SHOWN_METERS && (
              <AppText variant="display" color="onEmphasis" isTabular>
                {formatDistance(savedMeters, units)}
              </AppText>
            )}
          </View>
        </>
      ) : (
        <AppText variant="title" color="onEmphasis">
          {benefit === 'none' ? text.alreadyBest : text.unlocatedLast}
        </AppText>
      )}
      {savedSeconds < 0 && (
        <AppText variant="label" color="onEmphasis">
          {text.formatExtraDriving(formatDuration(-savedSeconds))}
        </AppText>
      )}
      <AppText variant="caption" color="onEmphasisSecondary">
        {text.origins[preview.originKind]}, {text.sources[preview.source]}
      </AppText>
    </>
  );
}

/** `preview` is null while the order is being computed. */
export default function SavingsCard({
  preview,
}: {
  preview: OptimizePreview | null;
}) {
  const { colors } = useTheme();
  return (
    <Card isEmphasis accessible aria-live="polite" style={styles.card}>
      {preview ? (
        <Savings preview={preview} />
      ) : (
        <View style={styles.figures}>
          <ActivityIndicator color={colors.accent} />
          <AppText variant="headline" color="onEmphasis">
            {text.loading}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 118,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
});
