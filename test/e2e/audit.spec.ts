import { pushRecords } from '../../dev/stack/accounts';
import { buildPatient } from '../support/factories';
import { expect, findText, openTab, tapButton, test } from './support/fixtures';

async function openAuditLog(account, openPhone, patientFields = {}) {
  const { id: orgId } = await account.api.post('/organizations', {
    body: { name: 'Cedar Valley', kind: 'agency' },
  });
  await pushRecords(account, [
    ['patient', buildPatient(account.user, { orgId, ...patientFields })],
  ]);
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await findText(page, 'Okafor').waitFor();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Organization/ }).click();
  await tapButton(page, 'Audit log');
  return page;
}

test('an admin sees who saved which chart', async ({ account, openPhone }) => {
  const page = await openAuditLog(account, openPhone);

  await expect(findText(page, 'Saved a chart · Walter Okafor')).toBeVisible();
});

test('the exported audit log keeps a name that looks like a formula as text', async ({
  account,
  openPhone,
}) => {
  const page = await openAuditLog(account, openPhone, { firstName: '=1+1' });

  await tapButton(page, 'Export CSV');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Export CSV' })
    .click();

  await expect
    .poll(() =>
      page.evaluate(() => window.fakes.share.sharedItems[0]?.content ?? ''),
    )
    .toContain('Dana Whitfield,Saved a chart,"\'=1+1 Okafor"');
});
