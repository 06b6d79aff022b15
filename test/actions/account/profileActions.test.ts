import { waitUntil } from '../../../dev/stack/waitUntil';
import { refreshUser } from '../../../src/actions/account/profileActions';
import { updateSettings } from '../../../src/actions/settings/settingsActions';
import { HttpError, InMemoryServer } from '../../server/InMemoryServer';
import { createDevice } from '../../support/device';
import { buildUser } from '../../support/factories';

const getSettings = device => device.store.getState().settings;

async function createAccountDevice() {
  const serverUser = buildUser();
  const server = new InMemoryServer();
  server.setHandler('get', '/me', () => serverUser);
  server.setHandler('patch', '/me', ({ body }) =>
    Object.assign(serverUser, body),
  );
  const device = await createDevice({ server, user: { ...serverUser } });
  return { device, server, serverUser };
}

test('settings changed offline apply at once and survive a relaunch', async () => {
  const { device } = await createAccountDevice();
  const changes = { theme: 'dark', navigationApp: 'waze' };
  device.fakes.environment.isAirplaneMode.set(true);

  await device.dispatch(updateSettings(changes));

  expect(getSettings(device)).toMatchObject(changes);
  expect(getSettings(await device.relaunch())).toMatchObject(changes);
});

test('a setting changed offline reaches the server on reconnect', async () => {
  const { device, serverUser } = await createAccountDevice();
  device.fakes.environment.isAirplaneMode.set(true);
  await device.dispatch(updateSettings({ units: 'km' }));

  device.fakes.environment.isAirplaneMode.set(false);

  expect(await waitUntil('units=km', () => serverUser.units === 'km')).toBe(
    true,
  );
});

test("the server's billingEnabled replaces an earlier choice on this phone", async () => {
  const { device, serverUser } = await createAccountDevice();
  await device.dispatch(updateSettings({ billingEnabled: false }));
  await device.dispatch(refreshUser());
  serverUser.billingEnabled = true;

  await device.dispatch(refreshUser());

  expect(getSettings(device).billingEnabled).toBe(true);
});

test("an offline change does not undo another device's change to another setting", async () => {
  const { device, serverUser } = await createAccountDevice();
  device.fakes.environment.isAirplaneMode.set(true);
  await device.dispatch(updateSettings({ units: 'km' }));
  serverUser.theme = 'dark';
  device.fakes.environment.isAirplaneMode.set(false);

  await device.dispatch(refreshUser());

  expect(getSettings(device)).toMatchObject({ theme: 'dark', units: 'km' });
});

test('a change made during an upload is not lost', async () => {
  const { device, server, serverUser } = await createAccountDevice();
  server.setHandler('patch', '/me', async ({ body }) => {
    if (body.theme === 'dark') {
      await device.dispatch(updateSettings({ theme: 'light' }));
    }
    return Object.assign(serverUser, body);
  });

  await device.dispatch(updateSettings({ theme: 'dark' }));
  await waitUntil('theme=light', () => serverUser.theme === 'light');

  expect(getSettings(device).theme).toBe('light');
});

test('a change that the server rejects as invalid is rolled back', async () => {
  const { device, server } = await createAccountDevice();
  server.setHandler('patch', '/me', () => {
    throw new HttpError(422, 'invalid_input');
  });

  await device.dispatch(updateSettings({ theme: 'dark' }));
  await device.dispatch(refreshUser());

  expect(getSettings(device).theme).toBe('system');
});
