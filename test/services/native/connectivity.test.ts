import { DeviceEventEmitter } from 'react-native';
import { scriptNativeModule } from '../../support/nativeModules';

scriptNativeModule('RNCNetInfo', {
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});
const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation();
const connectivity =
  require('../../../src/services/native/connectivity').createNativeConnectivityService();

const emitState = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'other',
    isConnected,
  });

beforeEach(() => emitState(true));

test('listeners hear each change once', () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);

  [false, false, true].forEach(emitState);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an unknown state counts as online', () => {
  [false, null].forEach(emitState);

  expect(connectivity.isOnline()).toBe(true);
});

test('no reachability address is polled', () => {
  expect(fetchSpy).not.toHaveBeenCalled();
});
