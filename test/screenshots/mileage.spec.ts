import moment from 'moment';
import { pushRecords } from '../../dev/stack/accounts';
import {
  expect,
  fillField,
  findText,
  openTab,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import { chooseOption, simulateDrive } from '../e2e/support/travel';
import { buildTrip } from '../support/travel';
import { captureScreen } from './capture';

const TRIP_VARIANTS = [
  { miles: 5.8 },
  { miles: 8.1, measuredMiles: null, manual: true, reason: 'Location was off' },
  { miles: 4.62, reviewReasons: ['gap'], purpose: 'Pharmacy' },
  { miles: 12.4, category: 'commute', purpose: 'Office' },
  {
    miles: 7.3,
    purpose: 'Wheelchair pickup at the regional equipment loan closet',
  },
];

function buildYearOfTrips(user) {
  return Array.from({ length: 1000 }, (_, index) => {
    const start = moment().subtract(
      Math.floor(index / 3 + (index / 60) ** 1.5),
      'days',
    );
    return [
      'trip',
      buildTrip(user, {
        date: start.format('YYYY-MM-DD'),
        startedAt: start.hour(16 - (index % 8)).toISOString(),
        ...TRIP_VARIANTS[index % TRIP_VARIANTS.length],
      }),
    ];
  });
}

test('mileage with trips', async ({ openPhone, account }) => {
  await pushRecords(account, buildYearOfTrips(account.user));
  const page = await openPhone(account);
  await openTab(page, 'Mileage');
  await expect(findText(page, 'Pharmacy').first()).toBeVisible();
  await captureScreen(page, 'mileage-1-no-rate');
  await tapButton(page, 'Previous month');
  await tapButton(page, 'Set rate');
  await fillField(page, /^Rate for/, '72.5');
  await page.getByRole('switch').click();
  await fillField(page, 'New rate', '0.76');
  await tapButton(page, 'Save rate');
  await captureScreen(page, 'mileage-2-rate');
  await fillField(page, 'New rate', '76');
  await tapButton(page, 'Save rate');
  await captureScreen(page, 'mileage-3-month');
  await findText(page, 'Pharmacy').first().click();
  await captureScreen(page, 'mileage-4-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Export');
  await chooseOption(page, 'Dates');
  await captureScreen(page, 'mileage-5-export');
  await tapButton(page, 'Close');
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Mileage rate/ }).click();
  await captureScreen(page, 'mileage-6-rates');
});

test('the export’s dates stack at 200% text', async ({
  openPhone,
  account,
}) => {
  const page = await openPhone(account);
  await openTab(page, 'Mileage');
  await tapButton(page, 'Export');
  await chooseOption(page, 'Dates');
  const getLeftEdge = async label =>
    (await findText(page, label, { exact: true }).boundingBox()).x;

  await page.evaluate(() => window.setFontScale(2));

  await expect.poll(() => getLeftEdge('To')).toBe(await getLeftEdge('From'));
});

test('mileage without trips', async ({ openPhone, account }) => {
  const page = await openPhone(account);
  await openTab(page, 'Mileage');
  await captureScreen(page, 'mileage-7-empty');
  await tapButton(page, 'Add trip');
  await captureScreen(page, 'mileage-8-add');
  await chooseOption(page, 'Track it now');
  await chooseOption(page, 'Pharmacy');
  await tapButton(page, 'Start tracking');
  await expect(findText(page, 'Live distance')).toBeVisible();
  await simulateDrive(page, 3000);
  await captureScreen(page, 'mileage-9-drive');
});
