import { openSettingsRow, tapRow } from './support/account';
import { fillNewPatient, openChart } from './support/caseload';
import {
  expect,
  fillField,
  findText,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';
import { pullPayloads } from './support/records';
import {
  corruptPushedAddress,
  editPatient,
  loseConflict,
  seedPatient,
} from './support/sync';

async function openRefusedChange(account, openPhone) {
  await seedPatient(account);
  const page = await openPhone(account);
  await corruptPushedAddress(page, '9 Elm St');
  await editPatient(page, 'Walter Okafor', 'Address', '9 Elm St');
  await tapButton(page, '1 change couldn’t sync');
  await expect(findText(page, 'is too long')).toBeVisible();
  return page;
}

test('an offline change waits, and syncs on reconnect', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone(account);
  await setAirplaneMode(page, true);
  await fillNewPatient(page);
  await tapButton(page, 'Save patient');
  await expect(
    findText(page, '1 change will sync later').first(),
  ).toBeVisible();
  await openSettingsRow(page, 'Sync');
  await expect(findText(page, 'Queued')).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(findText(page, 'Nothing waiting to sync')).toBeVisible();
});

test('a refused change syncs once it is corrected', async ({
  account,
  openPhone,
}) => {
  const page = await openRefusedChange(account, openPhone);

  await tapButton(page, 'Edit patient');
  await fillField(page, 'Address', '12 Oak St');
  await tapButton(page, 'Save patient');

  await expect(findText(page, 'Nothing waiting to sync')).toBeVisible();
});

test('discarding a refused change brings back the server’s copy', async ({
  account,
  openPhone,
}) => {
  const page = await openRefusedChange(account, openPhone);

  await tapButton(page, 'Discard');
  await tapButton(page, 'Discard change');
  await tapButton(page, 'Back');
  await openChart(page, 'Walter Okafor');

  await expect(findText(page, '724 S Ann St').last()).toBeVisible();
});

test('restoring one field of a chart keeps the other edit, and hides the payer', async ({
  account,
  openPhone,
}) => {
  const patient = await seedPatient(account);
  const page = await openPhone(account);
  const otherEdit = { mrn: '5551', payer: 'Aetna' };
  await loseConflict(page, account, patient, otherEdit);
  await tapButton(page, '1 of your edits was replaced');
  await tapRow(page, 'Walter Okafor');

  await page.getByRole('checkbox', { name: 'Diagnosis' }).click();
  await expect(findText(page, 'Aetna')).toBeHidden();
  await tapButton(page, 'Restore my edit');

  await expect
    .poll(() => pullPayloads(account, 'patient'))
    .toMatchObject([
      { ...otherEdit, diagnosis: 'Left hip fracture, after ORIF' },
    ]);
});

test('a replaced edit can be restored', async ({ account, openPhone }) => {
  const patient = await seedPatient(account);
  const page = await openPhone(account);
  await loseConflict(page, account, patient);

  await tapButton(page, '1 of your edits was replaced');
  await tapRow(page, 'Walter Okafor');
  await tapButton(page, 'Restore my edit');

  await expect(findText(page, 'Nothing waiting to sync')).toBeVisible();
  const { changes } = await account.api.get('/sync/pull');
  expect(
    changes.find(each => each.recordId === patient.id).payload,
  ).toMatchObject({
    diagnosis: 'Left hip fracture, after ORIF',
  });
});
