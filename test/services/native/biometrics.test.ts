import { NativeModules } from 'react-native';

const nativeModule = {
  isSensorAvailable: jest.fn(),
  authenticateWithOptions: jest.fn(),
};
NativeModules.ReactNativeBiometrics = nativeModule;

const {
  createNativeBiometricsService,
} = require('../../../src/services/native/biometrics');

const biometrics = createNativeBiometricsService();
const prompt = { title: 'Unlock', subtitle: 'Private records' };

test.each([true, false])(
  'hasPasscode is %s from isDeviceSecure on a phone without biometrics',
  async isDeviceSecure => {
    nativeModule.isSensorAvailable.mockResolvedValue({
      available: false,
      isDeviceSecure,
    });

    expect(await biometrics.hasPasscode()).toBe(isDeviceSecure);
  },
);

test('authenticate offers the passcode as a fallback', async () => {
  nativeModule.authenticateWithOptions.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(prompt)).toBe(true);
  expect(nativeModule.authenticateWithOptions).toHaveBeenCalledWith({
    ...prompt,
    allowDeviceCredentials: true,
  });
});

test('a cancelled prompt resolves to false', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  nativeModule.authenticateWithOptions.mockRejectedValue({
    code: 'USER_CANCEL',
  });

  expect(await biometrics.authenticate(prompt)).toBe(false);
});
