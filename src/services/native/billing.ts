import { createEmitter } from '../../utils/emitter';
import type { BillingAccount, BillingService } from '../billing';
import type { AppStateService, LinkService } from '../platform';

/** Reads the status from our server, where the operator grants plans. It takes no payment. */
export function createNativeBillingService({
  appState,
  links,
}: {
  appState: AppStateService;
  links: LinkService;
}): BillingService {
  const changes = createEmitter();
  let account: BillingAccount | null = null;
  let isCheckoutOpen = false;

  appState.subscribe(status => {
    if (status === 'active' && isCheckoutOpen) {
      isCheckoutOpen = false;
      changes.emit();
    }
  });

  async function getStatus() {
    if (!account) {
      throw new Error('getStatus was called before setAccount');
    }
    return account.api.get('/subscription');
  }

  return {
    setAccount(nextAccount) {
      account = nextAccount;
    },
    getStatus,
    async purchase(plan) {
      const { offers } = await getStatus();
      const url = offers.find(offer => offer.plan === plan)?.checkoutUrl;
      if (!url) {
        return 'noCheckout';
      }
      isCheckoutOpen = true;
      await links.openUrl(url);
      return 'checkoutOpened';
    },
    restore: getStatus,
    subscribe: changes.subscribe,
  };
}
