import { restoreSubscription } from '../../../actions/account/subscriptionActions';
import { showToast } from '../../../components';
import { TEXT } from '../../../constant/text';
import { countTrialDaysLeft, getAccess } from '../../../domain/subscription';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime, useRenderTime } from '../../../hooks/useCurrentTime';
import { useUser } from '../../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';

const RENDER_INTERVAL_MS = 60_000;

export function useSubscription() {
  const user = useUser();
  const lastCheck = useAppSelector(state => state.subscription.lastCheck);
  useCurrentTime(RENDER_INTERVAL_MS);
  // The gate reads the clock itself, and this must agree with it.
  const currentTimeMs = useRenderTime();
  return {
    subscription: lastCheck?.subscription,
    access: getAccess(user, lastCheck, currentTimeMs),
    trialDaysLeft: countTrialDaysLeft(user, currentTimeMs),
  };
}

export function useRestore() {
  const dispatch = useAppDispatch();
  return useAsyncAction(async () => {
    const isActive =
      (await dispatch(restoreSubscription())).status === 'active';
    showToast({
      message: TEXT.subscription[isActive ? 'restored' : 'nothingToRestore'],
      isError: !isActive,
    });
  });
}
