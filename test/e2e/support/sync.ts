import { pushRecords } from '../../../dev/stack/accounts';
import { buildPatient } from '../../support/factories';
import { openChart } from './caseload';
import { fillField, setAirplaneMode, tapButton } from './fixtures';

export async function seedPatient(account, overrides) {
  const patient = buildPatient(account.user, overrides);
  await pushRecords(account, [['patient', patient]]);
  return patient;
}

/** Leaves the phone on the Patients tab. */
export async function editPatient(page, name, label, text) {
  await openChart(page, name);
  await tapButton(page, 'Edit patient');
  await fillField(page, label, text);
  await tapButton(page, 'Save patient');
  await tapButton(page, 'Back');
}

/** The form cannot produce an invalid address, so this lengthens one on its way to the server. */
export function corruptPushedAddress(page, address) {
  return page.route('**/sync/push', route =>
    route.continue({
      postData: route.request().postData().replace(address, 'x'.repeat(301)),
    }),
  );
}

/** Edits the diagnosis offline while another device makes a later edit, then reconnects. */
export async function loseConflict(
  page,
  account,
  patient,
  laterEdit = { diagnosis: 'Left hip fracture' },
) {
  const name = `${patient.firstName} ${patient.lastName}`;
  await openChart(page, name);
  await tapButton(page, 'Back');
  await setAirplaneMode(page, true);
  await editPatient(page, name, 'Diagnosis', 'Left hip fracture, after ORIF');
  await pushRecords(account, [['patient', { id: patient.id, ...laterEdit }]]);
  await setAirplaneMode(page, false);
}
