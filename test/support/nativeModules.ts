import BetterSqlite from 'better-sqlite3';
import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { bindLikeAndroid } from '../../dev/fakes/sqlite/binding';

/** Registers a native module. A method that `members` lacks is a mock that resolves to undefined. */
export function scriptNativeModule(name, members = {}) {
  NativeModules[name] = new Proxy(
    { getConstants: () => ({}), ...members },
    {
      get: (target, key) =>
        key in target || key === 'then'
          ? target[key]
          : (target[key] = jest.fn(async () => {})),
    },
  );
  return NativeModules[name];
}

function runStatement(database, { sql, params }) {
  try {
    const statement = database.prepare(sql);
    const parameters = bindLikeAndroid(sql, params);
    const rows = statement.reader
      ? statement.all(parameters)
      : (statement.run(parameters), []);
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

export function scriptSqliteModule() {
  const files = new Map();
  NativeModules.SQLite = {
    files,
    open({ name }, onSuccess) {
      files.set(name, files.get(name) ?? new BetterSqlite(':memory:'));
      setImmediate(onSuccess);
    },
    close: (_options, onSuccess) => setImmediate(onSuccess),
    delete: ({ path }, onSuccess, onError) =>
      setImmediate(files.delete(path) ? onSuccess : onError),
    backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
      const results = executes.map(statement =>
        runStatement(files.get(dbargs.dbname), statement),
      );
      setImmediate(() => onSuccess(results));
    },
  };
}

/** Every native module that the release entry point loads, for a phone with no connection. */
export function scriptAllNativeModules({ token, storedItems }) {
  scriptSqliteModule();
  scriptNativeModule('ReactNativeBiometrics', {
    isSensorAvailable: async () => ({ available: true, isDeviceSecure: true }),
    authenticateWithOptions: async () => ({ success: true }),
  });
  scriptNativeModule('BuildSettings', {
    getConstants: () => ({ hasMapsApiKey: false }),
  });
  scriptNativeModule('RNCNetInfo', {
    getCurrentState: async () => ({ type: 'none', isConnected: false }),
  });
  scriptNativeModule('RNFSManager', {
    RNFSCachesDirectoryPath: '/cache',
    RNFSDocumentDirectoryPath: '/documents',
    readDir: async () => [],
  });
  scriptNativeModule('RNGetRandomValues', {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  });
  scriptNativeModule('RNKeychainManager', {
    getGenericPasswordForOptions: async () =>
      token ? { password: token } : false,
  });
  scriptNativeModule('RNAsyncStorage', {
    legacy_multiGet: async keys =>
      keys.map(key => [key, storedItems[key] ?? null]),
  });
  [
    'CurbnoteTracking',
    'HtmlToPdf',
    'ImagePicker',
    'ImageResizer',
    'RNBackgroundFetch',
    'RNCClipboard',
    'RNCGeolocation',
    'RNDocumentPicker',
    'RNDocumentViewer',
    'RNHapticFeedback',
    'RNMapsAirModule',
    'RNSentry',
    'RNShare',
    'Voice',
  ].forEach(name => scriptNativeModule(name));
}
