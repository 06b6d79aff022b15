import type { User } from '../../domain/records';
import type { Plan, Subscription } from '../../domain/subscription';
import type { AppThunk } from '../../redux/types';
import type { PurchaseResult } from '../../services/billing';
import { getSubscriptionKey } from './storageKeys';
import { subscriptionChecked } from './subscriptionSlice';

/** Connects the billing service to `user`, and loads the last known status. */
export function loadSubscription(user: User): AppThunk {
  return async (dispatch, _getState, { api, services }) => {
    services.billing.setAccount({ user, api });
    const stored = await services.storage.getItem(getSubscriptionKey(user.id));
    dispatch(subscriptionChecked(JSON.parse(stored ?? 'null')));
  };
}

function storeStatus(method: 'getStatus' | 'restore'): AppThunk<Subscription> {
  return async (dispatch, getState, { services }) => {
    const userId = getState().auth.user?.id;
    const subscription = await services.billing[method]();
    if (userId && userId === getState().auth.user?.id) {
      const check = { subscription, checkedAt: services.clock.getTime() };
      dispatch(subscriptionChecked(check));
      await services.storage.setItem(
        getSubscriptionKey(userId),
        JSON.stringify(check),
      );
    }
    return subscription;
  };
}

export function refreshSubscription(): AppThunk<Subscription> {
  return storeStatus('getStatus');
}

export function restoreSubscription(): AppThunk<Subscription> {
  return storeStatus('restore');
}

export function purchasePlan(plan: Plan): AppThunk<PurchaseResult> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.purchase(plan);
    if (result === 'purchased') {
      await dispatch(refreshSubscription());
    }
    return result;
  };
}
