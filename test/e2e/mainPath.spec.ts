import {
  addPatient,
  buildEmail,
  completeAboutYou,
  signInWithCode,
} from './support/account';
import { expect, findText, openTab, tapButton, test } from './support/fixtures';
import { dictateNote, signOpenNote } from './support/notes';
import { pullPayloads } from './support/records';
import {
  findVisitCards,
  openInMorning,
  scheduleVisit,
} from './support/schedule';
import { openTwoVisitDay, simulateDrive } from './support/travel';

const MAX_TAP_COUNT = 8;

async function runRoutineVisit(page) {
  await tapButton(page, 'Start route');
  await expect(findText(page, 'Live distance')).toBeVisible();
  await simulateDrive(page, 5000);
  await tapButton(page, 'I’m on site');
  await tapButton(page, 'Start documenting');
  await dictateNote(page);
  await signOpenNote(page);
  await tapButton(page, 'Finish visit');
  await expect(findText(page, 'Visit completed')).toBeVisible();
}

function startCountingTaps() {
  window.tapCount = 0;
  window.addEventListener('pointerdown', () => (window.tapCount += 1), {
    capture: true,
  });
}

test('a new user signs up, runs a visit, signs its note and reads it on a second device', async ({
  openPhone,
  server,
}) => {
  const email = buildEmail();
  const page = await openInMorning(openPhone);
  await signInWithCode(page, server, email);
  await completeAboutYou(page);
  await tapButton(page, 'Start free trial');
  await addPatient(page);
  await openTab(page, 'Today');
  await scheduleVisit(page, 'Irene Novak', '10:00 AM');

  await runRoutineVisit(page);

  const secondPage = await openInMorning(openPhone);
  await signInWithCode(secondPage, server, email);
  await findVisitCards(secondPage, 'Irene Novak.*Completed').click();
  await tapButton(secondPage, 'Open note');
  await expect(findText(secondPage, 'Signed by Noah Reyes, RN')).toBeVisible();
  await expect(findText(secondPage, /flexion.*98/)).toBeVisible();
});

test(`a routine visit takes at most ${MAX_TAP_COUNT} taps from Start route to a signed note and a logged trip`, async ({
  account,
  openPhone,
}) => {
  const page = await openTwoVisitDay(openPhone, account);
  await page.evaluate(startCountingTaps);

  await runRoutineVisit(page);

  await expect
    .poll(() => pullPayloads(account, 'note'))
    .toMatchObject([{ status: 'signed' }]);
  await expect
    .poll(() => pullPayloads(account, 'trip'))
    .toMatchObject([{ miles: 3.11, reviewReasons: [] }]);
  const tapCount = await page.evaluate(() => window.tapCount);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
