import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator, View } from 'react-native';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  Card,
  HelpText,
  ListGroup,
  ListRow,
  Logo,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { getTrialEndTime } from '../../../domain/subscription';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useUser } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/routes';
import { formatLongDate } from '../../../utils/format';
import { createStyles, spacing } from '../../../utils/theme';
import { formatPrice } from './formatPrice';
import SubscriptionBadge from './SubscriptionBadge';
import { useRestore, useSubscription } from './useSubscription';

const text = TEXT.subscription;

function PlanCard() {
  const styles = useStyles();
  const user = useUser();
  const { access, subscription } = useSubscription();
  const offer = subscription?.offers.find(
    ({ plan }) => access !== 'trial' && plan === subscription.plan,
  );
  const dateLabel = {
    trial: text.dateLabels.ends,
    active: text.dateLabels[subscription?.manageUrl ? 'renews' : 'paidThrough'],
    expired: text.dateLabels.ended,
    unverified: text.dateLabels[offer ? 'paidThrough' : 'ended'],
  }[access];
  return (
    <Card isEmphasis style={styles.card}>
      <View style={styles.row}>
        <Logo size={48} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="onEmphasis">
            {offer ? text.plans[offer.plan].title : text.trialTitle}
          </AppText>
          <AppText variant="subhead" color="onEmphasisSecondary">
            {offer
              ? `${formatPrice(offer)} ${text.formatPeriod(
                  text.plans[offer.plan].period,
                )}`
              : text.trialSubtitle}
          </AppText>
        </View>
        <SubscriptionBadge isShort />
      </View>
      <View style={[styles.row, styles.footer]}>
        <AppText variant="subhead" color="onEmphasisSecondary">
          {dateLabel}
        </AppText>
        <AppText variant="bodyStrong" color="onEmphasis">
          {formatLongDate(
            offer ? subscription?.renewsAt : getTrialEndTime(user),
          )}
        </AppText>
      </View>
    </Card>
  );
}

export default function SubscriptionScreen() {
  const navigation = useAppNavigation();
  const { links } = useServices();
  const { access, subscription } = useSubscription();
  const [restore, isRestoring] = useRestore();
  const [openUrl] = useAsyncAction((url: string) => links.openUrl(url));
  const openPaywall = () => navigation.navigate('Paywall');
  const isActive = access === 'active';
  const manageUrl = subscription?.manageUrl;
  return (
    <ScreenLayout>
      <ScreenHeader title={text.title} />
      <ScreenScroll>
        <PlanCard />
        {access === 'unverified' && (
          <Banner tone="warning" icon={CloudOff} {...text.paywall.unverified} />
        )}
        <ListGroup>
          {isActive && (
            <ListRow
              title={text.changePlan}
              icon={Repeat}
              tone="primary"
              hasChevron
              onPress={openPaywall}
            />
          )}
          <ListRow
            title={text.restore}
            icon={RotateCcw}
            tone="primary"
            trailing={isRestoring && <ActivityIndicator />}
            hasChevron={!isRestoring}
            onPress={restore}
          />
        </ListGroup>
        <HelpText>{text.readableHint}</HelpText>
      </ScreenScroll>
      {(access === 'trial' || access === 'expired') && (
        <ActionBar>
          <Button label={text.seePlans} onPress={openPaywall} />
        </ActionBar>
      )}
      {isActive && manageUrl && (
        <ActionBar>
          <Button
            label={text.manage}
            icon={ExternalLink}
            variant="secondary"
            onPress={() => openUrl(manageUrl)}
          />
        </ActionBar>
      )}
    </ScreenLayout>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.lg, padding: spacing.xl },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  titles: { flexGrow: 1 },
  footer: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.borderEmphasis,
  },
}));
