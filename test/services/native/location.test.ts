const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ANDROID_API_LEVEL = 36;
const RESPONSE = {
  coords: { latitude: 39.29, longitude: -76.58, accuracy: 5 },
  timestamp: 1000,
  mocked: true,
};

/** The adapter and the library's own JavaScript, over scripted native modules. */
function loadService(platform, grantedPermissions = []) {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    PermissionsAndroid,
    Platform,
  } = require('react-native');
  const geolocation = Object.fromEntries(
    [
      'setConfiguration',
      'requestAuthorization',
      'getCurrentPosition',
      'startObserving',
      'stopObserving',
      'addListener',
      'removeListeners',
    ].map(name => [name, jest.fn()]),
  );
  const tracking = { start: jest.fn(async () => {}), stop: jest.fn() };
  Object.assign(NativeModules, {
    RNCGeolocation: geolocation,
    CurbnoteTracking: tracking,
  });
  Platform.OS = platform;
  Object.defineProperty(Platform, 'Version', { value: ANDROID_API_LEVEL });
  PermissionsAndroid.request = jest.fn(async () => 'never_ask_again');
  PermissionsAndroid.check = async name => grantedPermissions.includes(name);
  PermissionsAndroid.requestMultiple = jest.fn(async () => ({}));
  const {
    createNativeLocationService,
  } = require('../../../src/services/native/location');
  return {
    service: createNativeLocationService(),
    listener: { onFix: jest.fn(), onError: jest.fn() },
    emit: (name, body) => DeviceEventEmitter.emit(name, body),
    requestPermission: PermissionsAndroid.request,
    requestPermissions: PermissionsAndroid.requestMultiple,
    geolocation,
    tracking,
  };
}

afterEach(() => jest.useRealTimers());

test.each([
  [[FINE, COARSE], 'precise'],
  [[COARSE], 'approximate'],
  [[], 'denied'],
])('Android grants %j give %s access', async (granted, expected) => {
  expect(await loadService('android', granted).service.requestAccess()).toBe(
    expected,
  );
});

test('getAccess does not prompt on Android', async () => {
  const { service, requestPermissions } = loadService('android');

  await service.getAccess();

  expect(requestPermissions).not.toHaveBeenCalled();
});

test.each([
  ['getAccess', true],
  ['requestAccess', false],
])(
  '%s on iOS sets skipPermissionRequests=%s',
  async (method, skipPermissionRequests) => {
    const { service, geolocation } = loadService('ios');
    geolocation.requestAuthorization.mockImplementation(succeed => succeed());

    await service[method]();

    expect(geolocation.setConfiguration).toHaveBeenLastCalledWith(
      expect.objectContaining({ skipPermissionRequests }),
    );
  },
);

test('an iOS refusal gives denied access', async () => {
  const { service, geolocation } = loadService('ios');
  geolocation.requestAuthorization.mockImplementation((_succeed, fail) =>
    fail({ code: 1 }),
  );

  expect(await service.requestAccess()).toBe('denied');
});

test('a fix keeps its timestamp and its mocked flag', async () => {
  const { service, listener, emit } = loadService('ios');
  await service.startWatch(listener);

  emit('geolocationDidChange', RESPONSE);

  expect(listener.onFix).toHaveBeenCalledWith({
    lat: 39.29,
    lng: -76.58,
    accuracyM: 5,
    timeMs: 1000,
    isMocked: true,
  });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
])('watch error code %d is %s', async (code, expected) => {
  const { service, listener, emit } = loadService('ios');
  await service.startWatch(listener);

  emit('geolocationError', { code });

  expect(listener.onError).toHaveBeenCalledWith(expected);
});

test('Android does not watch when the foreground service is refused', async () => {
  const { service, listener, geolocation, tracking } = loadService('android');
  tracking.start.mockRejectedValue(new Error('service_not_started'));

  await expect(service.startWatch(listener)).rejects.toThrow(
    'service_not_started',
  );
  expect(geolocation.startObserving).not.toHaveBeenCalled();
});

test('Android watches when notifications are refused', async () => {
  const { service, listener, geolocation } = loadService('android');

  await service.startWatch(listener);

  expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
});

test('a restarted watch does not request notifications again', async () => {
  const { service, listener, requestPermission } = loadService('android');
  await service.startWatch(listener);
  service.stopWatch();

  await service.startWatch(listener);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('stopWatch stops the updates and the Android service', async () => {
  const { service, listener, geolocation, tracking } = loadService('android');
  await service.startWatch(listener);

  service.stopWatch();

  expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
  expect(tracking.stop).toHaveBeenCalledTimes(1);
});

test('getCurrentFix gives null when the native module never answers', async () => {
  const { service } = loadService('android');
  jest.useFakeTimers();

  const fix = service.getCurrentFix({ isPrecise: false });
  jest.runAllTimers();

  expect(await fix).toBeNull();
});
