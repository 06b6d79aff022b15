import type { BillingService } from '../../src/services/billing';
import type { FakeEnvironment } from './environment';

export function createFakeBillingService(_environment: FakeEnvironment) {
  return {} satisfies BillingService;
}
