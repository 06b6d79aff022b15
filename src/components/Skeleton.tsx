import { View, type DimensionValue } from 'react-native';
import { TEXT } from '../constant/text';
import { createStyles, radius, spacing } from '../utils/theme';
import Circle from './Circle';
import ListGroup from './ListGroup';
import Pulse from './Pulse';

const LINE_WIDTHS = [
  ['55%', '75%'],
  ['45%', '85%'],
  ['60%', '68%'],
  ['50%', '80%'],
  ['58%', '64%'],
  ['48%', '78%'],
  ['62%', '70%'],
  ['52%', '82%'],
  ['46%', '66%'],
  ['56%', '76%'],
] as const;

export function SkeletonLine({
  width,
  height = 12,
}: {
  width: DimensionValue;
  height?: number;
}) {
  return <View style={[useStyles().line, { width, height }]} />;
}

export default function ListSkeleton() {
  const styles = useStyles();
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={TEXT.common.loading}
      style={styles.list}
    >
      <ListGroup>
        {LINE_WIDTHS.map(([titleWidth, subtitleWidth]) => (
          <View key={titleWidth} style={styles.row}>
            <Circle size={44} color="border" />
            <View style={styles.lines}>
              <SkeletonLine width={titleWidth} height={14} />
              <SkeletonLine width={subtitleWidth} height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </Pulse>
  );
}

const useStyles = createStyles(colors => ({
  list: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
  row: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { borderRadius: radius.full, backgroundColor: colors.border },
}));
