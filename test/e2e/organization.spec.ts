import { randomUUID } from 'node:crypto';
import {
  createAccount,
  pushRecords,
  receiveCode,
} from '../../dev/stack/accounts';
import { buildAppointment, buildPatient } from '../support/factories';
import {
  addMember,
  createAdmin,
  createThread,
  inviteAccount,
  postMessages,
  removeMember,
} from '../support/serverTeam';
import { DAY_MS, tapRow } from './support/account';
import { attachFile, openChart, PDF_FILE } from './support/caseload';
import {
  expect,
  fillField,
  findText,
  openTab,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';
import {
  openLink,
  openSettingsRow,
  openThread,
  typeAndSend,
} from './support/team';

test('acceptance check 10: an invited colleague sees the patients and messages the admin live', async ({
  openPhone,
  server,
}) => {
  const admin = await createAdmin(server);
  await pushRecords(admin, [['patient', buildPatient(admin.user)]]);
  const colleague = await createAccount(server, { displayName: 'Grace Liu' });
  const adminPage = await openPhone(admin);
  const colleaguePage = await openPhone(colleague);

  await openSettingsRow(adminPage, /^Organization/);
  await tapButton(adminPage, 'Invite');
  await fillField(adminPage, 'E-mail', colleague.user.email);
  await tapButton(adminPage, 'Create invite');
  const code = await adminPage
    .getByRole('dialog', { name: 'Invite is ready' })
    .getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/)
    .innerText();
  await tapButton(adminPage, 'Close');

  await openTab(colleaguePage, 'Messages');
  await tapButton(colleaguePage, 'Join an organization');
  await fillField(colleaguePage, 'Invite code', code.toLowerCase());
  await tapButton(colleaguePage, 'Join organization');
  await expect(findText(colleaguePage, 'Dana Whitfield')).toBeVisible();
  await expect(findText(adminPage, 'Grace Liu')).toBeVisible();
  await expect(findText(adminPage, 'Pending invites')).toBeHidden();
  await tapButton(colleaguePage, 'Back');
  await openTab(colleaguePage, 'Patients');
  await expect(findText(colleaguePage, 'Okafor')).toBeVisible();

  await tapButton(adminPage, 'Back');
  await openTab(colleaguePage, 'Messages');
  await tapButton(colleaguePage, 'New message');
  await colleaguePage.getByRole('checkbox', { name: 'Dana Whitfield' }).click();
  await tapButton(colleaguePage, 'Start conversation');
  await typeAndSend(colleaguePage, 'I can see Mr. Okafor on Thursday.');
  await expect(
    adminPage.getByRole('tab', { name: 'Messages, 1 unread' }),
  ).toBeVisible();
  await openThread(adminPage, 'Grace Liu');
  await expect(findText(adminPage, 'on Thursday.')).toBeVisible();
  await typeAndSend(adminPage, 'Thank you!');
  await expect(findText(colleaguePage, 'Thank you!')).toBeVisible();
});

test('an invite link opened before sign-up leads to joining', async ({
  openPhone,
  server,
}) => {
  const admin = await createAdmin(server);
  const email = `${randomUUID()}@curbnote.example`;
  const invite = await admin.api.post('/invites', { body: { email } });
  const page = await openPhone();
  const linkPage = await page.context().newPage();
  await linkPage.goto(invite.link);
  const appLink = await linkPage
    .getByRole('link', { name: 'Open in Curbnote' })
    .getAttribute('href');
  await linkPage.close();

  await fillField(page, 'E-mail', email);
  await openLink(page, appLink);
  const code = await receiveCode(server, email, () =>
    tapButton(page, 'Send code'),
  );
  await fillField(page, '8-digit code', code);
  await fillField(page, 'Your name', 'Grace Liu');
  await page.getByRole('radio', { name: 'Registered nurse' }).click();
  await tapButton(page, 'Continue');
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(
    invite.code,
  );
  await tapButton(page, 'Join organization');

  await openTab(page, 'Messages');
  await expect(page.getByRole('button', { name: 'New message' })).toBeVisible();
});

test('a new user creates an organization during onboarding', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(
    await createAccount(server, { isOnboarded: false }),
  );
  await tapButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Create an organization' }).click();
  await tapButton(page, 'Continue');

  await fillField(page, 'Organization name', 'Harbor Rehab');
  await page.getByRole('radio', { name: 'Clinic' }).click();
  await tapButton(page, 'Create organization');

  await openSettingsRow(page, /^Organization/);
  await expect(findText(page, 'Clinic · 0 patients')).toBeVisible();
});

