import { pushRecords } from '../../dev/stack/accounts';
import { buildPastVisit } from '../support/caseload';
import { buildPatient } from '../support/factories';
import {
  createColleague,
  fillNewPatient,
  findPatientRow,
  openChart,
} from './support/caseload';
import {
  expect,
  fillField,
  findText,
  openTab,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';
import { findVisitCards, PATIENTS, seedDay } from './support/schedule';

function addPatients(account, ...overrides) {
  return pushRecords(
    account,
    overrides.map(each => ['patient', buildPatient(account.user, each)]),
  );
}

test('a patient added offline is listed, also after a kill', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await expect(findText(page, 'Add your first patient.')).toBeVisible();
  await setAirplaneMode(page, true);

  await fillNewPatient(page, { Phone: '4105550142' });
  await tapButton(page, 'Save patient');
  await expect(findPatientRow(page, 'Irene Novak')).toBeVisible();
  await page.reload();
  await openChart(page, 'Irene Novak');

  await expect(findText(page, 'Jun 14, 1941')).toBeVisible();
  await expect(findText(page, '(410) 555-0142')).toBeVisible();
});

test('a future date of birth is refused, and the typing is kept', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone(account);

  await fillNewPatient(page, { 'Date of birth': '06/14/2141' });
  await tapButton(page, 'Save patient');

  await expect(findText(page, 'can’t be in the future')).toBeVisible();
  await expect(page.getByLabel('Last name')).toHaveValue('Novak');
});

test('a likely duplicate is saved only after a warning', async ({
  account,
  openPhone,
}) => {
  await addPatients(account, { lastName: 'Novak', dob: '1941-06-14' });
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await expect(findPatientRow(page, 'Walter Novak')).toBeVisible();

  await fillNewPatient(page);
  await tapButton(page, 'Save patient');
  await expect(page.getByRole('dialog')).toContainText('Walter Novak');
  await tapButton(page, 'Save anyway');

  await expect(findPatientRow(page, 'Irene Novak')).toBeVisible();
});

test('an edit shows on the chart', async ({ account, openPhone }) => {
  await addPatients(account, {});
  const page = await openPhone(account);
  await openChart(page, 'Walter Okafor');

  await tapButton(page, 'Edit patient');
  await fillField(page, 'Precautions', 'Fall risk');
  await tapButton(page, 'Save patient');

  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
  await expect(findText(page, 'Fall risk')).toBeVisible();
});

test('search highlights its match', async ({ account, openPhone }) => {
  await addPatients(account, {}, { firstName: 'José', lastName: "O'Neil" });
  const page = await openPhone(account);
  await openTab(page, 'Patients');

  await page.getByRole('searchbox').fill('oneil jose');

  await expect(findText(page, '1 match')).toBeVisible();
  await expect(page.getByTestId('search-match')).toHaveText(['José', "O'Neil"]);
});

test('the search field keeps its focus when the results return to the top', async ({
  account,
  openPhone,
}) => {
  const names = Array.from({ length: 30 }, (_, index) => `N${100 + index}`);
  await addPatients(account, ...names.map(lastName => ({ lastName })));
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await findPatientRow(page, 'Walter N102').hover();
  await page.mouse.wheel(0, 5000);
  await expect(findPatientRow(page, 'Walter N129')).toBeInViewport();

  await page.getByRole('searchbox').fill('walter');
  await expect(findPatientRow(page, 'Walter N100')).toBeInViewport();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('scrolling reaches the end of a long caseload', async ({
  account,
  openPhone,
}) => {
  const names = Array.from({ length: 200 }, (_, index) => `N${100 + index}`);
  await addPatients(account, ...names.map(lastName => ({ lastName })));
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await findPatientRow(page, 'Walter N102').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(findPatientRow(page, 'Walter N299')).toBeVisible({
      timeout: 300,
    });
  }).toPass();

  expect(await findPatientRow(page, 'Walter').count()).toBeLessThan(60);
});

test('a patient added from the picker becomes its value', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone(account);
  await page.getByRole('button', { name: 'New visit' }).first().click();
  await tapButton(page, 'Patient, Choose a patient');

  await tapButton(page, 'Add patient');
  await fillField(page, 'First name', 'Irene');
  await fillField(page, 'Last name', 'Novak');
  await fillField(page, 'Date of birth', '06141941');
  await tapButton(page, 'Save patient');

  await expect(
    page.getByRole('button', { name: 'Patient, Irene Novak' }),
  ).toBeVisible();
});

test('Call opens the dialer', async ({ account, openPhone }) => {
  await addPatients(account, { phone: '410.555.0142' });
  const page = await openPhone(account);
  await openChart(page, 'Walter Okafor');

  await tapButton(page, 'Call');

  expect(await page.evaluate(() => window.fakes.links.openedUrls)).toEqual([
    'tel:+14105550142',
  ]);
});

test('a visit in the history opens its note', async ({
  account,
  openPhone,
}) => {
  const patient = buildPatient(account.user);
  await pushRecords(account, [
    ['patient', patient],
    ...buildPastVisit(account.user, patient, 3),
  ]);
  const page = await openPhone(account);
  await openChart(page, 'Walter Okafor');

  await findText(page, 'Less swelling').click();

  await expect(findText(page, 'Knee is stiff in the morning.')).toBeVisible();
});

test.describe('deleting a patient', () => {
  let page;

  test.beforeEach(async ({ account, openPhone }) => {
    await seedDay(account, [[PATIENTS.walter, '10:00']]);
    page = await openPhone(account);
    await expect(findVisitCards(page)).toHaveCount(1);
    await openChart(page, 'Walter Okafor');
    await tapButton(page, 'Delete patient');
    await page.getByRole('dialog').getByText('Delete patient').click();
  });

  test('hides their visits', async () => {
    await openTab(page, 'Today');

    await expect(findVisitCards(page)).toHaveCount(0);
  });

  test('can be undone', async () => {
    await tapButton(page, 'Undo');

    await expect(findPatientRow(page, 'Walter Okafor')).toBeVisible();
  });

  test('can be reversed later from the Deleted filter', async () => {
    await page.getByRole('radio', { name: /^Deleted/ }).click();
    await findPatientRow(page, 'Walter Okafor').click();
    await tapButton(page, 'Restore patient');

    await expect(findText(page, 'Visit history')).toBeVisible();
  });
});

test('a member’s patient is shared by default, and a private one only on request', async ({
  server,
  account,
  openPhone,
}) => {
  const page = await openPhone(await createColleague(server, account));
  await fillNewPatient(page);
  await page.getByRole('switch').click();
  await tapButton(page, 'Save patient');
  await fillNewPatient(page, { 'First name': 'Bo', 'Last name': 'Ray' });
  await tapButton(page, 'Save patient');

  const adminPage = await openPhone(account);
  await openTab(adminPage, 'Patients');
  await expect(findPatientRow(adminPage, 'Bo Ray')).toBeVisible();
  await expect(findPatientRow(adminPage, 'Irene Novak')).toBeHidden();

  await openChart(page, 'Irene Novak');
  await findText(page, 'Share with my organization').click();
  await tapButton(page, 'Share patient');

  await expect(findPatientRow(adminPage, 'Irene Novak')).toBeVisible();
});
