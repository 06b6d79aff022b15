import { createNativeBillingService } from '../../../src/services/native/billing';
import { createDevice } from '../../support/device';

const CHECKOUT_URL = 'https://pay.curbnote.example/?plan=annual';

async function createBilling(checkoutUrl) {
  const { fakes, server, session, user } = await createDevice();
  server.setHandler('get', '/subscription', () => ({
    status: 'expired',
    offers: [{ plan: 'annual', checkoutUrl }],
  }));
  const billing = createNativeBillingService(fakes);
  billing.setAccount({ user, api: session.api });
  return { billing, fakes };
}

test('purchase opens the checkout and leaves the status to the server', async () => {
  const { billing, fakes } = await createBilling(CHECKOUT_URL);

  expect(await billing.purchase('annual')).toBe('checkoutOpened');
  expect(fakes.links.openedUrls).toEqual([CHECKOUT_URL]);
  expect((await billing.restore()).status).toBe('expired');
});

test('purchase reports that the operator has no checkout', async () => {
  const { billing } = await createBilling(null);

  expect(await billing.purchase('annual')).toBe('noCheckout');
});

test('the listener is called once on return from the checkout', async () => {
  const { billing, fakes } = await createBilling(CHECKOUT_URL);
  const listener = jest.fn();
  billing.subscribe(listener);
  await billing.purchase('annual');

  ['background', 'active', 'background', 'active'].forEach(status =>
    fakes.environment.appStatus.set(status),
  );

  expect(listener).toHaveBeenCalledTimes(1);
});

test('getStatus rejects offline', async () => {
  const { billing, fakes } = await createBilling(null);
  fakes.environment.isAirplaneMode.set(true);

  await expect(billing.getStatus()).rejects.toMatchObject({
    code: 'unreachable',
  });
});
