import { pushRecords } from '../../dev/stack/accounts';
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
  buildCaseload,
  buildLocatedPatient,
  expectVisitOrder,
  findVisitCards,
  openInMorning,
  PATIENTS,
  scheduleVisit,
  seedDay,
  showMap,
} from './support/schedule';

const { walter, rosa, henrik } = PATIENTS;
const UNLOCATED = { lat: null, lng: null, pinPrecision: null };

function findPin(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function addPatient(page) {
  await tapButton(page, 'Add patient');
  await fillField(page, 'First name', 'Walter');
  await fillField(page, 'Last name', 'Okafor');
  await fillField(page, 'Date of birth', '03/04/1952');
  await fillField(
    page,
    'Address',
    '724 s ann st apt 3b baltimore maryland 21231',
  );
  await tapButton(page, 'Save patient');
}

async function pullPatient({ api }) {
  const { changes } = await api.get('/sync/pull');
  return changes.find(change => change.entity === 'patient').payload;
}

test('acceptance check 1: a new user adds a patient, who appears in the list and as a pin', async ({
  openPhone,
  account,
}) => {
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await expect(findText(page, 'Add your first patient.')).toBeVisible();

  await addPatient(page);

  await expect(
    page.getByRole('button', { name: /Walter Okafor/ }),
  ).toBeVisible();
  await openTab(page, 'Today');
  await showMap(page);
  await expect(findPin(page, 'Walter Okafor')).toBeInViewport();
});

test('acceptance check 2: two appointments are listed in time order, with both pins highlighted', async ({
  openPhone,
  account,
}) => {
  await pushRecords(
    account,
    [walter, rosa, henrik].map(details => [
      'patient',
      buildLocatedPatient(account.user, details, UNLOCATED),
    ]),
  );
  const page = await openInMorning(openPhone, account);

  await scheduleVisit(page, 'Walter Okafor', '2:00 PM');
  await scheduleVisit(page, 'Rosa Delgado', '9:30 AM');

  await expectVisitOrder(page, ['9:30 AM, Rosa', '2:00 PM, Walter']);
  await showMap(page);
  // All three share one ZIP centroid, and each must still take a tap.
  for (const name of [
    'Stop 1, Rosa Delgado',
    'Stop 2, Walter Okafor',
    'Henrik Lindqvist',
  ]) {
    await findPin(page, name).click({ trial: true });
  }
});

test('an address saved offline gets its pin when it syncs', async ({
  openPhone,
  account,
}) => {
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await setAirplaneMode(page, true);
  await addPatient(page);
  await openTab(page, 'Today');
  await showMap(page);
  await expect(findText(page, 'No patients on the map yet')).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(findPin(page, 'Walter Okafor')).toBeInViewport();
});

test('a pin opens the chart, from where it is moved', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, [[walter, '09:00', {}, UNLOCATED]]);
  const centroid = await pullPatient(account);
  const page = await openInMorning(openPhone, account);
  await showMap(page);
  await tapButton(page, 'Stop 1, Walter Okafor');
  await tapButton(page, 'Move pin');
  await expect(findPin(page, 'Save pin')).toBeDisabled();

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 4 });
  await page.mouse.up();
  await tapButton(page, 'Save pin');

  await expect
    .poll(() => pullPatient(account))
    .toMatchObject({ pinPrecision: 'manual' });
  expect((await pullPatient(account)).lat).toBeGreaterThan(centroid.lat);
});

test('on arrival, the GPS position replaces an approximate pin', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, [[walter, '09:00', {}, UNLOCATED]]);
  const page = await openInMorning(openPhone, account);
  await findVisitCards(page).click();
  await tapButton(page, 'I’m already here');

  await tapButton(page, 'Use my location');

  await expect
    .poll(() => pullPatient(account))
    .toMatchObject({ lat: 39.2895, lng: -76.5785, pinPrecision: 'manual' });
});

test('an approximate position is not saved as a pin', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, [[walter, '09:00', {}, UNLOCATED]]);
  const page = await openInMorning(openPhone, account);
  await page.evaluate(() => window.fakes.location.access.set('approximate'));
  await findVisitCards(page).click();
  await tapButton(page, 'I’m already here');

  await tapButton(page, 'Use my location');

  await expect(findText(page, 'Couldn’t get an exact location')).toBeVisible();
});

test('a large caseload is clustered, and a tap on a cluster zooms in', async ({
  openPhone,
  account,
}) => {
  await pushRecords(account, buildCaseload(account.user, 300));
  const page = await openPhone(account);
  await showMap(page);
  const largeClusters = page.getByRole('button', { name: /^\d\d patients$/ });

  await largeClusters.first().click();

  await expect(largeClusters).toHaveCount(0);
});

test('without a maps key, the map view is a list with directions', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, [[walter, '09:00']]);
  const page = await openInMorning(openPhone, account);
  await page.evaluate(() => (window.fakes.config.isMapAvailable = false));

  await showMap(page);

  await expect(findText(page, 'The map isn’t available')).toBeVisible();
  await expect(findPin(page, 'Directions')).toBeVisible();
});
