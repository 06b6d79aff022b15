import { readFileSync } from 'node:fs';

const VOICE_MODULE =
  '@react-native-voice/voice/android/src/main/java/com/wenkesj/voice/VoiceModule.java';

const readPackageFile = path => readFileSync(`node_modules/${path}`, 'utf8');

test.each([
  ['react-native-sqlite-storage/platforms/android/build.gradle', 'jcenter()'],
  ['@react-native-voice/voice/android/build.gradle', 'jcenter()'],
  ['@react-native-voice/voice/android/build.gradle', 'com.android.support'],
  ['react-native-sqlite-storage/react-native.config.js', 'SQLite.xcodeproj'],
  [VOICE_MODULE, '"RCTVoice"'],
  [
    '@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec',
    'RCT-Folly',
  ],
  ['@bam.tech/react-native-image-resizer/ios/ImageResizer.mm', 'AssetsLibrary'],
  [
    'react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    '$options',
  ],
])('%s no longer contains %s', (path, text) => {
  expect(readPackageFile(path)).not.toContain(text);
});

test.each([
  [
    '@react-native-community/geolocation/ios/RNCGeolocation.mm',
    'pausesLocationUpdatesAutomatically',
  ],
  [
    '@react-native-voice/voice/ios/Voice/Voice.m',
    'requiresOnDeviceRecognition',
  ],
  [
    '@react-native-community/geolocation/android/src/main/java/com/reactnativecommunity/geolocation/AndroidLocationManager.java',
    'getAllProviders',
  ],
  [VOICE_MODULE, 'createOnDeviceSpeechRecognizer'],
])('%s contains %s', (path, text) => {
  expect(readPackageFile(path)).toContain(text);
});
