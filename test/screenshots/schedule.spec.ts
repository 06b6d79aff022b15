import { pushRecords } from '../../dev/stack/accounts';
import {
  expect,
  findText,
  setAirplaneMode,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import {
  buildCaseload,
  choosePatient,
  findVisitCards,
  openInMorning,
  PATIENTS,
  seedDay,
  showMap,
} from '../e2e/support/schedule';
import { captureScreen } from './capture';

const { margaret, walter, rosa, henrik, anita } = PATIENTS;
const NOT_FOUND = { address: 'Rural Route 4', lat: null, lng: null };
const DAY = [
  [margaret, '08:30'],
  [walter, '10:00', { fixedTime: true, durationMin: 60 }],
  [henrik, '11:30', { type: 'eval', notes: 'Gate code 4417. Dog in yard.' }],
  [rosa, '13:00'],
  [anita, '14:30'],
];

test('today', async ({ openPhone, account }) => {
  await seedDay(account, DAY);
  const page = await openInMorning(openPhone, account);
  await expect(findText(page, /min · .* mi/)).toHaveCount(4);
  await captureScreen(page, 'schedule-today');
  await findVisitCards(page, 'Henrik').click();
  await captureScreen(page, 'schedule-visit-sheet');
  await tapButton(page, 'Close');
  await page.getByRole('button', { name: /choose a date/ }).click();
  await captureScreen(page, 'schedule-calendar');
  await tapButton(page, 'Close');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'schedule-offline');
  await setAirplaneMode(page, false);
  await tapButton(page, 'Start route');
  await tapButton(page, 'Close');
  await captureScreen(page, 'schedule-active');
});

test('warnings and long names', async ({ openPhone, account }) => {
  await seedDay(account, [
    [margaret, '08:30', {}, { lastName: 'Featherstonehaugh-Cholmondeley' }],
    [henrik, '09:15'],
    [walter, '09:45', { fixedTime: true }],
    [rosa, '12:00', { status: 'cancelled' }],
    [anita, '13:00', {}, NOT_FOUND],
  ]);
  const page = await openInMorning(openPhone, account);
  await expect(findText(page, /late$/)).toBeVisible();
  await captureScreen(page, 'schedule-warnings');
});

test('empty day and form', async ({ openPhone, account }) => {
  const page = await openInMorning(openPhone, account);
  await expect(findText(page, 'No visits today')).toBeVisible();
  await captureScreen(page, 'schedule-empty');
  await seedDay(account, DAY);
  await page.reload();
  await expect(findVisitCards(page)).toHaveCount(5);
  await tapButton(page, 'New visit');
  await tapButton(page, 'Save visit');
  await captureScreen(page, 'schedule-form-error');
  await choosePatient(page, 'Rosa Delgado');
  await captureScreen(page, 'schedule-form');
  await page.getByRole('button', { name: /^Start time/ }).click();
  await captureScreen(page, 'schedule-time');
  await tapButton(page, 'Done');
  await page.getByRole('switch', { name: /Repeat weekly/ }).click();
  await captureScreen(page, 'schedule-form-series');
  await tapButton(page, 'Save 4 visits');
  await findVisitCards(page, 'Rosa').last().click();
  await tapButton(page, 'Cancel visit');
  await captureScreen(page, 'schedule-series-scope');
});

test('map', async ({ openPhone, account }) => {
  const page = await openInMorning(openPhone, account);
  await showMap(page);
  await captureScreen(page, 'map-empty');
  await seedDay(account, DAY);
  await pushRecords(account, buildCaseload(account.user, 14));
  await page.reload();
  await expect(findText(page, /min · .* mi/)).toHaveCount(4);
  await showMap(page);
  await captureScreen(page, 'map-day');
  await page.getByRole('button', { name: /^Stop 2/ }).click();
  await tapButton(page, 'Move pin');
  await captureScreen(page, 'map-move-pin');
  await page.reload();
  await expect(findVisitCards(page)).toHaveCount(5);
  await page.evaluate(() => (window.fakes.config.isMapAvailable = false));
  await showMap(page);
  await captureScreen(page, 'map-unavailable');
});

test('map of 2,000 patients', async ({ openPhone, account }) => {
  await pushRecords(account, buildCaseload(account.user, 2000));
  await seedDay(account, DAY);
  const page = await openInMorning(openPhone, account);
  await expect(findText(page, /min · .* mi/)).toHaveCount(4);
  await showMap(page);
  await captureScreen(page, 'map-large');
});

test('optimize', async ({ openPhone, account }) => {
  await seedDay(account, [
    ...DAY,
    [['Samuel Pruitt', ''], '12:15', { durationMin: 30 }, NOT_FOUND],
  ]);
  const page = await openInMorning(openPhone, account);
  await tapButton(page, 'Optimize my day');
  await expect(findText(page, 'Proposed')).toBeVisible();
  await captureScreen(page, 'optimize-preview');
  await tapButton(page, 'Accept');
  await captureScreen(page, 'optimize-accepted');
  await tapButton(page, 'Optimize my day');
  await expect(findText(page, 'already the best')).toBeVisible();
  await captureScreen(page, 'optimize-best');
  await tapButton(page, 'Done');
  let pendingRoute;
  await page.route('**/routes/optimize', route => (pendingRoute = route));
  await tapButton(page, 'Optimize my day');
  await captureScreen(page, 'optimize-loading');
  await pendingRoute.abort();
  await captureScreen(page, 'optimize-error');
});
