import { deriveId } from '../ids';
import type { Note, Unstamped, User, Visit } from '../records';

export const SECTIONS = [
  'subjective',
  'objective',
  'assessment',
  'plan',
] as const;
export const MAX_RECORDING_SEC = 3600;

export type Section = (typeof SECTIONS)[number];
export type SectionTexts = Record<Section, string>;
export type NoteContent = Unstamped<Note>;
export type ReviewFlag = Note['reviewFlags'][number];
export type Suggestion = Note['suggestions'][number];
export type Signer = Pick<Note, 'signerName' | 'signerCredentials'>;

export interface TypedText {
  text: string;
  /** What the input showed before the user typed `text`. */
  baseText: string;
}

export function buildSectionTexts(
  getText: (section: Section) => string,
): SectionTexts {
  return Object.fromEntries(
    SECTIONS.map(section => [section, getText(section)]),
  ) as SectionTexts;
}

export function buildEmptyNote(visit: Visit): NoteContent {
  return {
    id: deriveId('note', visit.clinicianId, visit.appointmentId),
    visitId: visit.id,
    authorId: visit.clinicianId,
    status: 'draft',
    transcript: '',
    ...buildSectionTexts(() => ''),
    signedAt: null,
    signerName: null,
    signerCredentials: null,
    cptCodes: null,
    icdCodes: null,
    recordedSec: 0,
    draftedLength: 0,
    isDraftMalformed: false,
    sentences: [],
    reviewFlags: [],
    suggestions: [],
  };
}

/** Whether the visit belongs on the list of notes to sign for as long as it has no note. */
export function isNoteExpected(visit: Visit): boolean {
  return visit.phase === 'done' && !visit.notSeenReason && !visit.isNoteSkipped;
}

export function listEmptySections(note: SectionTexts): Section[] {
  return SECTIONS.filter(section => !note[section].trim());
}

export function hasSectionText(note: SectionTexts): boolean {
  return listEmptySections(note).length < SECTIONS.length;
}

export function getUndraftedTranscript(note: NoteContent): string {
  return note.status === 'draft'
    ? ''
    : note.transcript.slice(note.draftedLength).trim();
}

/** Text that does not end a sentence gets a line break, so that it does not run into `addition`. */
export function appendText(text: string, addition: string): string {
  const separator = /[.!?]\s*$/.test(text) ? ' ' : '\n';
  return [text.trimEnd(), addition.trim()].filter(Boolean).join(separator);
}

/**
 * Stores what the user typed over `baseText`. Text that reached the section in the meantime, from
 * a draft or another phone, becomes a suggestion.
 */
export function applyTyping(
  note: NoteContent,
  section: Section,
  { text, baseText }: TypedText,
): NoteContent {
  const storedText = note[section];
  const unseenText = storedText.startsWith(baseText.trimEnd())
    ? storedText.slice(baseText.trimEnd().length).trim()
    : storedText.trim();
  return {
    ...note,
    [section]: text,
    suggestions:
      unseenText && storedText !== text
        ? [...note.suggestions, { section, text: unseenText }]
        : note.suggestions,
  };
}

/** What the phone shows until the server, which applies the same rule, has set the signer. */
export function getSigner(user: User): Signer {
  return {
    signerName: user.displayName || user.email,
    signerCredentials:
      user.credentials || (user.discipline === 'other' ? '' : user.discipline),
  };
}

/** "Dana Whitfield, PT" */
export function formatSigner({
  signerName,
  signerCredentials,
}: Signer): string {
  return [signerName, signerCredentials].filter(Boolean).join(', ');
}
