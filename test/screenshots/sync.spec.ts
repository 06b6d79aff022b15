import { pushRecords } from '../../dev/stack/accounts';
import { openSettingsRow, tapRow } from '../e2e/support/account';
import {
  expect,
  findText,
  setAirplaneMode,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import {
  corruptPushedAddress,
  editPatient,
  loseConflict,
  seedPatient,
} from '../e2e/support/sync';
import { buildTrip } from '../support/travel';
import { captureScreen } from './capture';

test('sync problems', async ({ account, openPhone }) => {
  const patient = await seedPatient(account);
  await seedPatient(account, { firstName: 'June', lastName: 'Castellano' });
  await seedPatient(account, {
    firstName: 'Maria Guadalupe',
    lastName: 'Fernández-Wojciechowski',
  });
  const page = await openPhone(account);
  await loseConflict(page, account, patient);
  await expect(findText(page, 'was replaced').first()).toBeVisible();
  await captureScreen(page, 'sync-banner-replaced');

  await corruptPushedAddress(page, '9 Elm St');
  await editPatient(page, 'June Castellano', 'Address', '9 Elm St');
  await expect(findText(page, 'couldn’t sync').first()).toBeVisible();
  await captureScreen(page, 'sync-banner-failed');

  await page.route('**/sync/push', route => route.abort());
  await editPatient(page, 'Maria Guadalupe', 'Diagnosis', 'Stroke');
  await tapButton(page, '1 change couldn’t sync');
  await expect(findText(page, 'Can’t reach Curbnote')).toBeVisible();
  await captureScreen(page, 'sync-problems');

  await tapButton(page, 'Discard');
  await captureScreen(page, 'sync-discard');
  await tapButton(page, 'Discard change');
  await tapRow(page, 'Walter Okafor');
  await captureScreen(page, 'sync-replaced-edit');
});

test('first sync', async ({ account, openPhone }) => {
  const page = await openPhone(account);
  await openSettingsRow(page, 'Sync');
  await expect(findText(page, 'Last synced')).toBeVisible();
  await captureScreen(page, 'sync-empty');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'sync-offline');

  const trips = Array.from({ length: 2400 }, () => buildTrip(account.user));
  await pushRecords(
    account,
    trips.map(trip => ['trip', trip]),
  );
  let pullCount = 0;
  await page.route(
    '**/sync/pull*',
    route => pullCount++ === 0 && route.continue(),
  );
  await setAirplaneMode(page, false);
  await expect(page.getByRole('progressbar', { name: 'Sync' })).toBeVisible();
  await captureScreen(page, 'sync-downloading');
  await tapButton(page, 'Back');
  await captureScreen(page, 'sync-banner-downloading');
});
