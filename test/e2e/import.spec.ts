import {
  buildCsvFile,
  chooseFile,
  findPatientRow,
  openChart,
} from './support/caseload';
import { expect, findText, openTab, tapButton, test } from './support/fixtures';

let page;

test.beforeEach(async ({ account, openPhone }) => {
  page = await openPhone(account);
  await openTab(page, 'Patients');
  await tapButton(page, 'Import from a spreadsheet');
});

function chooseCsv(content) {
  return chooseFile(page, 'Choose a CSV file', buildCsvFile(content));
}

test('an ambiguous date is asked about, and the MRN keeps its zeros', async () => {
  await chooseCsv('Name,DOB,MRN\nAnn Lee,3/4/41,004417');

  await page.getByRole('radio', { name: /^March 4/ }).click();
  await tapButton(page, 'Add 1 patient');
  await openChart(page, 'Ann Lee');

  await expect(findText(page, 'Mar 4, 1941')).toBeVisible();
  await expect(findText(page, 'MRN 004417')).toBeVisible();
});

test('a bad row is shown with its reason, and the rest is added', async () => {
  await chooseCsv('Name;DOB\nAnn Lee;1941-03-04\nBo Ray;2141-03-04');

  await expect(findText(page, 'Row 3 · Bo Ray')).toBeVisible();
  await expect(findText(page, '“2141-03-04” is in the future')).toBeVisible();
  await tapButton(page, 'Add 1 patient');

  await expect(findPatientRow(page, 'Ann Lee')).toBeVisible();
});

test('the same file a second time offers nothing to add', async () => {
  const content = 'Name,DOB\nAnn Lee,1941-03-04';
  await chooseCsv(content);
  await tapButton(page, 'Add 1 patient');

  await tapButton(page, 'Import');
  await chooseCsv(content);

  await expect(findText(page, 'Already in your caseload.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add patients' }),
  ).toBeDisabled();
});

test('a column with an unknown header is matched by hand', async () => {
  await chooseCsv('First,Last,Natal\nAnn,Lee,1941-03-04');
  await expect(findText(page, 'No column for date of birth')).toBeVisible();

  await page.getByRole('button', { name: /^Natal/ }).click();
  await page.getByRole('radio', { name: 'Date of birth' }).click();

  await expect(findText(page, 'Mar 4, 1941')).toBeVisible();
});

test('a stray quotation mark is refused with its row', async () => {
  await chooseCsv('Name,DOB\nAnn Lee,1941-03-04\n"Bo Ray,1950-01-02');

  await expect(page.getByRole('alert')).toContainText('Row 3 has a stray');
});
