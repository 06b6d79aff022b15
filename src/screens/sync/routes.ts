import type { ScreenTable } from '../../navigation/screenTable';

export type SyncParamList = {
  Sync: undefined;
};

export const SYNC_SCREENS: ScreenTable<SyncParamList> = {};
