import { findInviteCode } from '../../domain/invites';
import type { DeviceServices } from '../../services';
import { createEmitter } from '../../utils/emitter';

// Stored, because fetching the sign-in code from a mail app may get this app killed.
const STORAGE_KEY = 'pendingInviteCode';

function createInviteLinkStore({
  crashReporter,
  links,
  storage,
}: DeviceServices) {
  const changes = createEmitter();
  let pendingCode: string | null = null;

  function receiveText(text: string | null): void {
    const code = text && findInviteCode(text);
    if (code) {
      pendingCode = code;
      storage.setItem(STORAGE_KEY, code).catch(crashReporter.report);
      changes.emit();
    }
  }

  links.subscribe(receiveText);
  Promise.all([storage.getItem(STORAGE_KEY), links.getInitialUrl()])
    .then(texts => texts.forEach(receiveText))
    .catch(crashReporter.report);

  return {
    subscribe: changes.subscribe,
    /** Returns the pending code once. */
    takeCode(): string | null {
      const code = pendingCode;
      if (code) {
        pendingCode = null;
        storage.removeItem(STORAGE_KEY).catch(crashReporter.report);
      }
      return code;
    },
  };
}

type InviteLinkStore = ReturnType<typeof createInviteLinkStore>;

const stores = new WeakMap<DeviceServices, InviteLinkStore>();

/** One per process, so that the URL that launched the app is handled once. */
export function getInviteLinkStore(services: DeviceServices): InviteLinkStore {
  const store = stores.get(services) ?? createInviteLinkStore(services);
  stores.set(services, store);
  return store;
}
