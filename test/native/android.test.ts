import { XMLParser } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

const parseXml = path =>
  parser.parse(readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8'), true);
const { manifest } = parseXml('AndroidManifest.xml');
const { application } = manifest;
const libraryManifests = Object.keys(dependencies)
  .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(path => existsSync(path))
  .map(path => parser.parse(readFileSync(path, 'utf8')).manifest);

test('the manifest requests only the permissions that the app uses', () => {
  const requested = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));

  expect(requested.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
  ]);
});

test('libraries add only permissions that need no prompt', () => {
  const declaredNames = manifest['uses-permission'].map(({ name }) => name);
  const addedNames = libraryManifests
    .flatMap(library => library['uses-permission'] ?? [])
    .filter(({ name }) => !declaredNames.includes(name))
    .map(({ name }) => name.replace('android.permission.', ''));

  expect([...new Set(addedNames)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('the libraries’ file providers have distinct authorities', () => {
  const authorities = libraryManifests
    .flatMap(library => library.application?.provider ?? [])
    .map(provider => provider.authorities);

  expect(authorities.sort()).toEqual([
    '${applicationId}.fileprovider',
    '${applicationId}.imagepickerprovider',
    '${applicationId}.rnshare.fileprovider',
  ]);
});

test('the tracking service is private and of type location', () => {
  expect(application.service).toMatchObject({
    exported: 'false',
    foregroundServiceType: 'location',
  });
});

test.each([
  application.name,
  application.activity.name,
  application.service.name,
])('the class %s exists', name => {
  expect(
    existsSync(
      `${MAIN_DIRECTORY}/java/com/curbnote/app${name.replaceAll('.', '/')}.kt`,
    ),
  ).toBe(true);
});

test('speech recognizers are visible to the app', () => {
  expect(manifest.queries.intent.map(intent => intent.action.name)).toContain(
    'android.speech.RecognitionService',
  );
});

test('invite links open the app', () => {
  expect(
    application.activity['intent-filter'].map(filter => filter.data),
  ).toContainEqual({ scheme: 'curbnote', host: 'invite' });
});

test('the maps key comes from a build property', () => {
  expect(application['meta-data']).toEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${mapsApiKey}',
  });
});

test('backup is off', () => {
  expect(application.allowBackup).toBe('false');
});

test('device transfer excludes the database and files', () => {
  const rules = parseXml(`res/${application.dataExtractionRules.slice(1)}.xml`)[
    'data-extraction-rules'
  ];

  expect(rules['device-transfer'].exclude.map(rule => rule.domain)).toEqual(
    expect.arrayContaining(['database', 'file', 'sharedpref']),
  );
});

test('every resource file is well-formed XML', () => {
  const paths = readdirSync(`${MAIN_DIRECTORY}/res`, {
    recursive: true,
  }).filter(path => path.endsWith('.xml'));

  expect(() => paths.forEach(path => parseXml(`res/${path}`))).not.toThrow();
});

test('no signing key is committed', () => {
  expect(
    execFileSync('git', ['ls-files', '*.keystore', '*.jks', '*.p12'], {
      encoding: 'utf8',
    }),
  ).toBe('');
});
