import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';

const BUILD_TIMEOUT_MS = 900_000;
const API_URL = 'https://api.curbnote.example';
const HERMESC_DIRECTORY = { darwin: 'osx-bin', linux: 'linux64-bin' }[
  process.platform
];
const outputDirectory = mkdtempSync(join(tmpdir(), 'curbnote-native-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readPackage(name) {
  return JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
}

function runNode(...args) {
  const env = {
    ...process.env,
    NODE_ENV: undefined,
    CURBNOTE_API_URL: API_URL,
  };
  return execFileSync(process.execPath, args, {
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function buildBundle(platform, entryFile, isDevelopment) {
  const path = join(outputDirectory, `${platform}-${isDevelopment}.js`);
  runNode(
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--dev=${isDevelopment}`,
    '--minify=false',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
  );
  return {
    path,
    code: readFileSync(path, 'utf8'),
    sources: JSON.parse(readFileSync(`${path}.map`, 'utf8')).sources,
  };
}

test('every dependency with native code autolinks on both platforms', () => {
  const linked = JSON.parse(
    runNode('node_modules/react-native/cli.js', 'config'),
  ).dependencies;
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      readdirSync(join('node_modules', name)).some(file =>
        file.endsWith('.podspec'),
      ) && name !== 'react-native',
  );

  expect(
    nativePackages.filter(
      name => !(linked[name]?.platforms.ios && linked[name]?.platforms.android),
    ),
  ).toEqual([]);
});

test.each(['android', 'ios'])(
  'codegen accepts every module specification on %s',
  platform => {
    const directory = join(outputDirectory, `codegen-${platform}`);
    const specificationNames = Object.keys(dependencies)
      .map(name => readPackage(name).codegenConfig)
      .filter(config => config?.name && !config.includesGeneratedCode)
      .map(config => config.name);

    runNode(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '-p',
      '.',
      '-t',
      platform,
      '-o',
      directory,
    );

    const paths = readdirSync(directory, { recursive: true }).join();
    expect(specificationNames.filter(name => !paths.includes(name))).toEqual(
      [],
    );
  },
  BUILD_TIMEOUT_MS,
);

describe.each(['android', 'ios'])('%s', platform => {
  let bundle;

  beforeAll(() => {
    bundle = buildBundle(platform, 'index.js', false);
  }, BUILD_TIMEOUT_MS);

  test(
    'the release bundle compiles to Hermes bytecode',
    () => {
      execFileSync(
        `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
        ['-w', '-emit-binary', '-out', `${bundle.path}.hbc`, bundle.path],
      );

      expect(statSync(`${bundle.path}.hbc`).size).toBeGreaterThan(0);
    },
    BUILD_TIMEOUT_MS,
  );

  test('the release bundle has no development module', () => {
    const isDevelopmentModule = path =>
      /^\/(dev|test)\/|\/(react-native-web|react-dom|sql\.js)\//.test(
        path.replace(process.cwd(), ''),
      );

    expect(bundle.sources.filter(isDevelopmentModule)).toEqual([]);
  });

  test('the release bundle has no test login', () => {
    expect(bundle.code.includes('cedarvalley')).toBe(false);
  });

  test('the release bundle has the configured API address', () => {
    expect(bundle.code.includes(API_URL)).toBe(true);
  });
});

test(
  'the debug bundle builds, with the billing fake',
  () => {
    expect(buildBundle('android', 'dev/index.js', true).sources).toContainEqual(
      expect.stringContaining('dev/fakes/billing'),
    );
  },
  BUILD_TIMEOUT_MS,
);
