import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { useToastAvoidance } from '../components/toastOffset';
import ActiveVisitBar from '../components/visit/ActiveVisitBar';
import { TEXT } from '../constant/text';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { createStyles, radius, spacing } from '../utils/theme';
import type { TabParamList } from './routes';

const ICONS = {
  Today: CalendarDays,
  Patients: Users,
  Messages: MessageCircle,
  Mileage: Car,
  Settings,
};
const MAX_BADGE_COUNT = 99;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
}

function TabButton({
  name,
  isSelected,
  badgeCount,
  navigation,
}: TabButtonProps) {
  const styles = useStyles();
  const label = TEXT.common.tabs[name];
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? TEXT.common.formatUnreadTab(label, badgeCount) : label
      }
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[styles.indicator, isSelected && styles.selected]}
      >
        <Icon source={ICONS[name]} color={color} size={22} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="captionSmall"
              color="onPrimary"
              maxFontSizeMultiplier={1}
            >
              {badgeCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="captionSmall"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  const onLayout = useToastAvoidance();
  return (
    <View onLayout={onLayout}>
      <ActiveVisitBar />
      <View
        role="tablist"
        style={[
          styles.bar,
          { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) },
        ]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            badgeCount={route.name === 'Messages' ? unreadCount : 0}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, minHeight: 50, alignItems: 'center', gap: spacing.xxs },
  indicator: {
    width: 56,
    height: 32,
    borderRadius: radius.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: -2,
    right: spacing.xxs,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
}));
