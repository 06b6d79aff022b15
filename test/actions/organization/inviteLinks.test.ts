import { setImmediate } from 'node:timers/promises';
import { getInviteLinkStore } from '../../../src/actions/organization/inviteLinks';
import { createDevice } from '../../support/device';

const LINK = 'curbnote://invite/K7QM4XRD';

async function openStore(device) {
  const store = getInviteLinkStore(device.fakes);
  await setImmediate();
  return store;
}

test('the link that launched the app gives its code once', async () => {
  const device = await createDevice({ user: null });
  device.fakes.links.initialUrl = LINK;

  expect((await openStore(device)).takeCode()).toBe('K7QM4XRD');
  expect((await openStore(device)).takeCode()).toBeNull();
});

test('a link received before sign-in survives a kill', async () => {
  const device = await createDevice({ user: null });
  await openStore(device);
  device.fakes.links.receiveUrl(LINK);

  const store = await openStore(await device.relaunch());

  expect(store.takeCode()).toBe('K7QM4XRD');
});
