import type { ScreenTable } from '../../navigation/screenTable';
import SyncScreen from './SyncScreen';

export type SyncParamList = {
  Sync: undefined;
};

export const SYNC_SCREENS: ScreenTable<SyncParamList> = {
  Sync: { component: SyncScreen },
};
