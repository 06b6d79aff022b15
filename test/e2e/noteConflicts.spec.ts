import { pushRecords } from '../../dev/stack/accounts';
import { waitUntil } from '../../dev/stack/waitUntil';
import { SECTION_TEXTS } from '../support/notes';
import {
  expect,
  fillField,
  findText,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';
import {
  DICTATION,
  openRunningVisit,
  openVisitNote,
  seedVisitNote,
  signOpenNote,
} from './support/notes';
import { pullPayloads } from './support/records';

test('typing offline on a second phone can be restored after a later draft from the first', async ({
  account,
  openPhone,
}) => {
  const { note } = await seedVisitNote(account, {
    note: { status: 'recording', transcript: DICTATION },
  });
  const [firstPage, secondPage] = [
    await openPhone(account),
    await openPhone(account),
  ];
  for (const page of [firstPage, secondPage]) {
    await openRunningVisit(page);
    await openVisitNote(page);
  }
  await setAirplaneMode(secondPage, true);
  await tapButton(secondPage, 'Write the note myself');
  await fillField(secondPage, 'Plan', 'Call the surgeon.');
  await tapButton(secondPage, 'Save draft');
  await tapButton(firstPage, 'Write the draft');
  await expect
    .poll(() => pullPayloads(account, 'note'))
    .toMatchObject([{ status: 'draft' }]);

  await setAirplaneMode(secondPage, false);
  await openVisitNote(secondPage);
  await tapButton(secondPage, '1 of your edits was replaced');
  await secondPage.getByRole('button', { name: /Walter Okafor/ }).click();
  await tapButton(secondPage, 'Restore my edit');

  await expect
    .poll(() => pullPayloads(account, 'note'))
    .toMatchObject([
      { id: note.id, plan: 'Call the surgeon.', transcript: DICTATION },
    ]);
});

test('an offline edit of a note that another device signed can be signed as an addendum', async ({
  account,
  openPhone,
}) => {
  const { note } = await seedVisitNote(account, { note: SECTION_TEXTS });
  const page = await openPhone(account);
  await tapButton(page, '1 note to sign');
  await tapButton(page, 'Review oldest note');
  await setAirplaneMode(page, true);
  await fillField(page, 'Plan', 'Call the surgeon.');
  await tapButton(page, 'Save draft');
  await pushRecords(account, [['note', { ...note, status: 'signed' }]]);

  await setAirplaneMode(page, false);
  await tapButton(page, '1 note to sign');
  await page.getByRole('button', { name: /Walter Okafor.*Addendum/ }).click();
  await tapButton(page, 'Review and sign');
  await tapButton(page, 'Sign addendum');

  await expect(findText(page, 'Signed by Dana Whitfield, PT')).toHaveCount(2);
  await expect(findText(page, SECTION_TEXTS.plan)).toBeVisible();
});

test('an offline signature covers the text that was reviewed, not a later edit from another device', async ({
  account,
  openPhone,
}) => {
  const { note } = await seedVisitNote(account, { note: SECTION_TEXTS });
  const page = await openPhone(account);
  await openRunningVisit(page);
  await openVisitNote(page);
  await setAirplaneMode(page, true);
  await signOpenNote(page);
  await pushRecords(account, [['note', { id: note.id, plan: 'Discharge.' }]]);

  await setAirplaneMode(page, false);

  const signedChange = await waitUntil('the signed note', async () => {
    const { changes } = await account.api.get('/sync/pull');
    return changes.find(
      ({ recordId, payload }) =>
        recordId === note.id && payload.status === 'signed',
    );
  });
  expect(signedChange.payload.plan).toBe(SECTION_TEXTS.plan);
});
