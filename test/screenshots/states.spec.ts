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

/** Runs in the page before the app starts: `window.queryFault` then delays or fails each read. */
function installQueryFault() {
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
            if (window.queryFault === 'pending') {
              await new Promise(() => {});
            }
            return window.queryFault === 'rejected'
              ? Promise.reject({ message: 'disk I/O error' })
              : connection.query(sql, parameters);
          },
        };
      };
    },
  });
}

for (const [fault, state] of [
  ['pending', 'loading'],
  ['rejected', 'error'],
]) {
  test(`tabs in the ${state} state`, async ({ openPhone, server }) => {
    const page = await openPhone(await createAdmin(server));
    await page.addInitScript(installQueryFault);
    await page.reload();
    await findText(page, 'No visits today').waitFor();
    await page.evaluate(value => (window.queryFault = value), fault);
    for (const tab of ['Patients', 'Messages', 'Mileage']) {
      await openTab(page, tab);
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
