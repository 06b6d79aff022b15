import { signIn } from '../../dev/stack/accounts';
import {
  addPatient,
  chooseOption,
  enterMailedCode,
  expectTabs,
  findHeading,
  openSettingsRow,
  setAppStatus,
  signInWithCode,
  tapRow,
  tapSheetButton,
} from './support/account';
import {
  expect,
  fillField,
  findText,
  openTab,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';

async function addPatientOffline(openPhone, account) {
  const page = await openPhone(account);
  await expectTabs(page);
  await setAirplaneMode(page, true);
  await addPatient(page);
  await expect(findText(page, 'Irene Novak added')).toBeVisible();
  await page.reload();
  return page;
}

async function listPatientNames({ api }) {
  const { changes } = await api.get('/sync/pull');
  return changes.map(change => change.payload.lastName);
}

test('settings changed offline survive a relaunch and reach a second phone', async ({
  openPhone,
  account,
}) => {
  const page = await openPhone(account);
  const secondPage = await openPhone(account);
  await openTab(page, 'Settings');
  await setAirplaneMode(page, true);
  await chooseOption(page, 'Dark');
  await chooseOption(page, 'km');
  await page.getByRole('switch', { name: 'Billing tools' }).click();
  await page.reload();
  await expectTabs(page);

  await setAirplaneMode(page, false);
  await expect
    .poll(() => account.api.get('/me'))
    .toMatchObject({ theme: 'dark', units: 'km', billingEnabled: true });
  await setAppStatus(secondPage, 'active');
  await openTab(secondPage, 'Settings');

  await expect(secondPage.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('credentials appear after the name', async ({ openPhone, account }) => {
  const page = await openPhone(account);
  await openSettingsRow(page, 'Dana Whitfield');

  await fillField(page, 'Credentials', ' PT, DPT ');
  await tapButton(page, 'Save profile');

  await expect(findText(page, 'Dana Whitfield, PT, DPT')).toBeVisible();
});

test('sign-out counts unsynced work, which syncs after the next sign-in', async ({
  openPhone,
  server,
  account,
}) => {
  const page = await addPatientOffline(openPhone, account);
  await openSettingsRow(page, 'Sign out');
  await expect(findText(page, 'Still to sync: 1 change.')).toBeVisible();

  await tapButton(page, 'Sign out and keep my work');
  await expect(findText(page, 'Your unsynced work is saved')).toBeVisible();
  await setAirplaneMode(page, false);
  await signInWithCode(page, server, account.user.email);

  await expect.poll(() => listPatientNames(account)).toContain('Novak');
});

test('discarded work is gone after the next sign-in', async ({
  openPhone,
  server,
  account,
}) => {
  const page = await addPatientOffline(openPhone, account);
  await openSettingsRow(page, 'Sign out');

  await tapButton(page, 'Discard it instead');
  await tapButton(page, 'Discard and sign out');
  await expect(findText(page, 'New here?')).toBeVisible();
  await setAirplaneMode(page, false);
  await signInWithCode(page, server, account.user.email);
  await openTab(page, 'Patients');

  await expect(findText(page, 'Add your first patient.')).toBeVisible();
});

test('a 401 says why, and the queued work syncs after sign-in', async ({
  openPhone,
  server,
  account,
}) => {
  const { email } = account.user;
  const page = await addPatientOffline(openPhone, account);
  await account.api.delete('/me/session');

  await setAirplaneMode(page, false);
  await expect(findText(page, 'Your sign-in has expired')).toBeVisible();
  await enterMailedCode(page, server, email, 'Send code');
  await expectTabs(page);

  const observer = await signIn(server, email);
  await expect.poll(() => listPatientNames(observer)).toContain('Novak');
});

test('a removed phone erases its data at its next contact', async ({
  openPhone,
  server,
  account,
}) => {
  const { email } = account.user;
  const lostPage = await addPatientOffline(openPhone, account);
  const page = await openPhone(await signIn(server, email));
  await openSettingsRow(page, 'Signed-in devices');
  await tapButton(page, 'Remove Phone');
  await tapButton(page, 'Remove and erase');
  await expect(findText(page, 'Device removed')).toBeVisible();

  await setAirplaneMode(lostPage, false);
  await expect(findText(lostPage, 'This phone was signed out')).toBeVisible();
  await signInWithCode(lostPage, server, email);
  await openTab(lostPage, 'Patients');

  await expect(findText(lostPage, 'Add your first patient.')).toBeVisible();
});

test('the export opens a ZIP download', async ({ openPhone, account }) => {
  const page = await openPhone(account);
  await openSettingsRow(page, 'Delete account');
  await tapRow(page, 'Export my data');

  await tapSheetButton(page, 'Download export');

  const url = await page.waitForFunction(
    () => window.fakes.links.openedUrls[0],
  );
  const response = await page.request.get(await url.jsonValue());
  expect(response.headers()['content-type']).toBe('application/zip');
});

test('a deleted account starts again from onboarding', async ({
  openPhone,
  server,
  account,
}) => {
  const { email } = account.user;
  const page = await openPhone(account);
  await openSettingsRow(page, 'Delete account');

  await enterMailedCode(page, server, email, 'Send a code to confirm');
  await tapButton(page, 'Delete my account');
  await expect(findText(page, 'Your account was deleted')).toBeVisible();
  await signInWithCode(page, server, email);

  await expect(findHeading(page, 'About you')).toBeVisible();
});
