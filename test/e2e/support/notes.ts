import { pushRecords } from '../../../dev/stack/accounts';
import {
  buildVisitNote,
  listEntityRecords,
  SECTION_TEXTS,
} from '../../support/notes';
import { expect, fillField, findText, tapButton } from './fixtures';

export const DICTATION = [
  'He says the knee is stiff in the morning, pain three out of ten, and he slept through the night. No falls.',
  'Right knee flexion is ninety-eight degrees. Walked one hundred fifty feet with a cane, standby assist.',
  'Assessment. Motion and gait are improving.',
  'Plan. Continue twice a week.',
].join('\n');

export const DRAFTED_NOTE = {
  ...SECTION_TEXTS,
  transcript: DICTATION,
  draftedLength: DICTATION.length,
  recordedSec: 134,
};

export async function seedVisitNote(account, overrides) {
  const visitNote = buildVisitNote(account.user, overrides);
  await pushRecords(account, listEntityRecords(visitNote));
  return visitNote;
}

export function openRunningVisit(page) {
  return page.getByRole('button', { name: /^Open .*visit/ }).click();
}

export function openVisitNote(page) {
  return page.getByRole('button', { name: /^SOAP note/ }).click();
}

export async function speak(page, text) {
  await expect(findText(page, 'Recording', { exact: true })).toBeVisible();
  await page.evaluate(words => window.fakes.speech.speak(words), text);
}

/** From the Visit screen, records `text` and stops. */
export async function dictateNote(page, text = DICTATION) {
  await tapButton(page, 'Record');
  await speak(page, text);
  await tapButton(page, 'Stop');
}

export async function typeSections(page, textsByName) {
  for (const [name, text] of Object.entries(textsByName)) {
    await fillField(page, name, text);
  }
}

export async function signOpenNote(page) {
  await tapButton(page, 'Sign');
  await tapButton(page, 'Sign note');
}
