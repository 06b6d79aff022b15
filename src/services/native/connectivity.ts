import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../../utils/emitter';
import type { ConnectivityService } from '../platform';

export function createNativeConnectivityService(): ConnectivityService {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The library would poll a Google address. Sync's own requests show whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isOnline !== (isConnected ?? true)) {
      isOnline = !isOnline;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
