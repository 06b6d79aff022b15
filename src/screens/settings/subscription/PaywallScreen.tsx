import Car from 'lucide-react-native/icons/car';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshSubscription } from '../../../actions/account/subscriptionActions';
import {
  AppText,
  Banner,
  Button,
  IconButton,
  IconCircle,
  LinkButton,
} from '../../../components';
import HeroLayout from '../../../components/auth/HeroLayout';
import { TEXT } from '../../../constant/text';
import { canStartNewWork } from '../../../domain/subscription';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch } from '../../../redux/hooks';
import { reportUnexpectedError } from '../../../utils/reportUnexpectedError';
import { spacing } from '../../../utils/theme';
import PlanPicker from './PlanPicker';
import { useRestore, useSubscription } from './useSubscription';

const text = TEXT.subscription.paywall;

const FEATURES = [
  { icon: Mic, label: text.features.notes },
  { icon: Route, label: text.features.routes },
  { icon: Car, label: text.features.mileage },
  { icon: MessageCircle, label: text.features.team },
];

function Hero({ title, message }: { title: string; message: string }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.hero}>
      <AppText
        role="heading"
        variant={isShortScreen ? 'title' : 'display'}
        color="onEmphasis"
      >
        {title}
      </AppText>
      <AppText color="onEmphasisSecondary">{message}</AppText>
      {!isShortScreen && (
        <View style={styles.features}>
          {FEATURES.map(({ icon, label }) => (
            <View key={label} style={styles.feature}>
              <IconCircle icon={icon} tone="emphasis" size={36} />
              <AppText weight="medium" color="onEmphasis" style={styles.label}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

export default function PaywallScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const services = useServices();
  const { access, subscription } = useSubscription();
  const [restore] = useRestore();
  const [checkAgain, isChecking] = useAsyncAction(() =>
    dispatch(refreshSubscription()),
  );
  const entitlement = access === 'active' ? subscription?.plan : access;
  const [initialEntitlement] = useState(entitlement);
  const isResolved =
    canStartNewWork(access) && entitlement !== initialEntitlement;
  const endedKind = subscription?.plan ? 'planEnded' : 'trialEnded';

  useEffect(() => {
    dispatch(refreshSubscription()).catch(error =>
      reportUnexpectedError(services, error),
    );
  }, [dispatch, services]);

  useEffect(() => {
    if (isResolved) {
      navigation.goBack();
    }
  }, [isResolved, navigation]);

  return (
    <HeroLayout
      header={
        <View style={styles.header}>
          <IconButton
            icon={X}
            label={TEXT.common.close}
            variant="emphasis"
            onPress={navigation.goBack}
          />
          <LinkButton
            label={TEXT.subscription.restore}
            color="onEmphasis"
            onPress={restore}
          />
        </View>
      }
      hero={
        <Hero
          title={access === 'unverified' ? text.unverifiedTitle : text.title}
          message={text.messages[access === 'expired' ? endedKind : access]}
        />
      }
    >
      {subscription && access !== 'unverified' ? (
        <PlanPicker subscription={subscription} />
      ) : (
        <>
          <Banner
            tone="warning"
            icon={CloudOff}
            {...text[access === 'unverified' ? access : 'plansUnavailable']}
          />
          <Button
            label={text.checkAgain}
            isLoading={isChecking}
            onPress={checkAgain}
          />
        </>
      )}
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxl,
  },
  hero: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  features: { gap: 14, paddingTop: spacing.lg },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
