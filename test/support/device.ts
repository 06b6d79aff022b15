import { createFakeServices } from '../../dev/fakes';
import { createNodeSqlite } from '../../dev/fakes/sqlite/nodeSqlite';
import { completeSignIn } from '../../src/actions/auth/sessionActions';
import { getApplication } from '../../src/application';
import { InMemoryServer } from '../server/InMemoryServer';
import { buildUser } from './factories';

const runningDevices = new Set();

afterEach(() => Promise.all([...runningDevices].map(device => device.stop())));

function createMemoryDisk() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

/**
 * The app without its UI, on fakes, real SQLite and the in-memory server. `user: null` starts
 * signed out. `device.relaunch()` gives a new process on the same disk.
 */
export async function createDevice({
  server = new InMemoryServer(),
  user = buildUser(),
  disk = createMemoryDisk(),
  sqlite = createNodeSqlite(),
  MapView = () => null,
} = {}) {
  const fakes = createFakeServices({
    host: 'node',
    apiUrl: 'https://api.curbnote.example',
    disk,
    httpAdapter: server.adapter,
    sqlite,
    MapView,
  });
  const { store, runtime, ready } = getApplication(fakes);
  await ready;
  if (user) {
    await store.dispatch(completeSignIn(server.createToken(user), user));
  }
  const device = {
    fakes,
    server,
    store,
    dispatch: store.dispatch,
    get user() {
      return store.getState().auth.user;
    },
    get session() {
      return runtime.session;
    },
    async stop() {
      runningDevices.delete(device);
      await runtime.session?.close();
    },
    async relaunch() {
      await device.stop();
      return createDevice({ server, user: null, disk, sqlite, MapView });
    },
  };
  runningDevices.add(device);
  return device;
}
