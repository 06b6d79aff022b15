import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../../sync/SyncEngine';

const initialState: SyncStatus = {
  isSyncing: false,
  pendingCount: 0,
  failedCount: 0,
  replacedCount: 0,
  isRetrying: false,
  lastSyncedAt: null,
  downloadProgress: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (
      state,
      { payload }: PayloadAction<Partial<SyncStatus>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { syncStatusChanged } = syncSlice.actions;
