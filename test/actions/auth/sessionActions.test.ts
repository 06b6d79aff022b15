import { waitUntil } from '../../../dev/stack/waitUntil';
import {
  checkExpiredSession,
  completeSignIn,
  restoreSession,
  signOut,
} from '../../../src/actions/auth/sessionActions';
import { renewToken } from '../../../src/actions/auth/tokenActions';
import { updateSettings } from '../../../src/actions/settings/settingsActions';
import { getDatabaseName } from '../../../src/database/openDatabase';
import { HttpError } from '../../server/InMemoryServer';
import { createDevice } from '../../support/device';
import { buildPatient, buildUser } from '../../support/factories';

const getAuthState = device => device.store.getState().auth;

/** The server accepts no push, so the device's one patient stays in the Outbox. */
async function createUnsyncedDevice() {
  const device = await createDevice();
  device.fakes.environment.isAirplaneMode.set(true);
  await device.session.records.save('patient', buildPatient(device.user));
  device.server.setHandler('post', '/sync/push', () => {
    throw new HttpError(503, 'service_unavailable');
  });
  device.fakes.environment.isAirplaneMode.set(false);
  return device;
}

function refuseProfile(device, code) {
  device.server.setHandler('get', '/me', () => {
    throw new HttpError(401, code);
  });
}

async function receiveUnauthorized(device, code) {
  refuseProfile(device, code);
  await device.session.api.get('/me').catch(() => {});
  // Queued behind the 401's handler, and a no-op once that has signed the user out.
  await device.dispatch(signOut());
  device.server.setHandler('get', '/me', ({ user }) => user);
}

async function countStoredPatients(device, user) {
  const connection = await device.fakes.sqlite.open(getDatabaseName(user.id));
  const tables = await connection.query('SELECT name FROM sqlite_master');
  const rows = tables.length
    ? await connection.query('SELECT id FROM patients')
    : [];
  await connection.close();
  return rows.length;
}

function signIn(device, user) {
  return device.dispatch(completeSignIn(device.server.createToken(user), user));
}

test('a sign-in survives a relaunch offline', async () => {
  const device = await createDevice();
  const { user } = device;
  device.fakes.environment.isAirplaneMode.set(true);

  expect((await device.relaunch()).user).toEqual(user);
});

test('a token left in the keychain by an uninstalled app is cleared', async () => {
  const device = await createDevice({ user: null });
  await device.fakes.keychain.writeToken('token-of-a-previous-install');

  const relaunched = await device.relaunch();

  expect(await relaunched.fakes.keychain.readToken()).toBeNull();
});

test('a keychain read error is not a sign-out', async () => {
  const device = await createDevice({ user: null });
  jest.spyOn(device.fakes.crashReporter, 'report').mockImplementation();
  jest.spyOn(device.fakes.keychain, 'readToken').mockRejectedValue(new Error());

  await device.dispatch(restoreSession());

  expect(getAuthState(device).status).toBe('restoreFailed');
});

describe.each(['token_expired', 'token_invalid'])('a 401 with %s', code => {
  test('leads to sign-in and says why, also after a relaunch', async () => {
    const device = await createDevice();
    const expected = { reason: 'expired', email: device.user.email };

    await receiveUnauthorized(device, code);

    expect(getAuthState(device).notice).toEqual(expected);
    expect(getAuthState(await device.relaunch()).notice).toEqual(expected);
  });

  test('keeps the Outbox for the next sign-in', async () => {
    const device = await createUnsyncedDevice();
    const { user } = device;

    await receiveUnauthorized(device, code);
    await signIn(device, user);

    expect(
      await device.session.database.query('SELECT id FROM outbox'),
    ).toHaveLength(1);
  });
});

