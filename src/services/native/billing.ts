import type { BillingService } from '../billing';

export function createNativeBillingService(): BillingService {
  return {};
}
