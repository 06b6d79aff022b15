import moment from 'moment';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { pushRecords } from '../../dev/stack/accounts';
import { buildRate, buildTrip } from '../support/travel';
import {
  expect,
  fillField,
  findText,
  openTab,
  setPhoneSize,
  tapButton,
  test,
} from './support/fixtures';
import { openInMorning } from './support/schedule';
import { chooseOption, readSharedItem, simulateDrive } from './support/travel';

async function openMileage(
  openPhone,
  account,
  trips = [],
  centsPerMile = null,
) {
  const { user } = account;
  const date = moment().format('YYYY-MM-DD');
  await pushRecords(account, [
    ...trips.map(trip => ['trip', buildTrip(user, { date, ...trip })]),
    ...(centsPerMile
      ? [['mileageRate', buildRate(user, moment().year(), centsPerMile)]]
      : []),
  ]);
  const page = await openInMorning(openPhone, account);
  await openTab(page, 'Mileage');
  return page;
}

function findTrip(page, pattern) {
  return page.getByRole('button', { name: pattern });
}

test('acceptance check 8: 100 mi at 70¢ is $70.00, and the CSV has a header and a row per trip', async ({
  openPhone,
  account,
}) => {
  const page = await openMileage(openPhone, account, [{ miles: 60 }]);
  await tapButton(page, 'Add trip');
  await chooseOption(page, 'Pharmacy');
  await fillField(page, 'Distance', '40');
  await chooseOption(page, 'Odometer');
  await tapButton(page, 'Save trip');

  await tapButton(page, 'Set rate');
  await fillField(page, /^Rate for/, '70');
  await tapButton(page, 'Save rate');

  await expect(findText(page, '$70.00')).toHaveCount(2);
  await tapButton(page, 'Export');
  await chooseOption(page, /^CSV/);
  await tapButton(page, 'Export CSV');
  const { mime, content } = await readSharedItem(page);
  expect(mime).toBe('text/csv');
  const { data } = Papa.parse(content, { header: true });
  expect(data.map(row => [row.Miles, row['Amount (USD)']]).sort()).toEqual([
    ['40.00', '28.00'],
    ['60.00', '42.00'],
  ]);
});

test('editing a distance needs a reason and keeps the measured value', async ({
  openPhone,
  account,
}) => {
  const page = await openMileage(openPhone, account, [{ miles: 5.8 }]);
  await findTrip(page, /^Patient visit/).click();
  await fillField(page, 'Distance', '7.2');
  await tapButton(page, 'Save trip');
  await expect(findText(page, 'Add a reason for manual miles.')).toBeVisible();

  await chooseOption(page, 'Detour');
  await tapButton(page, 'Save trip');

  await findTrip(page, /Manual Detour 7\.2 mi/).click();
  await expect(findText(page, /GPS measured 5\.8 mi/)).toBeVisible();
});

const TALL_PHONE = { width: 390, height: 844 };
const SHORT_PHONE = { width: 320, height: 568 };
const VISIT_TRIP = { visitId: randomUUID(), miles: 5.8 };

for (const size of [TALL_PHONE, SHORT_PHONE]) {
  for (const [sheetName, openerName, actionName] of [
    ['Edit trip of a visit', /^Patient visit/, 'Save trip'],
    ['Edit trip of an errand', /^Supplies/, 'Save trip'],
    ['Add trip', /^Add trip$/, 'Save trip'],
    ['Export', /^Export$/, 'Export PDF'],
  ]) {
    test(`${sheetName} shows "${actionName}" without scrolling at width ${size.width}`, async ({
      openPhone,
      account,
    }) => {
      const page = await openMileage(openPhone, account, [
        VISIT_TRIP,
        { purpose: 'Supplies' },
      ]);
      await setPhoneSize(page, size);

      await page.getByRole('button', { name: openerName }).click();

      await expect(
        page.getByRole('button', { name: actionName }),
      ).toBeInViewport({ ratio: 1 });
    });
  }
}

test('Edit trip keeps its input when the window shrinks', async ({
  openPhone,
  account,
}) => {
  const page = await openMileage(openPhone, account, [VISIT_TRIP]);
  await findTrip(page, /^Patient visit/).click();
  await fillField(page, 'Distance', '7.2');

  await setPhoneSize(page, SHORT_PHONE);

  await chooseOption(page, 'Detour');
  await expect(page.getByRole('textbox', { name: 'Distance' })).toHaveValue(
    '7.2',
  );
});

test('marking a trip personal takes it out of the deduction', async ({
  openPhone,
  account,
}) => {
  const page = await openMileage(openPhone, account, [{ miles: 10 }], 70);
  await findTrip(page, /^Patient visit.*\$7\.00/).click();

  await chooseOption(page, 'Personal');
  await tapButton(page, 'Save trip');

  await expect(findText(page, '$0.00')).toHaveCount(2);
});

test('a deleted trip can be restored', async ({ openPhone, account }) => {
  const page = await openMileage(openPhone, account, [{ purpose: 'Supplies' }]);
  await findTrip(page, /^Supplies/).click();
  await tapButton(page, 'Delete trip');
  await expect(findText(page, /^No trips in/)).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(findTrip(page, /^Supplies/)).toBeVisible();
});

test('a drive without a visit is tracked', async ({ openPhone, account }) => {
  const page = await openMileage(openPhone, account);
  await tapButton(page, 'Add trip');
  await chooseOption(page, 'Track it now');
  await chooseOption(page, 'Office');
  await tapButton(page, 'Start tracking');
  await expect(findText(page, 'Live distance')).toBeVisible();

  await simulateDrive(page, 5000);
  await tapButton(page, 'End drive');

  await expect(findTrip(page, /^Office GPS-verified.*3\.1 mi/)).toBeVisible();
});

test('distances follow the kilometer setting', async ({
  openPhone,
  account,
}) => {
  await account.api.patch('/me', { body: { units: 'km' } });

  const page = await openMileage(openPhone, account, [{ miles: 100 }], 70);

  await expect(findTrip(page, /160\.9 km \$70\.00/)).toBeVisible();
});

test('closing a form with typing asks first', async ({
  openPhone,
  account,
}) => {
  const page = await openMileage(openPhone, account);
  await tapButton(page, 'Add trip');
  await fillField(page, 'Distance', '12');

  await tapButton(page, 'Close');

  await expect(findText(page, 'Discard your changes?')).toBeVisible();
});
