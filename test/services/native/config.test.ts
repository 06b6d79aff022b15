import { Platform } from 'react-native';
import {
  buildAppConfig,
  getReleaseApiUrl,
} from '../../../src/services/native/config';
import { scriptNativeModule } from '../../support/nativeModules';

test.each(['', 'http://api.curbnote.example'])(
  'a release build refuses the API address "%s"',
  apiUrl => {
    process.env.CURBNOTE_API_URL = apiUrl;

    expect(getReleaseApiUrl).toThrow('https://');
  },
);

test('a trailing slash is removed from the API address', () => {
  process.env.CURBNOTE_API_URL = 'https://api.curbnote.example/';

  expect(getReleaseApiUrl()).toBe('https://api.curbnote.example');
});

test.each([
  ['android', false],
  ['ios', true],
])('without a maps key, isMapAvailable on %s is %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  scriptNativeModule('BuildSettings', {
    getConstants: () => ({ hasMapsApiKey: false }),
  });

  expect(buildAppConfig('https://api.curbnote.example').isMapAvailable).toBe(
    expected,
  );
});
