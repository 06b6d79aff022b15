import type { ApiClient } from '../api/client';
import type { User } from '../domain/records';
import type { Plan, Subscription } from '../domain/subscription';
import type { Unsubscribe } from '../utils/emitter';

export interface BillingAccount {
  user: Pick<User, 'id' | 'createdAt'>;
  api: ApiClient;
}

/** "checkoutOpened": payment continues outside the app, and the listener reports its result. */
export type PurchaseResult = 'purchased' | 'checkoutOpened' | 'noCheckout';

/** The methods that return a promise reject with an ApiError when the service is unreachable. */
export interface BillingService {
  /** Call at sign-in, before any other method. */
  setAccount(account: BillingAccount): void;
  getStatus(): Promise<Subscription>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Subscription>;
  /** Calls `listener` when the status may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
