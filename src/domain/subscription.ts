import type { Schemas, User } from './records';

export type Subscription = Schemas['Subscription'];
export type PlanOffer = Schemas['PlanOffer'];
export type Plan = PlanOffer['plan'];

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
export const TRIAL_DURATION_MS = 7 * DAY_MS;
export const STATUS_VALIDITY_MS = 72 * HOUR_MS;

export interface SubscriptionCheck {
  subscription: Subscription;
  checkedAt: number;
}

/** "unverified": the last known status is older than STATUS_VALIDITY_MS, or there is none. */
export type Access = 'trial' | 'active' | 'expired' | 'unverified';

export function getTrialEndTime({ createdAt }: Pick<User, 'createdAt'>) {
  return Date.parse(createdAt) + TRIAL_DURATION_MS;
}

export function getAccess(
  user: Pick<User, 'createdAt'>,
  lastCheck: SubscriptionCheck | null,
  currentTimeMs: number,
): Access {
  if (
    lastCheck &&
    (lastCheck.subscription.status === 'expired' ||
      // The absolute value keeps a clock that was set back from extending the validity.
      Math.abs(currentTimeMs - lastCheck.checkedAt) <= STATUS_VALIDITY_MS)
  ) {
    return lastCheck.subscription.status;
  }
  // The trial's dates follow from the sign-up, so they need no check.
  const timeLeftMs = getTrialEndTime(user) - currentTimeMs;
  return timeLeftMs > 0 && timeLeftMs <= TRIAL_DURATION_MS + DAY_MS
    ? 'trial'
    : 'unverified';
}

export function canStartNewWork(access: Access): boolean {
  return access === 'trial' || access === 'active';
}

export function countTrialDaysLeft(
  user: Pick<User, 'createdAt'>,
  currentTimeMs: number,
): number {
  const timeLeftMs = Math.min(
    getTrialEndTime(user) - currentTimeMs,
    TRIAL_DURATION_MS,
  );
  return Math.max(1, Math.ceil(timeLeftMs / DAY_MS));
}

/** The annual plan's saving over twelve monthly payments, rounded down. */
export function getAnnualSavingPercent(offers: PlanOffer[]): number {
  const annual = offers.find(offer => offer.plan === 'annual');
  const monthly = offers.find(offer => offer.plan === 'monthly');
  if (!annual || !monthly) {
    return 0;
  }
  const fullPriceCents = 12 * monthly.priceCents;
  const savingCents = Math.max(0, fullPriceCents - annual.priceCents);
  return Math.floor((100 * savingCents) / fullPriceCents);
}
