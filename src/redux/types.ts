import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/client';
import type { DeviceServices } from '../services';
import type { Session } from '../session/openSession';
import type { RootState } from './rootReducer';

/** The thunks' extra argument. The token is kept here, outside the store. */
export interface Runtime {
  readonly services: DeviceServices;
  readonly api: ApiClient;
  token: string | null;
  session: Session | null;
}

export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Runtime,
  UnknownAction
>;