test('a revoked invite is refused with its own message', async ({
  account,
  openPhone,
  server,
}) => {
  const admin = await createAdmin(server);
  const { code, email } = await inviteAccount(admin, account);
  const adminPage = await openPhone(admin);
  await openSettingsRow(adminPage, /^Organization/);
  await tapButton(adminPage, `Revoke the invite for ${email}`);
  await tapButton(adminPage, 'Revoke invite');
  await expect(findText(adminPage, 'Pending invites')).toBeHidden();

  const page = await openPhone(account);
  await openTab(page, 'Messages');
  await openLink(page, `curbnote://invite/${code}`);
  await tapButton(page, 'Join organization');

  await expect(findText(page, 'That invite was revoked.')).toBeVisible();
});

test('a removed member loses the open thread and the patients at once', async ({
  openPhone,
  server,
}) => {
  const admin = await createAdmin(server);
  const member = await addMember(server, admin);
  await pushRecords(admin, [['patient', buildPatient(admin.user)]]);
  await postMessages(server, admin, await createThread([admin, member]), [
    'Hi',
  ]);
  const [adminPage, page] = [await openPhone(admin), await openPhone(member)];
  await openThread(page, 'Dana Whitfield');

  await openSettingsRow(adminPage, /^Organization/);
  await tapButton(adminPage, 'Options for Marcus Bell');
  await tapButton(adminPage, 'Remove member');
  await expect(findText(adminPage, 'Remove Marcus Bell?')).toBeVisible();
  await tapButton(adminPage, 'Remove member');

  await expect(findText(page, 'conversation isn’t available')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, 'Create or join')).toBeVisible();
  await openTab(page, 'Patients');
  await expect(findText(page, 'Add your first patient')).toBeVisible();
  await tapButton(page, 'Got it');
  await expect(page.getByRole('button', { name: 'Got it' })).toBeHidden();
});

test('a removed member’s upcoming visit is listed, and reassigned from the chart', async ({
  openPhone,
  server,
}) => {
  const admin = await createAdmin(server);
  const member = await addMember(server, admin);
  const patient = buildPatient(admin.user);
  const start = new Date(Date.now() + 2 * DAY_MS).toISOString();
  await pushRecords(admin, [['patient', patient]]);
  await pushRecords(member, [
    ['appointment', buildAppointment(member.user, patient, { start })],
  ]);
  await removeMember(admin, member);
  const page = await openPhone(admin);
  await openSettingsRow(page, /^Organization/);

  await tapRow(page, 'Walter Okafor');
  await tapButton(page, 'Reassign');
  await tapRow(page.getByRole('dialog'), 'Dana Whitfield');

  await expect(findText(page, '1 visit reassigned')).toBeVisible();
  await expect(findText(page, 'without a clinician')).toBeHidden();
});

test('a file that a removed member had not synced leaves their phone and reaches the chart', async ({
  openPhone,
  server,
}) => {
  const admin = await createAdmin(server);
  const member = await addMember(server, admin);
  await pushRecords(admin, [['patient', buildPatient(admin.user)]]);
  const page = await openPhone(member);
  const listStoredFiles = () =>
    page.evaluate(
      id => window.fakes.documents.listStoredNames(id),
      member.user.id,
    );
  await openChart(page, 'Walter Okafor');
  await setAirplaneMode(page, true);
  await attachFile(page, PDF_FILE);
  await expect.poll(listStoredFiles).toHaveLength(1);

  await removeMember(admin, member);
  const adminPage = await openPhone(admin);
  await openSettingsRow(adminPage, /^Organization/);
  await setAirplaneMode(page, false);
  await expect.poll(listStoredFiles).toHaveLength(0);

  await tapButton(adminPage, 'Review');
  await tapButton(adminPage, 'Add to chart: Document, Walter Okafor');
  await expect(findText(adminPage, 'Nothing to review')).toBeVisible();
  await adminPage.reload();
  await openChart(adminPage, 'Walter Okafor');
  await expect(findText(adminPage, 'Tap to download')).toBeVisible();
});

test('the last admin hands over and leaves', async ({ openPhone, server }) => {
  const admin = await createAdmin(server);
  const member = await addMember(server, admin);
  const page = await openPhone(admin);
  await openSettingsRow(page, /^Organization/);

  await tapButton(page, 'Leave organization');
  await page.getByRole('radio', { name: 'Marcus Bell' }).click();
  await tapButton(page, 'Hand over and leave');

  await expect(findText(page, 'You’re working solo')).toBeVisible();
  expect((await member.api.get('/me')).role).toBe('admin');
});

test('the billing default reaches a new member', async ({
  openPhone,
  server,
}) => {
  const admin = await createAdmin(server);
  const page = await openPhone(admin);
  await openSettingsRow(page, /^Organization/);

  const saved = page.waitForResponse('**/organizations/current');
  await page.getByRole('switch', { name: 'Default for new members' }).click();
  await saved;

  expect((await addMember(server, admin)).user.billingEnabled).toBe(true);
});
