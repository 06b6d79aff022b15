import { SLIDE_UP, type ScreenTable } from '../../navigation/screenTable';
import NoteScreen from './NoteScreen';
import RecorderScreen from './RecorderScreen';

export type NoteParamList = {
  Recorder: { visitId: string };
  /** `isTyping` opens the editor even when the note has no text yet. */
  Note: { visitId: string; isTyping?: boolean };
};

export const NOTE_SCREENS: ScreenTable<NoteParamList> = {
  Recorder: { component: RecorderScreen, options: SLIDE_UP },
  Note: { component: NoteScreen },
};
