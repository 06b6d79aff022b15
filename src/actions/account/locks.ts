import { Mutex } from 'async-mutex';
import type { Runtime } from '../../redux/types';

interface Locks {
  /** Held while a session opens or closes, and while the keychain changes. */
  session: Mutex;
  /** Held during a request for the profile, so that replies apply in order. */
  profile: Mutex;
}

const locksByRuntime = new WeakMap<Runtime, Locks>();

export function getLocks(runtime: Runtime): Locks {
  const locks = locksByRuntime.get(runtime) ?? {
    session: new Mutex(),
    profile: new Mutex(),
  };
  locksByRuntime.set(runtime, locks);
  return locks;
}
