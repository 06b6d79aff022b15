import { addMember } from '../../support/serverTeam';
import { fillField, openTab, tapButton } from './fixtures';

export const PDF_FILE = {
  name: 'Surgeon protocol.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(`%PDF-1.7\n${'protocol '.repeat(46_000)}`),
};

export function buildCsvFile(content) {
  return {
    name: 'Active patients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  };
}

/** Makes `admin` the admin of a new organization, and returns a member of it. */
export async function createColleague(server, admin) {
  await admin.api.post('/organizations', {
    body: { name: 'Cedar Valley Home Health', kind: 'agency' },
  });
  admin.user = await admin.api.get('/me');
  return addMember(server, admin);
}

export function findPatientRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export async function openChart(page, name) {
  await openTab(page, 'Patients');
  await findPatientRow(page, name).click();
}

/** Opens the form from the Patients tab, and fills the fields named by their labels. */
export async function fillNewPatient(page, values = {}) {
  await openTab(page, 'Patients');
  await tapButton(page, 'Add patient');
  for (const [label, text] of Object.entries({
    'First name': 'Irene',
    'Last name': 'Novak',
    'Date of birth': '6/14/41',
    ...values,
  })) {
    await fillField(page, label, text);
  }
}

export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export async function attachFile(page, file) {
  await tapButton(page, 'Attach');
  await chooseFile(page, 'Choose a file', file);
}

/** Builds the 26 MB file inside the page, which is much faster than sending it there. */
export async function attachOversizedFile(page) {
  await page.evaluate(() =>
    window.fakes.documents.queuedPicks.push({
      name: 'Scan.pdf',
      blob: new Blob([new Uint8Array(26 * 2 ** 20)]),
    }),
  );
  await tapButton(page, 'Attach');
  await tapButton(page, 'Choose a file');
}

/** The server's first search loads the code set, which on a busy machine outlasts the app's timeout. */
export function loadIcdCodes({ api }) {
  return api.post('/codes/icd10/search', {
    body: { text: '' },
    timeoutMs: 90_000,
  });
}
