import { SECTION_TEXTS } from '../support/notes';
import { expect, findText, tapButton, test } from './support/fixtures';
import { seedVisitNote, signOpenNote } from './support/notes';
import { pullPayloads } from './support/records';

test('Today lists a finished visit without a note until it needs none', async ({
  account,
  openPhone,
}) => {
  await seedVisitNote(account, { visit: { phase: 'done' } });
  const page = await openPhone(account);
  await tapButton(page, '1 note to sign');
  await page.getByRole('button', { name: /Walter Okafor.*No note/ }).click();

  await tapButton(page, 'No note needed');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(findText(page, '1 note to sign')).toBeHidden();
});

test('signing a note from Today leads to the next note to sign', async ({
  account,
  openPhone,
}) => {
  for (const [firstName, start] of [
    ['Walter', '2026-01-05T15:00:00.000Z'],
    ['Rosa', '2026-01-06T15:00:00.000Z'],
  ]) {
    await seedVisitNote(account, {
      patient: { firstName },
      appointment: { start },
      visit: { phase: 'done' },
      note: SECTION_TEXTS,
    });
  }
  const page = await openPhone(account);
  await tapButton(page, '2 notes to sign');
  await tapButton(page, 'Review oldest note');
  await signOpenNote(page);

  await page.getByRole('button', { name: /^Next: Rosa/ }).click();
  await signOpenNote(page);

  await expect
    .poll(() => pullPayloads(account, 'note'))
    .toMatchObject([{ status: 'signed' }, { status: 'signed' }]);
});
