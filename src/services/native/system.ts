import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type {
  AppStateService,
  AppStatus,
  ClipboardService,
  HapticsService,
  LinkService,
} from '../platform';

function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const nativeAppState: AppStateService = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(toAppStatus(state)),
    );
    return () => subscription.remove();
  },
};

export const nativeClipboard: ClipboardService = {
  readText: () => Clipboard.getString(),
  writeText: text => Clipboard.setString(text),
};

export const nativeHaptics: HapticsService = { trigger: kind => trigger(kind) };

export const nativeLinks: LinkService = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
