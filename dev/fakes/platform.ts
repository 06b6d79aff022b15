import { AxiosError, type AxiosAdapter } from 'axios';
import type { DeviceServices } from '../../src/services';
import type { HapticKind } from '../../src/services/platform';
import { createEmitter } from '../../src/utils/emitter';
import { createStoredValue, type FakeEnvironment } from './environment';

export interface SharedItem {
  fileName: string | null;
  mime: string;
  content: string;
}

function createHttpAdapter({
  httpAdapter,
  isAirplaneMode,
}: FakeEnvironment): AxiosAdapter {
  function assertOnline() {
    if (isAirplaneMode.get()) {
      throw new AxiosError('airplane mode is on', AxiosError.ERR_NETWORK);
    }
  }
  return async config => {
    assertOnline();
    const response = await httpAdapter(config);
    assertOnline();
    return response;
  };
}

function createLinks() {
  const incomingUrls = createEmitter<string>();
  const links = {
    openedUrls: [] as string[],
    /** URL prefixes that no installed app handles. */
    unsupportedPrefixes: [] as string[],
    initialUrl: null as string | null,
    async openUrl(url: string) {
      if (links.unsupportedPrefixes.some(prefix => url.startsWith(prefix))) {
        throw new Error('no app handles the URL');
      }
      links.openedUrls.push(url);
    },
    openSystemSettings: async () => {
      links.openedUrls.push('app-settings:');
    },
    getInitialUrl: async () => links.initialUrl,
    subscribe: incomingUrls.subscribe,
    receiveUrl: incomingUrls.emit,
  };
  return links;
}

function createShare() {
  const sharedItems: SharedItem[] = [];
  const shareItem = async (item: SharedItem) => {
    sharedItems.push(item);
  };
  return {
    sharedItems,
    shareText: (content: string) =>
      shareItem({ fileName: null, mime: 'text/plain', content }),
    shareFile: shareItem,
    /** Keeps the HTML, since only the phone renders it to PDF. */
    sharePdf: ({ fileName, html }: { fileName: string; html: string }) =>
      shareItem({ fileName, mime: 'text/html', content: html }),
    removeSharedFiles: async () => {},
  };
}

export function createFakePlatformServices(environment: FakeEnvironment) {
  const { appStatus, disk, isAirplaneMode } = environment;
  const clipboardText = createStoredValue(disk, 'clipboard', '');
  const triggeredKinds: HapticKind[] = [];
  const haptics = {
    triggeredKinds,
    trigger(kind: HapticKind) {
      triggeredKinds.push(kind);
    },
  };
  return {
    config: {
      apiUrl: environment.apiUrl,
      appVersion: '1.0',
      sentryDsn: null,
      isMapAvailable: true as boolean,
    },
    appState: { getStatus: appStatus.get, subscribe: appStatus.subscribe },
    clipboard: {
      readText: async () => clipboardText.get(),
      writeText: clipboardText.set,
    },
    clock: environment.clock,
    connectivity: {
      isOnline: () => !isAirplaneMode.get(),
      subscribe: listener => isAirplaneMode.subscribe(isOn => listener(!isOn)),
    },
    haptics,
    httpAdapter: createHttpAdapter(environment),
    keychain: {
      readToken: async () => disk.getItem('keychain:token'),
      writeToken: async token => disk.setItem('keychain:token', token),
      clearToken: async () => disk.removeItem('keychain:token'),
    },
    links: createLinks(),
    share: createShare(),
    storage: {
      getItem: async key => disk.getItem(`storage:${key}`),
      setItem: async (key, value) => disk.setItem(`storage:${key}`, value),
      removeItem: async key => disk.removeItem(`storage:${key}`),
    },
  } satisfies Partial<DeviceServices>;
}
