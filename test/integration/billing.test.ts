import axios from 'axios';
import { Agent } from 'node:http';
import { createAccount } from '../../dev/stack/accounts';
import { runPython } from '../../dev/stack/processes';
import { startTemporaryServer } from '../../dev/stack/temporaryServer';
import { waitUntil } from '../../dev/stack/waitUntil';
import {
  purchasePlan,
  restoreSubscription,
} from '../../src/actions/account/subscriptionActions';
import { completeSignIn } from '../../src/actions/auth/sessionActions';
import { createNativeBillingService } from '../../src/services/native/billing';
import { createDevice } from '../support/device';

const CHECKOUT_URL = 'https://pay.curbnote.example/checkout';

// A command blocks this process for longer than the server keeps an idle connection.
const httpAgent = new Agent({ keepAlive: false });

let server;
let account;
let device;

beforeAll(async () => {
  server = await startTemporaryServer({ CHECKOUT_URL });
}, 180_000);
afterAll(() => server.stop());

// The app with the release BillingService, on the real server.
beforeEach(async () => {
  account = await createAccount(server);
  const sendRequest = axios.getAdapter('http');
  device = await createDevice({
    user: null,
    server: {
      adapter: config =>
        sendRequest({ ...config, baseURL: server.url, httpAgent }),
    },
  });
  device.fakes.billing = createNativeBillingService(device.fakes);
  await device.dispatch(completeSignIn(account.token, account.user));
});

function runCommand(name, ...args) {
  const commandLine = ['-m', 'curbnote', name, account.user.email, ...args];
  runPython(commandLine, server.environment);
}

function waitForStatus(status) {
  return waitUntil(`status=${status}`, () => {
    const { lastCheck } = device.store.getState().subscription;
    return lastCheck?.subscription.status === status && lastCheck.subscription;
  });
}

test('a purchase opens the checkout, and is active only once the operator grants it', async () => {
  await waitForStatus('trial');

  await device.dispatch(purchasePlan('annual'));

  expect(device.fakes.links.openedUrls).toEqual([
    `${CHECKOUT_URL}?plan=annual&user=${account.user.id}`,
  ]);
  expect((await device.dispatch(restoreSubscription())).status).toBe('trial');

  device.fakes.environment.appStatus.set('background');
  runCommand('grant-plan', 'annual');
  device.fakes.environment.appStatus.set('active');

  expect(await waitForStatus('active')).toMatchObject({ plan: 'annual' });
}, 120_000);

test('restore finds a granted plan, and not a revoked one', async () => {
  runCommand('grant-plan', 'monthly');
  expect((await device.dispatch(restoreSubscription())).status).toBe('active');

  runCommand('revoke-plan');

  expect((await device.dispatch(restoreSubscription())).status).toBe('trial');
}, 120_000);
