import { AppState, Linking } from 'react-native';
import { scriptNativeModule } from '../../support/nativeModules';

const nativeHapticsModule = scriptNativeModule('RNHapticFeedback');
const nativeClipboardModule = scriptNativeModule('RNCClipboard');
const {
  nativeAppState,
  nativeClipboard,
  nativeHaptics,
  nativeLinks,
} = require('../../../src/services/native/system');

test('an unknown app state is not active', () => {
  AppState.currentState = 'unknown';

  expect(nativeAppState.getStatus()).toBe('inactive');
});

test('a haptic failure does not reach the caller', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  nativeHapticsModule.trigger.mockImplementation(() => {
    throw new Error('no motor');
  });

  expect(() => nativeHaptics.trigger('selection')).not.toThrow();
});

test('copied text reaches the system clipboard', () => {
  nativeClipboard.writeText('K7QM4XRD');

  expect(nativeClipboardModule.setString).toHaveBeenCalledWith('K7QM4XRD');
});

test('an incoming link reaches the listener', () => {
  const listener = jest.fn();
  nativeLinks.subscribe(listener);

  Linking.addEventListener.mock.calls[0][1]({
    url: 'curbnote://invite/K7QM4XRD',
  });

  expect(listener).toHaveBeenCalledWith('curbnote://invite/K7QM4XRD');
});
