import { pushRecords } from '../../dev/stack/accounts';
import { buildPastVisit } from '../support/caseload';
import { buildPatient } from '../support/factories';
import { loadIcdCodes, openChart } from './support/caseload';
import {
  expect,
  fillField,
  findText,
  openTab,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';

function addVisit(account, noteOverrides) {
  const patient = buildPatient(account.user, { payer: 'Medicare Part A' });
  return pushRecords(account, [
    ['patient', patient],
    ...buildPastVisit(account.user, patient, 1, noteOverrides),
  ]);
}

test('acceptance check 11: the chart has code fields only with billing on', async ({
  account,
  openPhone,
}) => {
  await addVisit(account, { icdCodes: ['Z47.1'], cptCodes: ['97110'] });
  const page = await openPhone(account);
  const billingText = /^(Payer|Medicare Part A|ICD-10|Z47\.1|CPT|97110)$/;
  await openChart(page, 'Walter Okafor');
  await expect(findText(page, 'Less swelling')).toBeVisible();
  await expect(findText(page, billingText)).toHaveCount(0);

  await tapButton(page, 'Back');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /Billing/ }).click();
  await openChart(page, 'Walter Okafor');

  await expect(findText(page, billingText)).toHaveCount(6);
});

test('an edit with billing off keeps the payer', async ({
  account,
  openPhone,
}) => {
  await addVisit(account);
  const page = await openPhone(account);
  await openChart(page, 'Walter Okafor');

  await tapButton(page, 'Edit patient');
  await fillField(page, 'Diagnosis', 'Gout');
  await tapButton(page, 'Save patient');

  await expect
    .poll(async () => {
      const { changes } = await account.api.get('/sync/pull');
      return changes.find(change => change.entity === 'patient')?.payload;
    })
    .toMatchObject({ diagnosis: 'Gout', payer: 'Medicare Part A' });
});

test.describe('a draft note with billing on', () => {
  let page;

  test.beforeEach(async ({ account, openPhone }) => {
    await account.api.patch('/me', { body: { billingEnabled: true } });
    await addVisit(account, { status: 'draft', signedAt: null });
    page = await openPhone(account);
    await openChart(page, 'Walter Okafor');
    await findText(page, 'Less swelling').click();
  });

  const findRemoveButton = code =>
    page.getByRole('button', { name: `Remove ${code}` });

  test('offers a searched ICD-10 code again offline', async ({ account }) => {
    await loadIcdCodes(account);
    await tapButton(page, 'Add ICD-10 code');
    await page.getByRole('searchbox').fill('right knee pain');
    await findText(page, 'M25.561').click();
    await findRemoveButton('M25.561').click();

    await setAirplaneMode(page, true);
    await tapButton(page, 'Add ICD-10 code');
    await findText(page, 'Pain in right knee').click();

    await expect(findRemoveButton('M25.561')).toBeVisible();
  });

  test('takes a CPT code only in its format', async () => {
    await tapButton(page, 'Add CPT code');
    await fillField(page, 'CPT or HCPCS code', '9711');
    await tapButton(page, 'Add code');
    await expect(findText(page, 'A code has five characters')).toBeVisible();

    await fillField(page, 'CPT or HCPCS code', '97110 gp');
    await tapButton(page, 'Add code');

    await expect(findRemoveButton('97110-GP')).toBeVisible();
  });
});
