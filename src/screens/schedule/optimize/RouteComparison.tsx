import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText, Card, Icon } from '../../../components';
import { TEXT } from '../../../constant/text';
import { formatDistance } from '../../../domain/distance';
import { formatPatientName } from '../../../domain/names';
import type {
  OptimizePreview,
  PreviewOrder,
  PreviewRow,
} from '../../../domain/optimizePreview';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useSetting } from '../../../hooks/useSession';
import { formatDuration, formatTime } from '../../../utils/format';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
  useTheme,
} from '../../../utils/theme';
import StopNumber from '../StopNumber';

const ROW_HEIGHT = 46;
const ROW_GAP = 6;

const text = TEXT.schedule.optimize;

function useGeometry() {
  const { fontScale } = useWindowDimensions();
  return {
    rowHeight:
      ROW_HEIGHT * Math.min(Math.max(1, fontScale), COMPACT_FONT_SCALE),
    connectorWidth: useIsNarrowScreen() ? 20 : 44,
  };
}

function OrderRow({
  row,
  isProposed,
}: {
  row: PreviewRow;
  isProposed: boolean;
}) {
  const styles = useStyles();
  const { appointment, patient } = row.stop;
  const hasWarning = isProposed && row.isUnlocated;
  const label = [
    `${isProposed ? text.proposed : text.current} ${row.number}`,
    formatPatientName(patient),
    formatTime(row.start),
    ...(appointment.fixedTime ? [TEXT.schedule.fixedTime] : []),
  ];
  const color = isProposed ? 'textPrimary' : 'textSecondary';
  return (
    <View
      accessible
      role="listitem"
      aria-label={label.join(', ')}
      style={[
        styles.row,
        { height: useGeometry().rowHeight },
        isProposed && styles.proposedRow,
        hasWarning && styles.warningRow,
      ]}
    >
      <StopNumber
        number={row.number}
        tone={isProposed ? 'primary' : 'neutral'}
        isSolid={isProposed}
      />
      <View style={styles.column}>
        <AppText
          variant="label"
          weight={isProposed ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {patient.lastName}
        </AppText>
        <View style={styles.time}>
          <AppText
            variant="captionSmall"
            weight="medium"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatTime(row.start)}
          </AppText>
          {appointment.fixedTime && (
            <Icon source={Lock} color={color} size={12} />
          )}
          {hasWarning && (
            <Icon source={TriangleAlert} color="warning" size={13} />
          )}
        </View>
      </View>
    </View>
  );
}

function OrderRows({ order, isProposed = false }: OrderProps) {
  const styles = useStyles();
  return (
    <View role="list" style={[styles.column, styles.rows]}>
      {order.rows.map(row => (
        <OrderRow
          key={row.stop.appointment.id}
          row={row}
          isProposed={isProposed}
        />
      ))}
    </View>
  );
}

interface OrderProps {
  order: PreviewOrder;
  isProposed?: boolean;
}

function OrderHeading({ order, isProposed = false }: OrderProps) {
  const styles = useStyles();
  const units = useSetting('units');
  return (
    <View accessible style={styles.column}>
      <AppText
        variant="label"
        color={isProposed ? 'textPrimary' : 'textSecondary'}
      >
        {isProposed ? text.proposed : text.current}
      </AppText>
      <AppText
        variant="caption"
        color={isProposed ? 'success' : 'textSecondary'}
      >
        {formatDuration(order.driveMinutes * 60)} ·{' '}
        {formatDistance(order.distanceMeters, units)}
      </AppText>
    </View>
  );
}

/** Joins each visit's two positions. The one that becomes the first stop stands out. */
function Connectors({ preview }: { preview: OptimizePreview }) {
  const { colors } = useTheme();
  const { rowHeight, connectorWidth: width } = useGeometry();
  const { current, proposed } = preview;
  const getY = (index: number) => index * (rowHeight + ROW_GAP) + rowHeight / 2;
  return (
    <View aria-hidden>
      <Svg width={width} height={getY(current.rows.length - 1) + rowHeight / 2}>
        {current.rows.map(({ stop }, index) => {
          const nextIndex = proposed.rows.findIndex(row => row.stop === stop);
          const [y, nextY] = [getY(index), getY(nextIndex)];
          const isNewFirst = nextIndex === 0 && index > 0;
          const middle = width / 2;
          return (
            <Path
              key={stop.appointment.id}
              d={`M3 ${y} C${middle} ${y} ${middle} ${nextY} ${
                width - 3
              } ${nextY}`}
              fill="none"
              stroke={isNewFirst ? colors.info : colors.borderStrong}
              strokeWidth={isNewFirst ? 2.5 : 1.5}
              strokeDasharray={index === nextIndex ? '1 5' : undefined}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}

export default function RouteComparison({
  preview,
}: {
  preview: OptimizePreview;
}) {
  const styles = useStyles();
  const { connectorWidth } = useGeometry();
  const { current, proposed } = preview;
  const hasProposal = preview.benefit !== 'none';
  return (
    <Card style={styles.card}>
      <View style={[styles.columns, { columnGap: connectorWidth }]}>
        <OrderHeading order={current} />
        {hasProposal && <OrderHeading order={proposed} isProposed />}
      </View>
      <View style={styles.columns}>
        <OrderRows order={current} />
        {hasProposal && (
          <>
            <Connectors preview={preview} />
            <OrderRows order={proposed} isProposed />
          </>
        )}
      </View>
      {current.rows.some(row => row.stop.appointment.fixedTime) && (
        <View style={styles.time}>
          <Icon source={Lock} size={14} />
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.column}
          >
            {text.fixedNote}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  rows: { gap: ROW_GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  proposedRow: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primaryTint,
  },
  warningRow: {
    backgroundColor: colors.warningTint,
    borderColor: colors.warningTint,
  },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
