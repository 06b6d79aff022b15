import {
  findLikelyDuplicates,
  searchPatients,
} from '../../src/database/patientRepository';
import { getDayRange, toLocalDate } from '../../src/domain/dates';
import { parseSearchTerms } from '../../src/domain/search';
import { saveRecords } from '../support/caseload';
import { createDevice } from '../support/device';
import { buildAppointment, buildPatient } from '../support/factories';

let device;
let database;

beforeEach(async () => {
  device = await createDevice();
  database = device.session.database;
});

async function addPatients(...overrides) {
  const patients = overrides.map(each => buildPatient(device.user, each));
  await saveRecords(
    device,
    patients.map(patient => ['patient', patient]),
  );
  return patients;
}

async function searchFirstNames(text) {
  const criteria = { terms: parseSearchTerms(text) };
  const { patients } = await searchPatients(database, criteria, 40);
  return patients.map(patient => patient.firstName);
}

test.each([
  'jose munoz',
  'O’Neil',
  'oneil',
  'MUÑOZ, JOSÉ',
  '4417',
  'dundalk heart',
])('José O\'Neil-Muñoz is found by "%s"', async text => {
  await addPatients(
    {
      firstName: 'José',
      lastName: "O'Neil-Muñoz",
      mrn: '004417',
      diagnosis: 'Heart failure',
      city: 'Dundalk',
    },
    {},
  );

  expect(await searchFirstNames(text)).toEqual(['José']);
});

test.each(['%', '_'])('"%s" is an ordinary character', async text => {
  await addPatients({ firstName: 'Ann', diagnosis: '20% burn, leg_r' }, {});

  expect(await searchFirstNames(text)).toEqual(['Ann']);
});

test('a name that starts with the text precedes other matches', async () => {
  await addPatients(
    { firstName: 'Ann', lastName: 'Abbott', city: 'Millbrook' },
    { firstName: 'Zoe', lastName: 'Miller' },
  );

  expect(await searchFirstNames('mill')).toEqual(['Zoe', 'Ann']);
});

test('the list is ordered by last name, ignoring accents and case', async () => {
  await addPatients(
    { firstName: 'Third', lastName: 'Zhang' },
    { firstName: 'Second', lastName: 'de la Cruz' },
    { firstName: 'First', lastName: 'Álvarez' },
  );

  expect(await searchFirstNames('')).toEqual(['First', 'Second', 'Third']);
});

test('the address is searched until the city has been derived', async () => {
  await addPatients({ city: '', address: '9 Oak Rd, Dundalk' });

  expect(await searchFirstNames('dundalk')).toEqual(['Walter']);
});

test('a deleted patient is not found', async () => {
  await addPatients({ deletedAt: '2026-01-01T00:00:00.000Z' });

  expect(await searchFirstNames('walter')).toEqual([]);
});

test('a full page comes with the count of all matches', async () => {
  await addPatients({}, {}, {});

  const page = await searchPatients(database, { terms: ['okafor'] }, 2);

  expect([page.patients.length, page.totalCount]).toEqual([2, 3]);
});

test('the schedule filter leaves out cancelled visits', async () => {
  const { user } = device;
  const [scheduled, cancelled] = await addPatients({}, {}, {});
  const start = new Date().toISOString();
  await saveRecords(device, [
    ['appointment', buildAppointment(user, scheduled, { start })],
    [
      'appointment',
      buildAppointment(user, cancelled, { start, status: 'cancelled' }),
    ],
  ]);
  const range = getDayRange(toLocalDate(start));

  const { patients } = await searchPatients(
    database,
    { scheduledIn: { clinicianId: user.id, range } },
    40,
  );

  expect(patients.map(patient => patient.id)).toEqual([scheduled.id]);
});

test.each([
  ['the same MRN', { lastName: 'Ray', dob: '1960-01-01', mrn: '0204-817' }, 1],
  ['a misspelled name', { lastName: 'Okafer' }, 1],
  ['a nickname', { firstName: 'Walt' }, 1],
  ['swapped names', { firstName: 'Okafor', lastName: 'Walter' }, 1],
  ['only the name', { dob: '1960-01-01' }, 0],
  ['only the date of birth', { firstName: 'Ann', lastName: 'Lee' }, 0],
])('duplicates with %s', async (_name, changes, expectedCount) => {
  await addPatients({});
  const candidate = buildPatient(device.user, { mrn: null, ...changes });

  expect(await findLikelyDuplicates(database, candidate)).toHaveLength(
    expectedCount,
  );
});
