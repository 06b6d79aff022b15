import { createAccount, receiveCode, signIn } from '../../dev/stack/accounts';
import {
  addPatient,
  buildEmail,
  completeAboutYou,
  DAY_MS,
  expectTabs,
  findHeading,
  openSettingsRow,
  setFakeValue,
  tapRow,
} from '../e2e/support/account';
import {
  advanceClock,
  fillField,
  findText,
  openTab,
  setAirplaneMode,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import { captureScreen } from './capture';

async function captureWhenShown(page, text, name) {
  await findText(page, text).first().waitFor();
  await captureScreen(page, `account-${name}`);
}

test('sign-in and onboarding', async ({ openPhone, server }) => {
  const email = buildEmail();
  const page = await openPhone();
  await captureWhenShown(page, 'Send code', 'sign-in');
  await fillField(page, 'E-mail', email);
  await tapButton(page, 'Use a password instead');
  await fillField(page, 'Password', 'not my password');
  await tapButton(page, 'Sign in');
  await captureWhenShown(page, 'don’t match', 'sign-in-password');
  const code = await receiveCode(server, email, () =>
    tapButton(page, 'Send me a code instead'),
  );
  await fillField(page, '8-digit code', '48217');
  await captureScreen(page, 'account-code');
  await fillField(page, '8-digit code', '48217305');
  await advanceClock(page, 30_000);
  await captureWhenShown(page, 'doesn’t match', 'code-wrong');
  await fillField(page, '8-digit code', code);
  await captureWhenShown(page, 'About you', 'about-you');
  await completeAboutYou(page);
  await captureWhenShown(page, 'How do you work?', 'work-setup');
});

test('settings', async ({ openPhone, account }) => {
  const page = await openPhone(account);
  await openTab(page, 'Settings');
  await captureScreen(page, 'account-settings');
  await findText(page, 'Curbnote 1.0').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-settings-end');
  for (const [row, name, dismissLabel] of [
    ['Dana Whitfield', 'profile', 'Back'],
    ['Organization', 'organization-choice', 'Close'],
    ['Navigation app', 'navigation-app', 'Close'],
    ['App lock', 'lock-timeout', 'Close'],
    ['Password', 'password', 'Back'],
    ['Export my data', 'export', 'Cancel'],
    ['Sign out', 'sign-out', 'Cancel'],
  ]) {
    await tapRow(page, row);
    await captureScreen(page, `account-${name}`);
    await tapButton(page, dismissLabel);
  }
});

test('long names, devices and deletion', async ({ openPhone, server }) => {
  const account = await createAccount(server, {
    email: `maria.guadalupe.${buildEmail()}`,
    displayName: 'María Guadalupe Fernández-Castellanos',
    credentials: 'MS, CCC-SLP, BCS-S',
  });
  await account.api.post('/organizations', {
    body: {
      name: 'Chesapeake Visiting Nurse and Hospice Association',
      kind: 'agency',
    },
  });
  await signIn(server, account.user.email);
  const page = await openPhone(account);
  await openTab(page, 'Settings');
  await captureWhenShown(page, 'Chesapeake', 'settings-long-names');
  await tapRow(page, 'Signed-in devices');
  await captureWhenShown(page, 'This phone', 'devices');
  await tapButton(page, 'Back');
  await setAirplaneMode(page, true);
  await tapRow(page, 'Delete account');
  await captureWhenShown(page, 'Try again', 'delete-offline');
  await setAirplaneMode(page, false);
  await captureWhenShown(page, 'This can’t be undone', 'delete');
});

test('subscription', async ({ openPhone, account }) => {
  const page = await openPhone(account);
  await openSettingsRow(page, 'Subscription');
  await captureScreen(page, 'account-subscription-trial');
  await advanceClock(page, 8 * DAY_MS);
  await captureScreen(page, 'account-subscription-ended');
  await tapButton(page, 'See plans');
  await captureScreen(page, 'account-paywall');
  await tapRow(page, 'Subscribe for');
  await findHeading(page, 'Annual plan').waitFor();
  await captureScreen(page, 'account-subscription-active');
  await setFakeValue(page, 'billing', 'isUnreachable', true);
  await advanceClock(page, 4 * DAY_MS);
  await page.reload();
  await page.getByRole('button', { name: 'New visit' }).first().click();
  await captureScreen(page, 'account-paywall-unverified');
});

test('unsynced work, the lock and an expired sign-in', async ({
  openPhone,
  account,
}) => {
  const page = await openPhone(account);
  await expectTabs(page);
  await setAirplaneMode(page, true);
  await addPatient(page);
  await findText(page, 'Irene Novak added').waitFor();
  await page.reload();
  await openSettingsRow(page, 'Sign out');
  await captureScreen(page, 'account-sign-out-unsynced');
  await setFakeValue(page, 'biometrics', 'isPasscodeSet', true);
  await setFakeValue(page, 'biometrics', 'isOwnerRecognized', false);
  await page.reload();
  await captureWhenShown(page, 'Curbnote is locked', 'locked');
  await account.api.delete('/me/session');
  await setAirplaneMode(page, false);
  await captureWhenShown(page, 'Your sign-in has expired', 'sign-in-expired');
});
