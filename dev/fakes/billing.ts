import moment from 'moment';
import { ApiError } from '../../src/api/ApiError';
import {
  getTrialEndTime,
  type Plan,
  type PlanOffer,
  type Subscription,
} from '../../src/domain/subscription';
import type { DeviceServices } from '../../src/services';
import type {
  BillingAccount,
  BillingService,
} from '../../src/services/billing';
import { createEmitter } from '../../src/utils/emitter';
import { createStoredValue, type FakeEnvironment } from './environment';

const OFFERS: PlanOffer[] = [
  { plan: 'annual', priceCents: 11999, currency: 'USD', checkoutUrl: null },
  { plan: 'monthly', priceCents: 1499, currency: 'USD', checkoutUrl: null },
];

interface Purchase {
  plan: Plan;
  endsAt: number;
  /** False for a purchase from another phone, until `restore` finds it. */
  isRestored: boolean;
}

interface StoreSimulatorOptions {
  clock: DeviceServices['clock'];
  connectivity: Pick<DeviceServices['connectivity'], 'isOnline'>;
  storage: Pick<DeviceServices['storage'], 'getItem' | 'setItem'>;
}

/** A store that charges nothing. It runs on a phone's own services too. */
export function createStoreSimulator({
  clock,
  connectivity,
  storage,
}: StoreSimulatorOptions) {
  const changes = createEmitter();
  let user: BillingAccount['user'];

  function assertReachable() {
    if (!connectivity.isOnline()) {
      throw new ApiError(null, 'unreachable');
    }
  }

  async function readPurchase(): Promise<Purchase | null> {
    return JSON.parse((await storage.getItem(`purchase:${user.id}`)) ?? 'null');
  }

  async function writePurchase(purchase: Purchase | null) {
    await storage.setItem(`purchase:${user.id}`, JSON.stringify(purchase));
    changes.emit();
  }

  function addPurchase(plan: Plan, isRestored: boolean) {
    const endsAt = moment(clock.getTime())
      .add(1, plan === 'annual' ? 'year' : 'month')
      .valueOf();
    return writePurchase({ plan, endsAt, isRestored });
  }

  async function getStatus(): Promise<Subscription> {
    assertReachable();
    const stored = await readPurchase();
    const purchase = stored?.isRestored ? stored : null;
    const unpaidStatus =
      clock.getTime() < getTrialEndTime(user) ? 'trial' : 'expired';
    return {
      status:
        purchase && clock.getTime() < purchase.endsAt ? 'active' : unpaidStatus,
      plan: purchase?.plan ?? null,
      trialEndsAt: new Date(getTrialEndTime(user)).toISOString(),
      renewsAt: purchase && new Date(purchase.endsAt).toISOString(),
      offers: OFFERS,
      manageUrl: 'https://billing.curbnote.example/manage',
      instructions: null,
    };
  }

  const service = {
    setAccount(account) {
      user = account.user;
    },
    getStatus,
    async purchase(plan) {
      assertReachable();
      await addPurchase(plan, true);
      return 'purchased';
    },
    async restore() {
      assertReachable();
      const purchase = await readPurchase();
      await writePurchase(purchase && { ...purchase, isRestored: true });
      return getStatus();
    },
    subscribe: changes.subscribe,
  } satisfies BillingService;
  return {
    ...service,
    notifyChange: () => changes.emit(),
    addRestorablePurchase: (plan: Plan) => addPurchase(plan, false),
    removePurchase: () => writePurchase(null),
  };
}

export function createFakeBillingService({
  clock,
  clockOffsetMs,
  disk,
  isAirplaneMode,
}: FakeEnvironment) {
  const isUnreachable = createStoredValue(disk, 'isBillingUnreachable', false);
  const store = createStoreSimulator({
    clock,
    connectivity: {
      isOnline: () => !isAirplaneMode.get() && !isUnreachable.get(),
    },
    storage: {
      getItem: async key => disk.getItem(key),
      setItem: async (key, value) => disk.setItem(key, value),
    },
  });
  clockOffsetMs.subscribe(store.notifyChange);
  isUnreachable.subscribe(store.notifyChange);
  return { ...store, isUnreachable };
}
