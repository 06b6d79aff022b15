import { pushRecords } from '../../dev/stack/accounts';
import {
  attachFile,
  attachOversizedFile,
  buildCsvFile,
  chooseFile,
  createColleague,
  fillNewPatient,
  findPatientRow,
  loadIcdCodes,
  openChart,
  PDF_FILE,
} from '../e2e/support/caseload';
import {
  fillField,
  findText,
  openTab,
  setAirplaneMode,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import { getTodayAt } from '../e2e/support/schedule';
import { buildPastVisit } from '../support/caseload';
import { buildAppointment, buildPatient } from '../support/factories';
import { captureScreen } from './capture';

const OTHER_PATIENTS = [
  ['Leonard', 'Abbott', 'Parkinson’s disease', 'Dundalk, MD 21222'],
  ['Anita', 'Banerjee', 'Lumbar stenosis', 'Millersville, MD 21108', '14:45'],
  [
    'Maria Guadalupe Concepción',
    'Castellano-Wolfeschlegelsteinhausen',
    'Left hip fracture with delayed healing, type 2 diabetes and a foot ulcer',
    'Millersville, MD 21108',
    '16:00',
  ],
  ['Rosa', 'Delgado', 'Stroke, left weakness', 'Essex, MD 21221', '11:30'],
  ['Henry', 'Miller', 'Heart failure', 'Towson, MD 21204'],
  ['Samuel', 'Pruitt', 'COPD', 'Dundalk, MD 21222'],
];

async function addCaseload(account, overrides) {
  const { user } = account;
  const walter = buildPatient(user, {
    phone: '4105550142',
    payer: 'Medicare Part A',
    precautions: 'Fall risk. Weight bearing as tolerated.',
    ...overrides,
  });
  const scheduleAt = (patient, time) => [
    'appointment',
    buildAppointment(user, patient, { start: getTodayAt(time) }),
  ];
  await pushRecords(account, [
    ['patient', walter],
    scheduleAt(walter, '10:00'),
    ...buildPastVisit(user, walter, 1, {
      status: 'draft',
      signedAt: null,
      assessment: 'Gait is improving. Stairs remain limited by quad weakness.',
      icdCodes: ['Z47.1', 'Z96.651'],
      cptCodes: ['97110', '97116'],
    }),
    ...[3, 6, 9, 13, 16, 400].flatMap(daysAgo =>
      buildPastVisit(user, walter, daysAgo),
    ),
    ...OTHER_PATIENTS.flatMap(
      ([firstName, lastName, diagnosis, region, time], index) => {
        const patient = buildPatient(user, {
          firstName,
          lastName,
          diagnosis,
          mrn: `00441${index}`,
          address: `27 Juniper Ct, ${region}`,
        });
        return [
          ['patient', patient],
          ...(time ? [scheduleAt(patient, time)] : []),
        ];
      },
    ),
  ]);
}

function scrollTo(page, text) {
  return findText(page, text, { exact: true }).evaluate(element =>
    element.scrollIntoView({ container: 'nearest' }),
  );
}

test('empty list and form', async ({ server, account, openPhone }) => {
  await createColleague(server, account);
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await captureScreen(page, 'patients-empty');
  await fillNewPatient(page, {
    'Date of birth': '06/14/2141',
    Diagnosis: 'Left shoulder replacement',
    Address: '311 Birch Way, Dundalk, MD 21222',
    Phone: '555-0142',
  });
  await tapButton(page, 'Save patient');
  await captureScreen(page, 'patients-form-error');
  await fillField(page, 'Date of birth', '6/14/41');
  await fillField(page, 'Phone', '4105550142');
  await findText(page, /map|pin/i).waitFor();
  await page.getByRole('switch').click();
  await captureScreen(page, 'patients-form-private');
});

test('list, search and picker', async ({ account, openPhone }) => {
  await addCaseload(account);
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await findPatientRow(page, 'Leonard').waitFor();
  await captureScreen(page, 'patients-list');
  await page.getByRole('searchbox').fill('Mill');
  await captureScreen(page, 'patients-search');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'patients-no-matches');
  await fillNewPatient(page, { MRN: '204817' });
  await tapButton(page, 'Save patient');
  await captureScreen(page, 'patients-duplicate');
  await page.reload();
  await page.getByRole('button', { name: 'New visit' }).first().click();
  await tapButton(page, 'Patient, Choose a patient');
  await captureScreen(page, 'patients-picker');
});

