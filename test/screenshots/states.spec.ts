import { pushRecords } from '../../dev/stack/accounts';
import { DAY_MS } from '../e2e/support/account';
import {
  findText,
  openTab,
  setAirplaneMode,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import { openSettingsRow } from '../e2e/support/team';
import { buildAppointment, buildPatient } from '../support/factories';
import { addMember, createAdmin, removeMember } from '../support/serverTeam';
import { captureScreen } from './capture';

/** Runs in the page before the app starts: `fault` then delays or fails each read of the lists' tables. */
function installQueryFault(fault) {
  const LIST_QUERY_PATTERN = /FROM (appointments|patients|threads|trips)\b/;
  let fakes;
  Object.defineProperty(window, 'fakes', {
    get: () => fakes,
    set(services) {
      fakes = services;
      const { open } = services.sqlite;
      services.sqlite.open = async name => {
        const connection = await open(name);
        return {
          ...connection,
          async query(sql, parameters) {
            if (!LIST_QUERY_PATTERN.test(sql)) {
              return connection.query(sql, parameters);
            }
            return fault === 'pending'
              ? new Promise(() => {})
              : Promise.reject({ message: 'disk I/O error' });
          },
        };
      };
    },
  });
}

for (const [fault, state, findState] of [
  ['pending', 'loading', page => page.getByRole('progressbar')],
  ['rejected', 'error', page => findText(page, 'Couldn’t load this')],
]) {
  test(`tabs in the ${state} state`, async ({ openPhone, server }) => {
    const page = await openPhone(await createAdmin(server));
    await findText(page, 'No visits today').waitFor();
    await page.addInitScript(installQueryFault, fault);
    await page.reload();
    for (const tab of ['Today', 'Patients', 'Messages', 'Mileage']) {
      await openTab(page, tab);
      await findState(page).first().waitFor();
      await captureScreen(page, `states-${tab.toLowerCase()}-${state}`);
    }
  });
}

test('audit log', async ({ openPhone, server }) => {
  const admin = await createAdmin(server);
  await addMember(server, admin, 'Maria-Guadalupe Featherstonehaugh', 'RN');
  const { orgId } = await admin.api.get('/me');
  await pushRecords(admin, [['patient', buildPatient(admin.user, { orgId })]]);
  const page = await openPhone(admin);
  await openSettingsRow(page, 'Organization');
  await page.route('**/audit', () => {}, { times: 1 });
  await tapButton(page, 'Audit log');
  await captureScreen(page, 'states-audit-loading');
  await tapButton(page, 'Back');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Audit log');
  await findText(page, 'Couldn’t load this').waitFor();
  await captureScreen(page, 'states-audit-offline');
  await setAirplaneMode(page, false);
  await findText(page, 'Created the organization').waitFor();
  await captureScreen(page, 'states-audit');
  await tapButton(page, 'Export CSV');
  await captureScreen(page, 'states-audit-export');
});

test('a member leaves', async ({ openPhone, server }) => {
  const admin = await createAdmin(server);
  const member = await addMember(server, admin, 'Marcus Bell', 'PT');
  const patient = buildPatient(member.user);
  const start = new Date(Date.now() + 2 * DAY_MS).toISOString();
  await pushRecords(member, [
    ['patient', patient],
    ['appointment', buildAppointment(member.user, patient, { start })],
  ]);
  await pushRecords(admin, [
    [
      'patient',
      buildPatient(admin.user, {
        orgId: null,
        firstName: 'Irene',
        lastName: 'Novak',
      }),
    ],
  ]);
  const memberPage = await openPhone(member);
  await openTab(memberPage, 'Patients');
  await findText(memberPage, 'Walter Okafor').waitFor();
  await removeMember(admin, member);
  await memberPage.reload();
  await findText(memberPage, 'no longer in your organization').waitFor();
  await captureScreen(memberPage, 'states-departure');
  const page = await openPhone(admin);
  await openTab(page, 'Patients');
  await findText(page, 'Private').waitFor();
  await captureScreen(page, 'states-private-patient');
  await openSettingsRow(page, 'Organization');
  await findText(page, 'Needs a clinician').waitFor();
  await captureScreen(page, 'states-uncovered-patients');
  await page.getByRole('button', { name: /^Walter Okafor/ }).click();
  await findText(page, 'without a clinician').waitFor();
  await captureScreen(page, 'states-uncovered-visits');
});
