import { View } from 'react-native';
import { AppText, Badge, SelectionMark, Touchable } from '../../../components';
import { TEXT } from '../../../constant/text';
import type { PlanOffer } from '../../../domain/subscription';
import { useServices } from '../../../hooks/useServices';
import { createStyles, radius, spacing } from '../../../utils/theme';
import { formatPrice } from './formatPrice';

const text = TEXT.subscription;

interface PlanOptionProps {
  offer: PlanOffer;
  badge?: string;
  isSelected: boolean;
  onSelect(): void;
}

export default function PlanOption({
  offer,
  badge,
  isSelected,
  onSelect,
}: PlanOptionProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { name, period } = text.plans[offer.plan];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.trigger('selection');
        onSelect();
      }}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark kind="radio" isSelected={isSelected} />
      <View style={styles.description}>
        <View style={styles.name}>
          <AppText variant="bodyStrong">{name}</AppText>
          {badge && <Badge label={badge} tone="success" />}
        </View>
        <AppText variant="subhead" color="textSecondary">
          {offer.plan === 'annual'
            ? text.paywall.formatMonthlyPrice(formatPrice(offer, 12))
            : text.paywall.billedMonthly}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="headline" isTabular maxFontSizeMultiplier={1.3}>
          {formatPrice(offer)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
        >
          {text.formatPeriod(period)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  description: { flex: 1, gap: spacing.xxs },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: { alignItems: 'flex-end' },
}));