test('chart', async ({ server, account, openPhone }) => {
  await createColleague(server, account);
  await account.api.patch('/me', { body: { billingEnabled: true } });
  await addCaseload(account, { orgId: null });
  const page = await openPhone(account);
  await openChart(page, 'Maria');
  await captureScreen(page, 'chart-long-name');
  await tapButton(page, 'Back');
  await openChart(page, 'Walter Okafor');
  await captureScreen(page, 'chart');
  await scrollTo(page, 'Upcoming');
  await captureScreen(page, 'chart-visits');
  await tapButton(page, 'Show all 7 visits');
  await captureScreen(page, 'chart-history');
  await tapButton(page, 'Back');
  await findText(page, 'Share with my organization').click();
  await captureScreen(page, 'chart-share');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Delete patient');
  await captureScreen(page, 'chart-delete');
  await page.getByRole('dialog').getByText('Delete patient').click();
  await page.getByRole('radio', { name: /^Deleted/ }).click();
  await findPatientRow(page, 'Walter Okafor').click();
  await captureScreen(page, 'chart-deleted');
});

/** Returns a 3:4 PNG of a gradient, which cannot be mistaken for a part of the screen. */
async function drawPhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 600, height: 800 });
    const context = canvas.getContext('2d');
    const gradient = context.createLinearGradient(0, 0, 600, 800);
    gradient.addColorStop(0, 'wheat');
    gradient.addColorStop(1, 'sienna');
    context.fillStyle = gradient;
    context.fillRect(0, 0, 600, 800);
    return canvas.toDataURL().split(',')[1];
  });
  return Buffer.from(base64, 'base64');
}

test('documents and codes', async ({ account, openPhone }) => {
  await account.api.patch('/me', { body: { billingEnabled: true } });
  await addCaseload(account);
  const page = await openPhone(account);
  await openChart(page, 'Walter Okafor');
  await attachOversizedFile(page);
  await captureScreen(page, 'documents-too-large');
  await chooseFile(page, 'Choose a file', PDF_FILE);
  await tapButton(page, `Options for ${PDF_FILE.name}`);
  await captureScreen(page, 'documents-options');
  await tapButton(page, 'Close');
  await findText(page, 'Gait is improving').click();
  await scrollTo(page, 'Billing codes');
  await captureScreen(page, 'codes-note');
  await loadIcdCodes(account);
  await tapButton(page, 'Add ICD-10 code');
  await page.getByRole('searchbox').fill('knee pain');
  await findText(page, 'M25.561').waitFor();
  await captureScreen(page, 'codes-icd-search');
  await setAirplaneMode(page, true);
  await page.getByRole('searchbox').fill('r296');
  await captureScreen(page, 'codes-icd-offline');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add CPT code');
  await captureScreen(page, 'codes-cpt');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  const buffer = await drawPhoto(page);
  const photo = { name: 'Incision, day 12.png', mimeType: 'image/png', buffer };
  await attachFile(page, photo);
  await findText(page, 'Incision').click();
  await captureScreen(page, 'documents-photo');
  await tapButton(page, 'Close');
  await findText(page, 'Document attached').waitFor({ state: 'hidden' });
  await scrollTo(page, 'Documents');
  await captureScreen(page, 'documents-offline');
});

test('import', async ({ account, openPhone }) => {
  await addCaseload(account);
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await tapButton(page, 'Import');
  await captureScreen(page, 'import-intro');
  await chooseFile(page, 'Choose a CSV file', buildCsvFile('PK\x03\x04'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-refused');
  const file = buildCsvFile(
    [
      'Patient name,DOB,MRN,Primary Dx,Address,Case manager',
      '"Novak, Irene",3/4/41,004490,Left shoulder replacement,"311 Birch Way, Dundalk, MD",Bell',
      '"Moreno, Grace",5/6/38,004491,Gout,"9 Oak Rd, Essex, MD",Bell',
      '"Okafor, Walter",1952-03-04,204817,,,',
      '"Ellison, Margaret",5/6/2141,,,,',
    ].join('\n'),
  );
  await chooseFile(page, 'Choose a CSV file', file);
  await page.getByRole('radio', { name: /^March 4/ }).waitFor();
  await captureScreen(page, 'import-date-order');
  await page.getByRole('radio', { name: /^March 4/ }).click();
  await findText(page, 'How they’ll look').waitFor();
  await captureScreen(page, 'import-preview');
  await scrollTo(page, 'How they’ll look');
  await captureScreen(page, 'import-skipped-rows');
  await findText(page, 'columns matched').click();
  await scrollTo(page, 'Patient name');
  await captureScreen(page, 'import-columns');
});
