import moment from 'moment';
import { addDays, toLocalDate } from '../../src/domain/dates';
import { deriveId } from '../../src/domain/ids';
import {
  pushRecords,
  signIn,
  type Account,
  type EntityRecord,
  type ServerAddress,
} from '../stack/accounts';
import { DEMO_PATIENTS } from './caseload';
import { createDemoThread } from './messages';
import { buildDay, getAppointmentId, type DemoDay } from './schedule';
import { TEST_LOGINS } from './testLogins';

const HISTORY_DAY_COUNT = 75;
const FUTURE_DAY_COUNT = 7;

function getPatientIds(admin: Account): string[] {
  return DEMO_PATIENTS.map(({ mrn }) =>
    deriveId('patient', admin.user.id, mrn),
  );
}

async function createAgency(
  server: ServerAddress,
  accounts: Account[],
): Promise<void> {
  const [admin, ...members] = accounts;
  const { id: orgId } = await admin.api.post('/organizations', {
    body: { name: 'Cedar Valley Home Health', kind: 'agency' },
  });
  for (const member of members) {
    const { code } = await admin.api.post('/invites', {
      body: { email: member.user.email },
    });
    await member.api.post('/invites/accept', { body: { code } });
  }
  const patientIds = getPatientIds(admin);
  const year = moment().year();
  await pushRecords(admin, [
    ...DEMO_PATIENTS.map(
      (patient, index): EntityRecord => [
        'patient',
        { ...patient, id: patientIds[index], orgId },
      ],
    ),
    [
      'mileageRate',
      {
        id: deriveId('mileageRate', admin.user.id, `${year}-01-01`),
        year,
        centsPerMile: 70,
      },
    ],
  ]);
  await createDemoThread(server.url, accounts);
}

async function listRecordIds(
  account: Account,
  since?: string,
): Promise<string[]> {
  const page = await account.api.get('/sync/pull', { query: { since } });
  const ids = page.changes.map(change => change.recordId);
  return page.hasMore
    ? [...ids, ...(await listRecordIds(account, page.cursor))]
    : ids;
}

/** Today and the weekdays around it. The admin has five visits a day and the others two. */
function listDays(
  { user }: Account,
  accountIndex: number,
  patientIds: string[],
): DemoDay[] {
  const today = toLocalDate(Date.now());
  const dates = Array.from(
    { length: HISTORY_DAY_COUNT + FUTURE_DAY_COUNT },
    (_, index) => addDays(today, index - HISTORY_DAY_COUNT),
  ).filter(date => date === today || moment(date).isoWeekday() <= 5);
  const todayIndex = dates.indexOf(today);
  return dates.map((date, index) => ({
    user,
    date,
    patientIds,
    firstPatientIndex: Math.abs(index - todayIndex) * 5 + accountIndex * 4,
    stopCount: accountIndex === 0 ? 5 : 2,
    state:
      index >= todayIndex
        ? 'scheduled'
        : index === todayIndex - 1
        ? 'lastNotesUnsigned'
        : 'signed',
  }));
}

/** Creates the agency on the first run. Later runs add only the days that are missing. */
export async function loadDemoAgency(server: ServerAddress): Promise<void> {
  const accounts = await Promise.all(
    TEST_LOGINS.map(async ({ email, ...profile }) => {
      const account = await signIn(server, email);
      if (!account.user.isOnboarded) {
        await account.api.patch('/me', {
          body: { ...profile, isOnboarded: true },
        });
      }
      return account;
    }),
  );
  const patientIds = getPatientIds(accounts[0]);
  if (accounts.every(({ user }) => user.orgId === null)) {
    await createAgency(server, accounts);
  }
  const storedIds = new Set(await listRecordIds(accounts[0]));
  for (const [index, account] of accounts.entries()) {
    const isInAgency =
      storedIds.has(patientIds[0]) &&
      (await account.api.get('/me')).orgId !== null;
    const days = isInAgency ? listDays(account, index, patientIds) : [];
    await pushRecords(
      account,
      days
        .filter(
          ({ user, date }) => !storedIds.has(getAppointmentId(user, date, 0)),
        )
        .flatMap(buildDay),
    );
    await account.api.delete('/me/session');
  }
}
