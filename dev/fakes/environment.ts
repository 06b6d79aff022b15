import type { AxiosAdapter } from 'axios';
import type { AppStatus, Clock } from '../../src/services/platform';
import { createEmitter } from '../../src/utils/emitter';

/** Outlives an app kill: localStorage in the preview, a Map in Jest. */
export interface FakeDisk {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface FakeEnvironmentOptions {
  /** "preview" has a DOM and the real server; "node" has neither unless `httpAdapter` reaches one. */
  host: 'preview' | 'node';
  apiUrl: string;
  disk: FakeDisk;
  httpAdapter: AxiosAdapter;
}

/** An observable value on the fake disk, such as a permission, that a test or the panel sets. */
export function createStoredValue<Value>(
  disk: FakeDisk,
  key: string,
  defaultValue: Value,
) {
  const changes = createEmitter<Value>();
  const stored = disk.getItem(key);
  let value: Value = stored === null ? defaultValue : JSON.parse(stored);
  return {
    get: () => value,
    set(nextValue: Value) {
      value = nextValue;
      disk.setItem(key, JSON.stringify(value));
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}

export type StoredValue<Value> = ReturnType<typeof createStoredValue<Value>>;

/** The simulated phone that every fake shares. */
export function createFakeEnvironment(options: FakeEnvironmentOptions) {
  const clockOffsetMs = createStoredValue(options.disk, 'clockOffsetMs', 0);
  const clock: Clock = { getTime: () => Date.now() + clockOffsetMs.get() };
  const appStatus = createStoredValue<AppStatus>(
    options.disk,
    'appStatus',
    'active',
  );
  appStatus.set('active');
  return {
    ...options,
    appStatus,
    clock,
    clockOffsetMs,
    advanceClock: (durationMs: number) =>
      clockOffsetMs.set(clockOffsetMs.get() + durationMs),
    isAirplaneMode: createStoredValue(options.disk, 'isAirplaneMode', false),
  };
}

export type FakeEnvironment = ReturnType<typeof createFakeEnvironment>;
