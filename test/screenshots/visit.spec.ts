import {
  advanceClock,
  expect,
  fillField,
  findText,
  openTab,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import {
  chooseOption,
  finishVisit,
  openTwoVisitDay,
  setLocationValue,
  simulateDrive,
} from '../e2e/support/travel';
import { captureScreen } from './capture';

const MINUTE_MS = 60_000;

test('visit phases', async ({ openPhone, account }) => {
  const page = await openTwoVisitDay(openPhone, account);
  await tapButton(page, 'Start route');
  await expect(findText(page, 'Live distance')).toBeVisible();
  await simulateDrive(page, 9300);
  await captureScreen(page, 'visit-1-traveling');
  await tapButton(page, 'Close');
  await captureScreen(page, 'visit-2-bar');
  await tapButton(page, 'Open the visit with Walter Okafor');
  await tapButton(page, 'I’m on site');
  await expect(findText(page, 'GPS-verified')).toBeVisible();
  await advanceClock(page, 52 * MINUTE_MS);
  await captureScreen(page, 'visit-3-on-site');
  await tapButton(page, 'Start documenting');
  await expect(findText(page, 'Finish visit')).toBeVisible();
  await advanceClock(page, 6 * MINUTE_MS);
  await captureScreen(page, 'visit-3-documenting');
  await tapButton(page, 'Finish visit');
  await tapButton(page, 'Correct times');
  await captureScreen(page, 'visit-5-correct-times');
  await fillField(page, 'On site', '45');
  await chooseOption(page, 'Forgot to tap');
  await tapButton(page, 'Save times');
  await captureScreen(page, 'visit-4-done');
});

test('visit problems', async ({ openPhone, account }) => {
  const page = await openTwoVisitDay(openPhone, account, {
    firstName: 'Maximiliana-Guadalupe',
    lastName: 'Wolfeschlegelsteinhausen',
    precautions: 'Fall risk. Large dog in the yard.',
  });
  await setLocationValue(page, 'access', 'denied');
  await tapButton(page, 'Start route');
  await expect(findText(page, 'The timer is still running.')).toBeVisible();
  await captureScreen(page, 'visit-6-denied');
  await tapButton(page, 'Enter miles');
  await fillField(page, 'Distance', '5,8');
  await tapButton(page, 'Save trip');
  await captureScreen(page, 'visit-7-manual-miles');
  await chooseOption(page, 'Location was off');
  await tapButton(page, 'Save trip');
  await advanceClock(page, 200 * MINUTE_MS);
  await expect(findText(page, 'Was the timer left running?')).toBeVisible({
    timeout: 10_000,
  });
  await captureScreen(page, 'visit-8-long-phase');
  await tapButton(page, 'Patient not seen');
  await chooseOption(page, 'Not home');
  await captureScreen(page, 'visit-9-not-seen-reason');
  await tapButton(page, 'Mark as not seen');
  await captureScreen(page, 'visit-9-not-seen');
  await tapButton(page, 'Start this visit again');
  await finishVisit(page);
  await findText(page, 'Earlier attempt: Not home').scrollIntoViewIfNeeded();
  await captureScreen(page, 'visit-9-second-attempt');
  await tapButton(page, 'Back to Today');
  await tapButton(page, '1 note to sign');
  await tapButton(page, 'Review oldest note');
  await captureScreen(page, 'notes-missing');
  await tapButton(page, 'Back');
  await openTab(page, 'Mileage');
  await captureScreen(page, 'mileage-two-trips');
  await findText(page, 'Location was off').click();
  await captureScreen(page, 'mileage-edit-visit-trip');
});
