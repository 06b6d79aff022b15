import { z } from 'zod';
import { LIMITS } from '../../api/generated/limits';
import {
  appendText,
  buildSectionTexts,
  hasSectionText,
  SECTIONS,
  type NoteContent,
  type ReviewFlag,
  type SectionTexts,
  type Suggestion,
} from './note';
import {
  hasUnknownPlaceholder,
  restoreIdentifiers,
  type Redaction,
} from './redaction';

export type Draft = SectionTexts &
  Pick<NoteContent, 'sentences' | 'reviewFlags' | 'isDraftMalformed'>;

const REVIEW_REASONS = [
  'number_not_in_transcript',
  'side_not_in_transcript',
  'negation_not_in_transcript',
  'value_missing_from_draft',
  'self_correction',
  'ambiguous_number',
  'negation_scope',
  'implausible_vital',
  'do_not_use_abbreviation',
] as const satisfies ReviewFlag['reason'][];

export function buildMalformedDraft(transcript: string): Draft {
  return {
    ...buildSectionTexts(section =>
      section === 'subjective' ? transcript : '',
    ),
    sentences: [],
    reviewFlags: [],
    isDraftMalformed: true,
  };
}

/** The draft in a reply of /notes/draft, with identifiers restored, or null when it is malformed. */
export function parseDraft(reply: unknown, redaction: Redaction): Draft | null {
  const text = z
    .string()
    .max(LIMITS.Note.subjective.maxLength)
    .refine(value => !hasUnknownPlaceholder(value, redaction))
    .transform(value => restoreIdentifiers(value, redaction));
  const { data } = z
    .object({
      subjective: text,
      objective: text,
      assessment: text,
      plan: text,
      sentences: z.array(z.object({ text, sourceText: text })).default([]),
      reviewFlags: z
        .array(
          z.object({
            reason: z.enum(REVIEW_REASONS),
            section: z.enum(SECTIONS).nullable(),
            sentence: text,
            text,
          }),
        )
        .default([]),
    })
    .safeParse(reply);
  return data && hasSectionText(data)
    ? { ...data, isDraftMalformed: false }
    : null;
}

/**
 * Adds the draft of the note's undrafted transcript. A section that differs from `baseSections`,
 * its text when the draft was requested, keeps the typing and gets a suggestion instead.
 */
export function applyDraft(
  note: NoteContent,
  draft: Draft,
  baseSections: SectionTexts,
): NoteContent {
  const typedSections = SECTIONS.filter(
    section => note[section].trim() && note[section] !== baseSections[section],
  );
  return {
    ...note,
    ...buildSectionTexts(section =>
      typedSections.includes(section)
        ? note[section]
        : appendText(note[section], draft[section]),
    ),
    status: 'draft',
    draftedLength: note.transcript.length,
    isDraftMalformed: draft.isDraftMalformed,
    sentences: [...note.sentences, ...draft.sentences],
    reviewFlags: [...note.reviewFlags, ...draft.reviewFlags],
    suggestions: [
      ...note.suggestions,
      ...typedSections
        .filter(section => draft[section].trim())
        .map(section => ({ section, text: draft[section] })),
    ],
  };
}

export function removeSuggestion(
  note: NoteContent,
  { section, text }: Suggestion,
): NoteContent {
  return {
    ...note,
    suggestions: note.suggestions.filter(
      other => other.section !== section || other.text !== text,
    ),
  };
}

export function acceptSuggestion(
  note: NoteContent,
  suggestion: Suggestion,
): NoteContent {
  return {
    ...removeSuggestion(note, suggestion),
    [suggestion.section]: appendText(note[suggestion.section], suggestion.text),
  };
}
