import { listOpenFlags } from '../../../src/domain/notes/flags';
import {
  findSource,
  moveSentence,
  splitSentences,
} from '../../../src/domain/notes/sentences';
import { buildUser } from '../../support/factories';
import { buildVisitNote } from '../../support/notes';

function buildNote(note) {
  return buildVisitNote(buildUser(), { note }).note;
}

test('splitSentences does not split at a decimal point or an abbreviation', () => {
  const sentences = splitSentences(
    ' Mrs. Lee takes 2.5 mg b.i.d. with food. No falls!\nTired ',
  );

  expect(sentences.map(({ text }) => text)).toEqual([
    'Mrs. Lee takes 2.5 mg b.i.d. with food.',
    'No falls!',
    'Tired',
  ]);
});

describe('moveSentence', () => {
  const note = buildNote({
    subjective: 'Tired. BP 132/78. No falls.',
    objective: 'HR 70',
  });
  const [, sentence] = splitSentences(note.subjective);

  test('keeps the sentence apart from text that has no period', () => {
    expect(
      moveSentence(note, sentence, 'subjective', 'objective'),
    ).toMatchObject({
      subjective: 'Tired. No falls.',
      objective: 'HR 70\nBP 132/78.',
    });
  });

  test('changes nothing when the section was edited meanwhile', () => {
    const editedNote = { ...note, subjective: 'Very tired. BP 132/78.' };

    expect(moveSentence(editedNote, sentence, 'subjective', 'objective')).toBe(
      editedNote,
    );
  });
});

describe('findSource', () => {
  const note = buildNote({
    transcript: 'no falls\nflexion is ninety eight degrees',
    sentences: [
      {
        text: 'Flexion is 98°.',
        sourceText: 'flexion is ninety eight degrees',
      },
    ],
  });

  test('finds the source of an edited sentence', () => {
    expect(findSource(note, 'R flexion is 95°.')).toEqual({
      start: 9,
      end: 40,
    });
  });

  test('finds nothing for a sentence that was never dictated', () => {
    expect(findSource(note, 'Call the surgeon on Monday.')).toBeNull();
  });
});

describe('listOpenFlags', () => {
  const sentence = 'Flexion 95°, extension 5°.';
  const reviewFlags = [
    {
      reason: 'number_not_in_transcript',
      section: 'objective',
      sentence,
      text: '5°',
    },
  ];
  const listLocations = sections =>
    listOpenFlags(buildNote({ reviewFlags, ...sections })).map(
      flag => flag.location,
    );

  test('locates a value as a whole number', () => {
    expect(listLocations({ objective: sentence })).toEqual([
      { section: 'objective', start: 23, end: 25 },
    ]);
  });

  test('follows a moved sentence', () => {
    expect(listLocations({ plan: sentence })).toMatchObject([
      { section: 'plan' },
    ]);
  });

  test('stays open when another word of the sentence is edited', () => {
    expect(
      listLocations({ objective: 'R knee flexion 95°, extension 5°.' }),
    ).toHaveLength(1);
  });

  test('closes when the value is changed', () => {
    expect(listLocations({ objective: 'Flexion 95°, extension 15°.' })).toEqual(
      [],
    );
  });
});
