import { configureStore, type Store } from '@reduxjs/toolkit';
import {
  handleUnauthorized,
  restoreSession,
} from './actions/auth/sessionActions';
import { createApiClient } from './api/client';
import { rootReducer, type RootState } from './redux/rootReducer';
import type { AppDispatch, Runtime } from './redux/types';
import type { DeviceServices } from './services';

export interface Application {
  store: Store<RootState> & { dispatch: AppDispatch };
  runtime: Runtime;
  /** Resolves when the stored sign-in, if any, has been restored. */
  ready: Promise<void>;
}

function createApplication(services: DeviceServices): Application {
  const runtime: Runtime = {
    services,
    token: null,
    session: null,
    api: createApiClient({
      baseUrl: services.config.apiUrl,
      adapter: services.httpAdapter,
      getToken: () => runtime.token,
      onUnauthorized: error => {
        store.dispatch(handleUnauthorized(error));
      },
    }),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: runtime } }),
  });
  return { store, runtime, ready: store.dispatch(restoreSession()) };
}

const applications = new WeakMap<DeviceServices, Application>();

/** One per process: Android remounts the UI, and runs background tasks, in the same JavaScript runtime. */
export function getApplication(services: DeviceServices): Application {
  const application = applications.get(services) ?? createApplication(services);
  applications.set(services, application);
  return application;
}
