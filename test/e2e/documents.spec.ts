import { pushRecords } from '../../dev/stack/accounts';
import { buildPatient } from '../support/factories';
import {
  attachFile,
  attachOversizedFile,
  openChart,
  PDF_FILE,
} from './support/caseload';
import {
  expect,
  fillField,
  findText,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';

let page;

test.beforeEach(async ({ account, openPhone }) => {
  await pushRecords(account, [['patient', buildPatient(account.user)]]);
  page = await openPhone(account);
  await openChart(page, 'Walter Okafor');
});

function readViewedSizes(phone) {
  return phone.evaluate(() =>
    window.fakes.documents.viewedFiles.map(file => file.blob.size),
  );
}

test('a file attached offline survives a kill and opens on another phone', async ({
  account,
  openPhone,
}) => {
  await setAirplaneMode(page, true);
  await attachFile(page, PDF_FILE);
  await expect(findText(page, 'Waiting to upload')).toBeVisible();
  await page.reload();
  await openChart(page, 'Walter Okafor');
  await setAirplaneMode(page, false);

  const otherPhone = await openPhone(account);
  await openChart(otherPhone, 'Walter Okafor');
  await findText(otherPhone, 'Tap to download').click();

  await expect
    .poll(() => readViewedSizes(otherPhone))
    .toEqual([PDF_FILE.buffer.length]);
});

test('a photo is stored as JPEG and shown in the app', async () => {
  const buffer = await page.screenshot({ type: 'png' });

  await attachFile(page, {
    name: 'Incision.png',
    mimeType: 'image/png',
    buffer,
  });
  await findText(page, 'Incision.jpg').click();

  await expect(page.getByRole('img', { name: 'Incision.jpg' })).toBeVisible();
});

test('a file over 25 MB is refused with its size', async () => {
  await attachOversizedFile(page);

  await expect(page.getByRole('alert')).toContainText('That file is 26 MB');
});

test('a denied camera leads to Settings', async () => {
  await page.evaluate(() => window.fakes.documents.camera.set('denied'));

  await tapButton(page, 'Attach');
  await tapButton(page, 'Take a photo');
  await tapButton(page, 'Open Settings');

  expect(await page.evaluate(() => window.fakes.links.openedUrls)).toEqual([
    'app-settings:',
  ]);
});

test('a renamed document keeps its extension', async () => {
  await attachFile(page, PDF_FILE);

  await tapButton(page, `Options for ${PDF_FILE.name}`);
  await tapButton(page, 'Rename');
  await fillField(page, 'Name', 'Orders 1/2 "病歴"');
  await tapButton(page, 'Save name');

  await expect(findText(page, 'Orders 1/2 "病歴".pdf')).toBeVisible();
});

test('a document is deleted after confirmation', async () => {
  await attachFile(page, PDF_FILE);

  await tapButton(page, `Options for ${PDF_FILE.name}`);
  await tapButton(page, 'Delete document');
  await expect(findText(page, 'Delete this document?')).toBeVisible();
  await tapButton(page, 'Delete document');

  await expect(findText(page, 'No documents yet')).toBeVisible();
});
