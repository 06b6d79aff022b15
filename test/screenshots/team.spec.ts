import { randomUUID } from 'node:crypto';
import { pushRecords } from '../../dev/stack/accounts';
import {
  advanceClock,
  expect,
  fillField,
  findText,
  openTab,
  setAirplaneMode,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import { openSettingsRow, openThread, typeAndSend } from '../e2e/support/team';
import { buildAppointment, buildPatient } from '../support/factories';
import {
  addMember,
  createAdmin,
  createThread,
  postMessages,
  removeMember,
} from '../support/serverTeam';
import { captureScreen } from './capture';

const COLLEAGUES = [
  ['Marcus Bell', 'PT'],
  ['Tom Nakamura', 'SW'],
  ['Priya Raman', 'RN'],
  ['Elena Sokolov', 'OT'],
];
const LONG_NAME = 'Maria-Guadalupe Featherstonehaugh-Villanueva de la Cruz';

async function createTeam(server, profiles = COLLEAGUES, name = undefined) {
  const admin = await createAdmin(server, name);
  const members = await Promise.all(
    profiles.map(profile => addMember(server, admin, ...profile)),
  );
  return [admin, ...members];
}

test('solo', async ({ account, openPhone }) => {
  const page = await openPhone(account);
  await openSettingsRow(page, 'Invite colleagues');
  await captureScreen(page, 'organization-invite-colleagues-solo');
  await tapButton(page, 'Back');
  await openTab(page, 'Messages');
  await captureScreen(page, 'messages-solo');
  await tapButton(page, 'Join an organization');
  await fillField(page, 'Invite code', 'K7QM4XRD');
  await captureScreen(page, 'organization-join');
  await tapButton(page, 'Join organization');
  await captureScreen(page, 'organization-join-error');
  await tapButton(page, 'Back');
  await tapButton(page, 'Create an organization');
  await fillField(page, 'Organization name', 'Cedar Valley Home Health');
  await captureScreen(page, 'organization-create');
  await tapButton(page, 'Create organization');
  await expect(findText(page, 'Members', { exact: true })).toBeVisible();
  await captureScreen(page, 'organization-new');
  await tapButton(page, 'Back');
  await captureScreen(page, 'messages-alone');
});

test('invite page', async ({ page, server }) => {
  await page.goto(`${server.url}/invite#K7QM4XRD`);
  await page.screenshot({
    path: 'screenshots/390-light/organization-invite-page.png',
  });
});

test('messages', async ({ openPhone, server }) => {
  const [admin, marcus, tom, priya, elena] = await createTeam(server);
  const tomId = await createThread([admin, tom]);
  await postMessages(server, admin, tomId, [
    'Family meeting moved to the 27th.',
  ]);
  await postMessages(server, marcus, await createThread([marcus, admin]), [
    'Can you take an evaluation in Oak Hill on Thursday?',
  ]);
  const groupId = await createThread([admin, priya, elena], 'Okafor care team');
  await postMessages(server, admin, groupId, ['Any word on the bathroom?']);
  await postMessages(server, elena, groupId, ['Grab bars go in on Friday.']);
  await postMessages(server, priya, groupId, [
    'Just left.',
    'Incision looked clean this morning. No drainage.',
  ]);
  const page = await openPhone(admin);
  await openTab(page, 'Messages');
  await expect(findText(page, 'Okafor care team')).toBeVisible();
  await captureScreen(page, 'messages-threads');

  await tapButton(page, 'New message');
  await page.getByRole('checkbox', { name: 'Tom' }).click();
  await page.getByRole('checkbox', { name: 'Priya' }).click();
  await fillField(page, 'Group name', 'Delgado care team');
  await captureScreen(page, 'messages-new');
  await tapButton(page, 'Start conversation with 2');
  await captureScreen(page, 'messages-thread-empty');
  await page.route('**/threads', route =>
    route.fulfill({ status: 422, json: { code: 'members_invalid' } }),
  );
  await typeAndSend(page, 'He’s on a cane indoors now.');
  await captureScreen(page, 'messages-thread-failed');
  await fillField(page, 'Message', 'A very long update. '.repeat(205));
  await captureScreen(page, 'messages-thread-too-long');
  await tapButton(page, 'Back');

  await openThread(page, 'Okafor care team');
  await setAirplaneMode(page, true);
  await advanceClock(page, 86_400_000);
  await page.reload();
  await openThread(page, 'Okafor care team');
  await typeAndSend(
    page,
    'Flexion is up to 98°. Could you check the swelling on Thursday?',
  );
  await captureScreen(page, 'messages-thread-offline');
  await tapButton(page, 'People in this conversation');
  await captureScreen(page, 'messages-thread-people');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await captureScreen(page, 'messages-threads-offline');
});

test('organization', async ({ openPhone, server }) => {
  const [admin, marcus] = await createTeam(server);
  const page = await openPhone(admin);
  await openSettingsRow(page, /^Organization/);
  await tapButton(page, 'Invite');
  await fillField(page, 'E-mail', 'grace@cedarvalley.example');
  await captureScreen(page, 'organization-invite');
  await tapButton(page, 'Create invite');
  await captureScreen(page, 'organization-invite-ready');
  await tapButton(page, 'Close');
  await captureScreen(page, 'organization-admin');
  await tapButton(page, 'Options for Tom Nakamura');
  await captureScreen(page, 'organization-member-options');
  await tapButton(page, 'Remove member');
  await captureScreen(page, 'organization-remove');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Edit organization');
  await captureScreen(page, 'organization-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Leave organization');
  await captureScreen(page, 'organization-hand-over');
  await setAirplaneMode(page, true);
  await page.reload();
  await openSettingsRow(page, /^Organization/);
  await findText(page, 'Leave organization').scrollIntoViewIfNeeded();
  await captureScreen(page, 'organization-offline');

  const memberPage = await openPhone(marcus);
  await openSettingsRow(memberPage, /^Organization/);
  await captureScreen(memberPage, 'organization-member');
  await tapButton(memberPage, 'Back');
  await openSettingsRow(memberPage, 'Invite colleagues');
  await captureScreen(memberPage, 'organization-invite-colleagues-member');
});

test('large team with long names', async ({ openPhone, server }) => {
  const team = await createTeam(
    server,
    [[LONG_NAME, 'SLP'], ...COLLEAGUES, ...COLLEAGUES],
    'Greater Chesapeake Interdisciplinary Home Health and Hospice Partners',
  );
  const threadId = await createThread(team);
  await postMessages(server, team[1], threadId, [
    ...Array(110).fill('On my way.'),
    `https://cedarvalley.example/${'protocol'.repeat(12)}`,
  ]);
  await postMessages(server, team[1], await createThread(team.slice(0, 2)), [
    'Hello',
  ]);
  const page = await openPhone(team[0]);
  await openSettingsRow(page, /^Organization/);
  await captureScreen(page, 'organization-long');
  await tapButton(page, 'Show all 10');
  await captureScreen(page, 'organization-members');
  await page.reload();
  await openTab(page, 'Messages');
  await captureScreen(page, 'messages-threads-long');
  await tapButton(page, 'New message');
  await captureScreen(page, 'messages-new-long');
  await tapButton(page, 'Close');
  await page.getByRole('button', { name: '99+ unread' }).click();
  await captureScreen(page, 'messages-thread-long');
});

test('quarantine', async ({ openPhone, server }) => {
  const [admin, marcus] = await createTeam(server, COLLEAGUES.slice(0, 1));
  const patient = buildPatient(admin.user);
  const appointment = buildAppointment(marcus.user, patient);
  await pushRecords(marcus, [
    ['patient', patient],
    ['appointment', appointment],
  ]);
  await removeMember(admin, marcus);
  const visit = {
    id: randomUUID(),
    appointmentId: appointment.id,
    phase: 'done',
    travelSec: 840,
    onSiteSec: 2580,
  };
  const note = {
    id: randomUUID(),
    visitId: visit.id,
    status: 'draft',
    subjective: 'Pain 4 of 10 in the right knee.',
    objective: 'Flexion 98°. Walked 150 feet with a cane.',
    plan: 'Continue twice a week.',
  };
  await pushRecords(marcus, [
    ['visit', visit],
    ['note', note],
  ]);
  const page = await openPhone(admin);
  await openSettingsRow(page, /^Organization/);
  await captureScreen(page, 'organization-review-banner');
  await tapButton(page, 'Review');
  await captureScreen(page, 'organization-review');
  await tapButton(page, 'Add to chart: Note, Walter Okafor');
  await expect(findText(page, 'Nothing to review')).toBeVisible();
  await captureScreen(page, 'organization-review-empty');
});
