import { pushRecords } from '../../dev/stack/accounts';
import { createId } from '../../src/domain/ids';
import {
  advanceClock,
  fillField,
  findText,
  setAirplaneMode,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import {
  DICTATION,
  dictateNote,
  DRAFTED_NOTE,
  openRunningVisit,
  openVisitNote,
  seedVisitNote,
  speak,
} from '../e2e/support/notes';
import { SECTION_TEXTS } from '../support/notes';
import { captureScreen } from './capture';

const DAY_MS = 86_400_000;
const LONG_NAME = {
  firstName: 'María de los Ángeles',
  lastName: 'Featherstonehaugh-Villanueva',
};

async function openVisit(account, openPhone, overrides) {
  await seedVisitNote(account, overrides);
  const page = await openPhone(account);
  await openRunningVisit(page);
  return page;
}

test('recorder', async ({ account, openPhone }) => {
  const page = await openVisit(account, openPhone);
  await openVisitNote(page);
  await captureScreen(page, 'notes-empty');
  await tapButton(page, 'Record');
  await captureScreen(page, 'notes-recorder-silent');
  await speak(page, DICTATION.split('\n')[0]);
  await advanceClock(page, 130_000);
  await page.evaluate(text => {
    window.fakes.speech.replay(text);
  }, DICTATION.split('\n')[1]);
  await findText(page, /cane/).waitFor();
  await captureScreen(page, 'notes-recorder-recording');
  await page.evaluate(() => window.fakes.speech.failSession('interrupted'));
  await captureScreen(page, 'notes-recorder-interrupted');
  await page.evaluate(() => window.fakes.speech.recognizer.set('network_only'));
  await tapButton(page, 'Resume');
  await captureScreen(page, 'notes-recorder-consent');
  await page.evaluate(() => window.fakes.speech.permission.set('denied'));
  await tapButton(page, 'Allow for this recording');
  await captureScreen(page, 'notes-recorder-denied');
  await tapButton(page, 'Close');
  await captureScreen(page, 'notes-paused');
});

test('awaiting and drafting', async ({ account, openPhone }) => {
  const page = await openVisit(account, openPhone, { patient: LONG_NAME });
  await setAirplaneMode(page, true);
  await dictateNote(page);
  await captureScreen(page, 'notes-awaiting');
  const route = new Promise(resolve => page.route('**/notes/draft', resolve));
  await setAirplaneMode(page, false);
  await findText(page, 'Writing your draft…').waitFor();
  await captureScreen(page, 'notes-drafting');
  await tapButton(page, 'Write the note myself');
  await fillField(
    page,
    'Subjective',
    'Slept well, wants to try the porch steps',
  );
  await captureScreen(page, 'notes-typing');
  await (await route).continue();
  await findText(page, 'Arrived after you typed:').waitFor();
  await captureScreen(page, 'notes-suggestion');
});

test('draft', async ({ account, openPhone }) => {
  const sentence = 'R knee flexion 95°, extension lacking 5°.';
  const page = await openVisit(account, openPhone, {
    note: {
      ...DRAFTED_NOTE,
      objective: SECTION_TEXTS.objective.replace('98', '95'),
      plan: '',
      sentences: [
        {
          text: sentence,
          sourceText: 'Right knee flexion is ninety-eight degrees.',
        },
      ],
      reviewFlags: [
        {
          reason: 'number_not_in_transcript',
          section: 'objective',
          sentence,
          text: '95°',
        },
      ],
    },
  });
  await openVisitNote(page);
  await captureScreen(page, 'notes-draft');
  await tapButton(page, 'Show in transcript');
  await captureScreen(page, 'notes-flag');
  await tapButton(page, 'Close');
  await page.getByRole('link', { name: 'Denies falls.' }).click();
  await captureScreen(page, 'notes-sentence');
  await tapButton(page, 'Close');
  await tapButton(page, 'Sign');
  await captureScreen(page, 'notes-sign-blocked');
  await fillField(page, 'Plan', SECTION_TEXTS.plan);
  await tapButton(page, 'Sign');
  await captureScreen(page, 'notes-sign');
});

test('another device and the recording limit', async ({
  account,
  openPhone,
}) => {
  const page = await openVisit(account, openPhone, {
    note: { status: 'awaiting_ai', transcript: DICTATION, recordedSec: 3600 },
  });
  await openVisitNote(page);
  await captureScreen(page, 'notes-other-device');
  await tapButton(page, 'Dictate more');
  await captureScreen(page, 'notes-recorder-limit');
});

test('malformed draft', async ({ account, openPhone }) => {
  const page = await openVisit(account, openPhone);
  await page.route('**/notes/draft', route => route.fulfill({ json: {} }));
  await dictateNote(page);
  await findText(page, 'Your whole transcript is in Subjective.').waitFor();
  await captureScreen(page, 'notes-malformed');
});

test('signed note', async ({ account, openPhone }) => {
  const { note } = await seedVisitNote(account, {
    note: { ...DRAFTED_NOTE, status: 'signed' },
  });
  const buildAddendum = (status, body) => [
    'addendum',
    { id: createId(), noteId: note.id, status, body },
  ];
  await pushRecords(account, [
    buildAddendum(
      'signed',
      'Daughter called: mild swelling after exercises. Advised ice and elevation. Hold if SBP <100 & HR >60.',
    ),
  ]);
  const page = await openPhone(account);
  await openRunningVisit(page);
  await openVisitNote(page);
  await captureScreen(page, 'notes-signed');
  await tapButton(page, 'Share PDF');
  const sharedItem = await page.waitForFunction(
    () => window.fakes.share.sharedItems[0],
  );
  const pdfPage = await page.context().newPage();
  await pdfPage.setContent((await sharedItem.jsonValue()).content);
  await pdfPage.pdf({ path: 'screenshots/note.pdf', format: 'Letter' });
  await pdfPage.close();
  await tapButton(page, 'Add addendum');
  await tapButton(page, 'Sign addendum');
  await captureScreen(page, 'notes-addendum-error');
  await tapButton(page, 'Close');
  await pushRecords(account, [
    buildAddendum('draft', 'Plan: Call the surgeon about the swelling.'),
  ]);
  await page.reload();
  await openRunningVisit(page);
  await openVisitNote(page);
  await findText(page, 'Not signed.').waitFor();
  await captureScreen(page, 'notes-addendum-review');
});

for (const noteCount of [2, 30]) {
  test(`${noteCount} notes to sign`, async ({ account, openPhone }) => {
    for (let index = 0; index < noteCount; index++) {
      await seedVisitNote(account, {
        patient: index === 1 ? LONG_NAME : {},
        appointment: {
          start: new Date(Date.now() - index * DAY_MS).toISOString(),
        },
        visit: { phase: 'done' },
        note: { ...DRAFTED_NOTE, status: index % 2 ? 'draft' : 'awaiting_ai' },
      });
    }
    const page = await openPhone(account);
    await tapButton(page, `${noteCount} notes to sign`);
    await captureScreen(page, `notes-unsigned-${noteCount}`);
  });
}
