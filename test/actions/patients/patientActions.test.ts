import {
  addNoteCode,
  removeNoteCode,
} from '../../../src/actions/patients/billingCodeActions';
import { updatePatient } from '../../../src/actions/patients/patientActions';
import { listRecentCodes } from '../../../src/database/recentCodeRepository';
import { buildPastVisit, saveRecords } from '../../support/caseload';
import { createDevice } from '../../support/device';
import { buildPatient } from '../../support/factories';

let device;
let session;
let patient;

beforeEach(async () => {
  device = await createDevice();
  session = device.session;
  patient = buildPatient(device.user);
  await session.records.save('patient', patient);
});

async function addNote(overrides) {
  const records = buildPastVisit(device.user, patient, 1, overrides);
  await saveRecords(device, records);
  return records[2][1].id;
}

const buildCode = code => ({ code, description: '' });

test('an edit keeps a field that changed while the form was open', async () => {
  await session.records.update('patient', patient.id, { precautions: 'Falls' });

  await updatePatient(session, patient, { ...patient, diagnosis: 'Gout' });

  expect(await session.records.get('patient', patient.id)).toMatchObject({
    diagnosis: 'Gout',
    precautions: 'Falls',
    lat: patient.lat,
  });
});

test('a new address drops the old pin', async () => {
  await updatePatient(session, patient, { ...patient, address: '9 Oak Rd' });

  expect((await session.records.get('patient', patient.id)).lat).toBeNull();
});

test('a code is added to a note once', async () => {
  const noteId = await addNote({ status: 'draft' });

  await addNoteCode(session, noteId, 'cpt', buildCode('97110'));
  await addNoteCode(session, noteId, 'cpt', buildCode('97110'));

  expect((await session.records.get('note', noteId)).cptCodes).toEqual([
    '97110',
  ]);
});

test('the last used code is the first recent one', async () => {
  const noteId = await addNote({ status: 'draft' });
  for (const code of ['I10', 'Z47.1', 'I10']) {
    await addNoteCode(session, noteId, 'icd', buildCode(code));
  }

  expect(await listRecentCodes(session.database, 'icd')).toEqual(
    ['I10', 'Z47.1'].map(buildCode),
  );
});

test('the codes of a signed note cannot change', async () => {
  const noteId = await addNote({ icdCodes: ['I10'] });

  await expect(removeNoteCode(session, noteId, 'icd', 'I10')).rejects.toThrow(
    'signed',
  );
});
