// What can be checked of the phone builds with no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { relative } from 'node:path';

const OUT = 'build/phone';
const HOST = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const run = (command, ...options) =>
  execFileSync(command, options, { encoding: 'utf8', maxBuffer: 2 ** 28 });
const reactNative = (...options) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...options);

const nativeLibraries = Object.keys(
  readJson('package.json').dependencies,
).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);
const linked = JSON.parse(reactNative('config')).dependencies;

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundle = `${OUT}/${platform}.js`;
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    '--sourcemap-output',
    `${bundle}.map`,
  );
  run(
    `node_modules/hermes-compiler/hermesc/${HOST}/hermesc`,
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  );

  const sources = readJson(`${bundle}.map`).sources.map(source =>
    relative('.', source),
  );
  assert.deepEqual(
    sources.filter(source =>
      /^(dev|test|bench)[\\/]|react-native-web|wa-sqlite/.test(source),
    ),
    [],
    `The ${platform} bundle holds development code`,
  );
  assert.deepEqual(
    nativeLibraries.filter(name => !linked[name]?.platforms[platform]),
    [],
    `Autolinking misses a library on ${platform}`,
  );
  reactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    `${OUT}/codegen`,
  );
  console.log(
    `${platform}: ${sources.length} modules compile with hermesc; ${nativeLibraries.length} native libraries link and generate`,
  );
}
