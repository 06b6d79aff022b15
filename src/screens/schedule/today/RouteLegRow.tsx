import Car from 'lucide-react-native/icons/car';
import { View } from 'react-native';
import { AppText, Icon } from '../../../components';
import type { StoredLeg } from '../../../domain/dayPlan';
import { useSetting } from '../../../hooks/useSession';
import { createStyles, spacing } from '../../../utils/theme';
import { formatDrive } from '../formatDrive';
import { useTimeColumnWidth } from './VisitCard';

/** The connector between two visits, with the drive if it is known. */
export default function RouteLegRow({ leg }: { leg: StoredLeg | null }) {
  const styles = useStyles();
  const units = useSetting('units');
  return (
    <View style={[styles.row, { paddingLeft: useTimeColumnWidth() }]}>
      <View style={styles.connector} />
      {leg && (
        <View style={styles.drive}>
          <Icon source={Car} size={16} />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {formatDrive(leg, units)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { minHeight: spacing.md, flexDirection: 'row' },
  connector: {
    width: 2,
    marginLeft: spacing.xxl,
    marginRight: spacing.xl,
    backgroundColor: colors.border,
  },
  drive: {
    flex: 1,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
}));
