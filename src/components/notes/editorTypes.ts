import type { NoteContent, Section } from '../../domain/notes/note';
import type { TextSpan } from '../../domain/notes/tokens';

/** Saves the typing so far, then applies `change` to the stored note. */
export type ChangeNote = (change: (note: NoteContent) => NoteContent) => void;

/** The section that has the keyboard, and the text to select when it gets it. */
export interface EditTarget {
  section: Section;
  selection?: TextSpan;
}
