// @ts-check
// Writes each platform's release bundle and Hermes bytecode to build/, and checks their contents.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ANDROID_BYTECODE_BYTES = 5_800_000;
const DEV_DIRECTORIES = ['dev', 'server/dev'].map((name) => path.resolve(name) + path.sep);
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

/** @type {(platform: string) => void} */
function buildBundle(platform) {
  const bundlePath = `build/${platform}.jsbundle`;
  const bundleArguments = [
    ['--platform', platform],
    ['--entry-file', 'index.js'],
    ['--dev', 'false'],
    // Gradle and Xcode also leave minification to the Hermes compiler.
    ['--minify', 'false'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', `${bundlePath}.map`],
  ].flat();
  execFileSync('npx', ['react-native', 'bundle', ...bundleArguments], { stdio: 'inherit' });

  const compilerFlags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...compilerFlags, '-out', `build/${platform}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
}

/** @type {(platform: string) => string[]} */
function findDevModules(platform) {
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync(`build/${platform}.jsbundle.map`, 'utf8'));
  return sources.filter((source) => DEV_DIRECTORIES.some((prefix) => source.startsWith(prefix)));
}

mkdirSync('build', { recursive: true });

for (const platform of ['android', 'ios']) {
  buildBundle(platform);
  assert.deepEqual(findDevModules(platform), [], `The ${platform} bundle contains dev modules`);
  console.log(`build/${platform}.hbc: ${statSync(`build/${platform}.hbc`).size} bytes`);
}

assert(
  statSync('build/android.hbc').size <= MAX_ANDROID_BYTECODE_BYTES,
  `build/android.hbc exceeds ${MAX_ANDROID_BYTECODE_BYTES} bytes`,
);
