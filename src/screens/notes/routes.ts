import type { ScreenTable } from '../../navigation/screenTable';

export type NoteParamList = {
  Recorder: { visitId: string };
  Note: { visitId: string };
};

export const NOTE_SCREENS: ScreenTable<NoteParamList> = {};
