import { NativeModules } from 'react-native';

const DSN = 'https://key@sentry.curbnote.example/1';
const PATIENT_TEXT = 'Walter Okafor, born 1952-03-04, MRN 204817';
const PATIENT_PATTERN = /Walter|Okafor|1952-03-04|MRN/;

const nativeModule = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  closeNativeSdk: async () => {},
  fetchNativeRelease: async () => ({ id: 'app', version: '1.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { model: 'iPhone17,1', name: 'Walter’s iPhone' } },
    breadcrumbs: [{ message: PATIENT_TEXT }],
  }),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking() {},
  setContext() {},
  setExtra() {},
  setTag() {},
};
NativeModules.RNSentry = nativeModule;
// In development the SDK asks Metro to symbolicate each event.
global.__DEV__ = false;

const Sentry = require('@sentry/react-native');
const {
  createNativeCrashReporter,
} = require('../../../src/services/native/crashReporter');

async function captureEnvelopes(reportError) {
  nativeModule.captureEnvelope.mockClear();
  reportError(createNativeCrashReporter(DSN));
  await Sentry.flush();
  return nativeModule.captureEnvelope.mock.calls
    .map(([envelope]) => Buffer.from(envelope, 'base64').toString())
    .join('\n');
}

afterEach(() => Sentry.close());

test('without a DSN the SDK does not start', () => {
  createNativeCrashReporter(null).report(new Error());

  expect(Sentry.getClient()).toBeUndefined();
});

test('a report has the error type, its stack and the phone model', async () => {
  const envelopes = await captureEnvelopes(reporter =>
    reporter.report(new TypeError(PATIENT_TEXT)),
  );

  expect(envelopes).toMatch(/iPhone17,1.*"type":"TypeError".*"lineno":\d+/);
});

test.each([
  ['a message', new Error(PATIENT_TEXT)],
  ['a multi-line message', new Error(`failed\n    at ${PATIENT_TEXT}`)],
  ['a cause', new Error('failed', { cause: new Error(PATIENT_TEXT) })],
  ['an error name', Object.assign(new Error(), { name: PATIENT_TEXT })],
  ['a thrown string', PATIENT_TEXT],
  ['a thrown record', { name: 'Okafor', dob: '1952-03-04', MRN: '204817' }],
])('patient data in %s does not reach the report', async (_name, error) => {
  const envelopes = await captureEnvelopes(reporter => {
    Sentry.addBreadcrumb({ message: PATIENT_TEXT });
    Sentry.setExtra('patient', PATIENT_TEXT);
    reporter.report(error);
  });

  expect(envelopes).toContain('"exception"');
  expect(envelopes).not.toMatch(PATIENT_PATTERN);
});

test('the native SDK, which bypasses beforeSend, collects no breadcrumbs', async () => {
  await captureEnvelopes(() => Sentry.addBreadcrumb({ message: PATIENT_TEXT }));

  expect(nativeModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
  });
  expect(nativeModule.addBreadcrumb).not.toHaveBeenCalled();
});