test.each([
  ['device_revoked', 'revoked'],
  ['account_deleted', 'deleted'],
])('a 401 with %s erases the phone', async (code, reason) => {
  const device = await createUnsyncedDevice();
  const { user, fakes } = device;
  await device.dispatch(updateSettings({ navigationApp: 'waze' }));
  const removeUserFiles = jest.spyOn(fakes.documents, 'removeUserFiles');
  const removeSharedFiles = jest.spyOn(fakes.share, 'removeSharedFiles');

  await receiveUnauthorized(device, code);

  expect(getAuthState(device).notice).toEqual({ reason });
  expect(await countStoredPatients(device, user)).toBe(0);
  expect(removeUserFiles).toHaveBeenCalledWith(user.id);
  expect(removeSharedFiles).toHaveBeenCalled();
  expect(await fakes.keychain.readToken()).toBeNull();
  expect(await fakes.storage.getItem(`settings:${user.id}`)).toBeNull();
});

test('a phone that is revoked after its sign-in expired is erased', async () => {
  const device = await createUnsyncedDevice();
  const { user } = device;
  await receiveUnauthorized(device, 'token_expired');
  refuseProfile(device, 'device_revoked');

  await device.dispatch(checkExpiredSession());

  expect(await countStoredPatients(device, user)).toBe(0);
});

test('an interrupted erasure finishes at the next launch, offline too', async () => {
  const device = await createUnsyncedDevice();
  const { user, fakes } = device;
  jest.spyOn(fakes.crashReporter, 'report').mockImplementation();
  jest.spyOn(fakes.sqlite, 'remove').mockRejectedValueOnce(new Error());
  await receiveUnauthorized(device, 'device_revoked');
  fakes.environment.isAirplaneMode.set(true);

  expect(await countStoredPatients(await device.relaunch(), user)).toBe(0);
});

test('sign-out with everything synced leaves no patient on the phone', async () => {
  const device = await createDevice();
  const { user } = device;
  await device.session.records.save('patient', buildPatient(user));
  await device.session.sync.syncNow();

  await device.dispatch(signOut());

  expect(await countStoredPatients(device, user)).toBe(0);
});

test('a setting changed offline survives a sign-out', async () => {
  const device = await createDevice();
  const { user } = device;
  device.fakes.environment.isAirplaneMode.set(true);
  await device.dispatch(updateSettings({ units: 'km' }));

  await device.dispatch(signOut());
  await signIn(device, user);

  expect(device.store.getState().settings.units).toBe('km');
});

test('sign-out ends the session on the server', async () => {
  const device = await createDevice();

  await device.dispatch(signOut());

  const request = await waitUntil('the sign-out request', () =>
    device.server.requests.find(({ method }) => method === 'delete'),
  );
  expect(request.path).toBe('/me/session');
});

test('sign-out keeps unsynced work', async () => {
  const device = await createUnsyncedDevice();
  const { user } = device;

  await device.dispatch(signOut());

  expect(getAuthState(device).notice.reason).toBe('workKept');
  expect(await countStoredPatients(device, user)).toBe(1);
});

test('sign-out erases unsynced work that the user discards', async () => {
  const device = await createUnsyncedDevice();
  const { user } = device;

  await device.dispatch(signOut({ shouldDiscardWork: true }));

  expect(await countStoredPatients(device, user)).toBe(0);
});

test("a second user neither sees, sends nor erases the first user's work", async () => {
  const device = await createUnsyncedDevice();
  const firstUser = device.user;
  await device.dispatch(signOut());
  device.server.requests.length = 0;

  await signIn(device, buildUser());
  await device.session.sync.syncNow();
  const patients = await device.session.database.query(
    'SELECT id FROM patients',
  );
  await device.dispatch(signOut());

  expect(patients).toEqual([]);
  expect(device.server.requests.map(({ path }) => path)).not.toContain(
    '/sync/push',
  );
  expect(await countStoredPatients(device, firstUser)).toBe(1);
});

test('a renewed token replaces the one in the keychain', async () => {
  const device = await createDevice();
  device.server.setHandler('post', '/me/session/renew', () => ({
    token: 'renewed',
  }));

  await device.dispatch(renewToken());

  expect(await device.fakes.keychain.readToken()).toBe('renewed');
});

test('a renewal that is answered after sign-out stores no token', async () => {
  const device = await createDevice();
  device.server.setHandler('post', '/me/session/renew', async () => {
    await device.dispatch(signOut());
    return { token: 'renewed' };
  });

  await device.dispatch(renewToken());

  expect(await device.fakes.keychain.readToken()).toBeNull();
});
