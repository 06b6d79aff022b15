import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { purchasePlan } from '../../../actions/account/subscriptionActions';
import { AppText, Banner, Button, showToast } from '../../../components';
import { TEXT } from '../../../constant/text';
import {
  getAnnualSavingPercent,
  type Plan,
  type Subscription,
} from '../../../domain/subscription';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../redux/hooks';
import type { PurchaseResult } from '../../../services/billing';
import { spacing } from '../../../utils/theme';
import { formatPrice } from './formatPrice';
import PlanOption from './PlanOption';

const text = TEXT.subscription.paywall;

export default function PlanPicker({
  subscription: { status, plan, offers, instructions },
}: {
  subscription: Subscription;
}) {
  const dispatch = useAppDispatch();
  const currentPlan = status === 'active' ? plan : null;
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');
  const [result, setResult] = useState<PurchaseResult>();
  const selectedOffer =
    offers.find(offer => offer.plan === selectedPlan) ?? offers[0];
  const isCurrentPlan = selectedOffer.plan === currentPlan;
  const savingPercent = getAnnualSavingPercent(offers);
  const [purchase, isPurchasing] = useAsyncAction(async () => {
    const purchaseResult = await dispatch(purchasePlan(selectedOffer.plan));
    setResult(purchaseResult);
    if (purchaseResult === 'purchased') {
      showToast({ message: TEXT.subscription.activated });
    }
  });

  function getBadge(offeredPlan: Plan): string | undefined {
    if (offeredPlan === currentPlan) {
      return text.currentPlan;
    }
    return offeredPlan === 'annual' && savingPercent > 0
      ? text.formatSaving(savingPercent)
      : undefined;
  }

  return (
    <>
      <View role="radiogroup" aria-label={text.planGroup} style={styles.plans}>
        {offers.map(offer => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            badge={getBadge(offer.plan)}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      {result === 'checkoutOpened' && (
        <Banner tone="info" icon={Info} {...text.checkoutOpened} />
      )}
      {result === 'noCheckout' && (
        <Banner
          tone="info"
          icon={Info}
          title={text.noCheckout.title}
          message={instructions ?? text.noCheckout.message}
        />
      )}
      <Button
        label={
          isCurrentPlan
            ? text.isCurrentPlan
            : text.formatSubscribe(
                formatPrice(selectedOffer),
                TEXT.subscription.plans[selectedOffer.plan].period,
              )
        }
        isDisabled={isCurrentPlan}
        isLoading={isPurchasing}
        onPress={purchase}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {text.footnote}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.sm } });
