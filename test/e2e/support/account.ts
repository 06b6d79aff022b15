import { pushRecords, receiveCode } from '../../../dev/stack/accounts';
import { createId, deriveId } from '../../../src/domain/ids';
import { buildAppointment, buildPatient } from '../../support/factories';
import { expect, fillField, openTab, tapButton } from './fixtures';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function buildEmail() {
  return `${createId().slice(0, 8)}@curbnote.example`;
}

export function findHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function tapRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

export function tapSheetButton(page, name) {
  return tapButton(page.getByRole('dialog'), name);
}

export function expectTabs(page) {
  return expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

export async function openSettingsRow(page, title) {
  await openTab(page, 'Settings');
  await tapRow(page, title);
}

/** Taps the button that mails a code, and enters that code. */
export async function enterMailedCode(page, server, email, buttonName) {
  const code = await receiveCode(server, email, () =>
    tapButton(page, buttonName),
  );
  await fillField(page, '8-digit code', `${code.slice(0, 4)} ${code.slice(4)}`);
}

export async function signInWithCode(page, server, email) {
  await fillField(page, 'E-mail', email);
  await enterMailedCode(page, server, email, 'Send code');
}

export async function completeAboutYou(page) {
  await fillField(page, 'Your name', 'Noah Reyes');
  await chooseOption(page, 'Registered nurse');
  await tapButton(page, 'Continue');
}

export function setAppStatus(page, status) {
  return page.evaluate(
    value => window.fakes.environment.appStatus.set(value),
    status,
  );
}

export function setFakeValue(page, service, name, value) {
  return page.evaluate(
    args => window.fakes[args.service][args.name].set(args.value),
    { service, name, value },
  );
}

export async function addPatient(page) {
  await openTab(page, 'Patients');
  await tapButton(page, 'Add patient');
  await fillField(page, 'First name', 'Irene');
  await fillField(page, 'Last name', 'Novak');
  await fillField(page, 'Date of birth', '06/14/1941');
  await tapButton(page, 'Save patient');
}

/** Walter Okafor, with one completed visit and its signed note. */
export function seedSignedNote(account, plan) {
  const { user } = account;
  const patient = buildPatient(user);
  const appointment = buildAppointment(user, patient, { status: 'completed' });
  const visitId = deriveId('visit', user.id, appointment.id);
  return pushRecords(account, [
    ['patient', patient],
    ['appointment', appointment],
    ['visit', { id: visitId, appointmentId: appointment.id, phase: 'done' }],
    [
      'note',
      {
        id: deriveId('note', user.id, appointment.id),
        visitId,
        status: 'signed',
        subjective: 'Knee pain 3/10.',
        objective: 'Flexion 98°.',
        assessment: 'Improving.',
        plan,
      },
    ],
  ]);
}
