import { waitUntil } from '../../dev/stack/waitUntil';
import { SECTION_TEXTS } from '../support/notes';
import { createColleague } from './support/caseload';
import {
  expect,
  openTab,
  fillField,
  findText,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';
import {
  dictateNote,
  DRAFTED_NOTE,
  openRunningVisit,
  openVisitNote,
  seedVisitNote,
  signOpenNote,
  speak,
  typeSections,
} from './support/notes';
import { pullPayloads } from './support/records';

const SIGNED_NOTE = { ...SECTION_TEXTS, status: 'signed' };

const notesTest = test.extend({
  /** Opens the Visit screen of a running visit with the given record overrides. */
  openVisit: ({ account, openPhone }, provide) =>
    provide(async overrides => {
      await seedVisitNote(account, overrides);
      const page = await openPhone(account);
      await openRunningVisit(page);
      return page;
    }),
});

function readClipboard(page) {
  return page.evaluate(() => window.fakes.clipboard.readText());
}

notesTest(
  'acceptance check 6: a note dictated offline awaits AI and is drafted on reconnect',
  async ({ openVisit }) => {
    const page = await openVisit();
    await setAirplaneMode(page, true);

    await dictateNote(page);
    await expect(
      page.getByRole('heading', { name: 'Awaiting AI' }),
    ).toBeVisible();
    await setAirplaneMode(page, false);

    await expect(
      findText(page, 'AI draft. Review before signing.'),
    ).toBeVisible();
    await expect(page.getByRole('link', { name: /flexion.*98/ })).toBeVisible();
  },
);

notesTest(
  'acceptance check 7: signing a draft with an empty Plan is blocked with a message naming Plan',
  async ({ openVisit }) => {
    const page = await openVisit({ note: { ...SECTION_TEXTS, plan: '' } });
    await openVisitNote(page);

    await tapButton(page, 'Sign');

    await expect(page.getByRole('alert')).toContainText(
      'Fill in Plan to sign this note.',
    );
    await expect(page.getByRole('button', { name: 'Sign note' })).toBeHidden();
  },
);

notesTest(
  'a dictated and signed note reaches a second device',
  async ({ account, openPhone, openVisit }) => {
    const page = await openVisit();
    await dictateNote(page);
    await signOpenNote(page);
    await expect(
      page.getByRole('button', { name: 'Finish visit' }),
    ).toBeVisible();

    const secondPage = await openPhone(account);
    await openRunningVisit(secondPage);
    await openVisitNote(secondPage);

    await expect(
      findText(secondPage, 'Signed by Dana Whitfield, PT'),
    ).toBeVisible();
    await expect(findText(secondPage, /flexion.*98/)).toBeVisible();
  },
);

notesTest(
  'the drafter receives no name, and the draft has the sentence unchanged',
  async ({ openVisit }) => {
    const page = await openVisit({
      patient: { firstName: 'Rose', lastName: 'Walker' },
    });
    const request = page.waitForRequest(
      candidate =>
        candidate.method() === 'POST' &&
        candidate.url().endsWith('/notes/draft'),
    );

    await dictateNote(
      page,
      'Mrs. Walker rose from the chair and used her walker',
    );

    expect((await request).postData()).not.toMatch(/rose|walker/i);
    await expect(
      page.getByRole('link', {
        name: 'Mrs. Walker rose from the chair and used her walker.',
      }),
    ).toBeVisible();
  },
);

notesTest(
  'words spoken before a screen lock and an app kill are there on relaunch',
  async ({ account, openVisit }) => {
    const page = await openVisit();
    await tapButton(page, 'Record');
    await speak(page, 'BP 132 over 78');
    await page.evaluate(() =>
      window.fakes.environment.appStatus.set('background'),
    );
    await expect(findText(page, 'Recording paused')).toBeVisible();
    await waitUntil('the transcript on the server', async () =>
      JSON.stringify(await account.api.get('/sync/pull')).includes(
        'BP 132 over 78',
      ),
    );

    await page.reload();
    await openRunningVisit(page);
    await tapButton(page, 'Record');

    await expect(findText(page, 'BP 132 over 78')).toBeVisible();
  },
);

notesTest(
  'a draft that arrives during typing keeps the typing and offers its own text',
  async ({ openVisit }) => {
    const page = await openVisit();
    await setAirplaneMode(page, true);
    await dictateNote(page);
    await tapButton(page, 'Write the note myself');
    await fillField(page, 'Plan', 'Call the surgeon.');

    await setAirplaneMode(page, false);
    await expect(findText(page, 'Arrived after you typed:')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Plan' })).toHaveValue(
      'Call the surgeon.',
    );
    await tapButton(page, 'Add to section');

    await expect(findText(page, /Call the surgeon\. Continue/)).toBeVisible();
  },
);

notesTest(
  'a denied microphone leads to a typed note that can be signed',
  async ({ openVisit }) => {
    const page = await openVisit();
    await page.evaluate(() => window.fakes.speech.permission.set('denied'));
    await tapButton(page, 'Record');
    await expect(findText(page, 'Microphone is off')).toBeVisible();

    await tapButton(page, 'Type note');
    await typeSections(page, {
      Subjective: 'Pain 3/10.',
      Objective: 'BP 132/78.',
      Assessment: 'Stable.',
      Plan: 'Continue.',
    });
    await signOpenNote(page);

    await expect(
      page.getByRole('button', { name: /^SOAP note.*Signed/ }),
    ).toBeVisible();
  },
);

notesTest(
  'typing is saved when the user leaves at once',
  async ({ openVisit }) => {
    const page = await openVisit({ note: SECTION_TEXTS });
    await openVisitNote(page);

    await page.getByRole('textbox', { name: 'Plan' }).clear();
    await page.keyboard.type('Recheck the incision on Friday.');
    await tapButton(page, 'Back');
    await openVisitNote(page);

    await expect(page.getByRole('textbox', { name: 'Plan' })).toHaveValue(
      'Recheck the incision on Friday.',
    );
  },
);

notesTest(
  'two taps move a sentence to another section',
  async ({ openVisit }) => {
    const page = await openVisit({
      note: DRAFTED_NOTE,
    });
    await openVisitNote(page);

    await page.getByRole('link', { name: 'Denies falls.' }).click();
    await page.getByRole('button', { name: 'Move to Plan' }).click();

    await expect(
      findText(page, `${SECTION_TEXTS.plan} Denies falls.`),
    ).toBeVisible();
    await expect(page.getByRole('link', { name: 'Denies falls.' })).toHaveCount(
      1,
    );
  },
);

notesTest(
  'a drafted sentence shows its source in the transcript',
  async ({ openVisit }) => {
    const page = await openVisit();
    await dictateNote(page);

    await page.getByRole('link', { name: /flexion.*98/ }).click();
    await tapButton(page, 'Show in transcript');

    await expect(
      page
        .getByRole('dialog')
        .getByText('Right knee flexion is ninety-eight degrees.', {
          exact: true,
        }),
    ).toBeVisible();
  },
);

notesTest(
  'Edit value selects the flagged value, and replacing it closes the flag',
  async ({ openVisit }) => {
    const page = await openVisit();
    await dictateNote(page, 'Objective. Heart rate is 780 at rest.');
    await tapButton(page, 'Show in transcript');

    await tapButton(page, 'Edit value');
    await expect(
      page.getByRole('textbox', { name: 'Objective' }),
    ).toBeFocused();
    await page.keyboard.type('78');

    await expect(page.getByRole('textbox', { name: 'Objective' })).toHaveValue(
      / 78 at rest/,
    );
    await expect(findText(page, '1 to check')).toBeHidden();
  },
);

notesTest(
  'more dictation is added to an edited draft',
  async ({ openVisit }) => {
    const page = await openVisit({
      note: DRAFTED_NOTE,
    });
    await openVisitNote(page);

    await tapButton(page, 'Dictate more');
    await speak(page, 'Plan. Order a shower chair.');
    await tapButton(page, 'Stop');

    await expect(
      findText(page, `${SECTION_TEXTS.plan} Order a shower chair.`),
    ).toBeVisible();
  },
);

notesTest(
  'an addendum is signed and appears in the copied note',
  async ({ openVisit }) => {
    const page = await openVisit({ note: SIGNED_NOTE });
    await openVisitNote(page);

    await tapButton(page, 'Add addendum');
    await fillField(
      page,
      'What do you want to add?',
      'Daughter called: mild swelling.',
    );
    await tapButton(page, 'Sign addendum');
    await tapButton(page, 'Copy note');

    await expect
      .poll(() => readClipboard(page))
      .toMatch(
        /Addendum\nDaughter called: mild swelling\.\n\nElectronically signed by Dana Whitfield, PT/,
      );
  },
);

notesTest(
  'addendum text survives an app kill before signing',
  async ({ account, openVisit }) => {
    const page = await openVisit({ note: SIGNED_NOTE });
    await openVisitNote(page);
    await tapButton(page, 'Add addendum');
    await fillField(page, 'What do you want to add?', 'Daughter called.');
    await expect.poll(() => pullPayloads(account, 'addendum')).toHaveLength(1);

    await page.reload();
    await tapButton(page, '1 note to sign');
    await tapButton(page, 'Review oldest note');
    await tapButton(page, 'Review and sign');
    await tapButton(page, 'Sign addendum');

    await expect
      .poll(() => pullPayloads(account, 'addendum'))
      .toMatchObject([{ body: 'Daughter called.', status: 'signed' }]);
  },
);

notesTest(
  'the shared PDF prints markup characters verbatim',
  async ({ openVisit }) => {
    const plan = 'Hold if SBP <100; pain <baseline & HR >60';
    const page = await openVisit({ note: { ...SIGNED_NOTE, plan } });
    await openVisitNote(page);

    await tapButton(page, 'Share PDF');
    const sharedItem = await page.waitForFunction(
      () => window.fakes.share.sharedItems[0],
    );
    const pdfPage = await page.context().newPage();
    await pdfPage.setContent((await sharedItem.jsonValue()).content);

    await expect(pdfPage.getByText(plan, { exact: true })).toBeVisible();
  },
);

test('a colleague reads an unsigned note and cannot edit or sign it', async ({
  account,
  openPhone,
  server,
}) => {
  const colleague = await createColleague(server, account);
  await seedVisitNote(account, {
    visit: { phase: 'done' },
    note: SECTION_TEXTS,
  });
  const page = await openPhone(colleague);
  await openTab(page, 'Patients');
  await findText(page, 'Walter Okafor').click();

  await page.getByRole('button', { name: /Routine.*Draft/ }).click();

  await expect(
    findText(page, 'Only its author can edit and sign this note.'),
  ).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: 'Sign', exact: true }),
  ).toBeHidden();
});
