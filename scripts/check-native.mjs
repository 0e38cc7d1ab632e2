// @ts-check
// Runs the autolinking and codegen steps of both native builds. Needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const OUTPUT_DIRECTORY = 'build/codegen';

/** @type {import('@react-native-community/cli-types').Config} */
const config = JSON.parse(execFileSync('npx', ['react-native', 'config'], { encoding: 'utf8' }));
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

const nativePackages = Object.keys(dependencies)
  .filter((name) => name !== 'react-native')
  .filter((name) => readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')));

for (const platform of ['android', 'ios']) {
  assert(config.project[platform], `No ${platform} project was found`);
  const unlinkedPackages = nativePackages.filter(
    (name) => !config.dependencies[name]?.platforms[platform],
  );
  assert.deepEqual(unlinkedPackages, [], `Packages are not autolinked on ${platform}`);

  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  rmSync(outputPath, { recursive: true, force: true });
  execFileSync('node', [CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', outputPath], {
    encoding: 'utf8',
  });
  assert(existsSync(outputPath), `Codegen wrote nothing to ${outputPath}`);

  console.log(`${platform}: ${nativePackages.length} packages autolinked, codegen succeeded`);
}
