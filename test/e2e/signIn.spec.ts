import { createAccount, receiveCode } from '../../dev/stack/accounts';
import {
  buildEmail,
  chooseOption,
  completeAboutYou,
  enterMailedCode,
  expectTabs,
  findHeading,
  openSettingsRow,
  signInWithCode,
  tapSheetButton,
} from './support/account';
import {
  advanceClock,
  expect,
  fillField,
  findText,
  openTab,
  tapButton,
  test,
} from './support/fixtures';

async function signUp(openPhone, server, email = buildEmail()) {
  const page = await openPhone();
  await signInWithCode(page, server, email);
  await completeAboutYou(page);
  return page;
}

test('a new user signs up solo and starts the trial', async ({
  openPhone,
  server,
}) => {
  const page = await signUp(openPhone, server);

  await tapButton(page, 'Start free trial');
  await expectTabs(page);
  await page.reload();
  await openTab(page, 'Settings');

  await expect(findText(page, 'Noah Reyes')).toBeVisible();
  await expect(findText(page, 'Trial · 7 days left')).toBeVisible();
});

test('a new user creates an organization', async ({ openPhone, server }) => {
  const page = await signUp(openPhone, server);

  await chooseOption(page, 'Create an organization');
  await tapButton(page, 'Continue');
  await fillField(page, 'Organization name', 'Cedar Valley');
  await tapButton(page, 'Create organization');
  await openTab(page, 'Settings');

  await expect(findText(page, 'Cedar Valley', { exact: true })).toBeVisible();
});

test('a new user joins an organization and gets its billing default', async ({
  openPhone,
  server,
}) => {
  const { api } = await createAccount(server);
  const email = buildEmail();
  await api.post('/organizations', {
    body: { name: 'Cedar Valley', kind: 'agency' },
  });
  await api.patch('/organizations/current', { body: { billingDefault: true } });
  const page = await signUp(openPhone, server, email);
  const { code } = await api.post('/invites', { body: { email } });

  await chooseOption(page, 'Join an organization');
  await tapButton(page, 'Continue');
  await fillField(page, 'Invite code', code);
  await tapButton(page, 'Join organization');
  await openTab(page, 'Settings');

  await expect(findText(page, 'Cedar Valley', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Billing tools' }),
  ).toBeChecked();
});

test('onboarding names a missing name and discipline', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone();
  await signInWithCode(page, server, buildEmail());

  await tapButton(page, 'Continue');

  await expect(findText(page, 'Enter your name')).toBeVisible();
  await expect(findText(page, 'Choose your discipline.')).toBeVisible();
});

test('an incomplete address gets a message and stays in the field', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await fillField(page, 'E-mail', 'dana@cedarvalley');
  await tapButton(page, 'Send code');

  await expect(findText(page, 'Enter an address like')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('dana@cedarvalley');
});

test('after a wrong code, a new code signs in', async ({
  openPhone,
  server,
  account,
}) => {
  const { email } = account.user;
  const page = await openPhone();
  await fillField(page, 'E-mail', ` ${email.toUpperCase()} `);
  await receiveCode(server, email, () => tapButton(page, 'Send code'));
  await fillField(page, '8-digit code', '00000000');
  await expect(findText(page, 'That code doesn’t match.')).toBeVisible();

  await advanceClock(page, 30_000);
  await enterMailedCode(page, server, email, 'Send a new code');

  await expectTabs(page);
});

test('a password set in Settings signs in', async ({
  openPhone,
  server,
  account,
}) => {
  const { email } = account.user;
  const page = await openPhone(account);
  await openSettingsRow(page, 'Password');
  await fillField(page, 'New password', 'curbside notes 42');
  await enterMailedCode(page, server, email, 'Confirm by e-mail');
  await expect(findHeading(page, 'Settings')).toBeVisible();
  await tapButton(page, 'Sign out');
  await tapSheetButton(page, 'Sign out');

  await fillField(page, 'E-mail', email);
  await tapButton(page, 'Use a password instead');
  await fillField(page, 'Password', 'curbside notes 41');
  await tapButton(page, 'Sign in');
  await expect(findText(page, 'don’t match')).toBeVisible();
  await fillField(page, 'Password', 'curbside notes 42');
  await tapButton(page, 'Sign in');

  await expectTabs(page);
});
