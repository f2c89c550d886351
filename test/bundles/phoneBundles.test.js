import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { findBundledDevFiles } from '../support/devMarkers.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}mobile/build`;
const HERMES_BIN_BY_HOST = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'darwin-arm64': 'osx-bin' };
const hermesBin = HERMES_BIN_BY_HOST[`${process.platform}-${process.arch}`];

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = `${OUTPUT_DIRECTORY}/index.${platform}.bundle`;

    before(() => {
      mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
      execFileSync('npm', ['run', `bundle:${platform}`, '--workspace', 'mobile'], { cwd: ROOT_DIRECTORY });
    });

    test('includes no stand-in or test login', () => {
      assert.deepEqual(findBundledDevFiles(readFileSync(bundlePath, 'utf8')), []);
    });

    test('compiles to Hermes bytecode', { skip: !hermesBin && 'hermes-compiler has no binary for this host' }, () => {
      const compilerPath = `${ROOT_DIRECTORY}node_modules/hermes-compiler/hermesc/${hermesBin}/hermesc`;
      execFileSync(compilerPath, ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
      assert.ok(statSync(`${bundlePath}.hbc`).size > 0);
    });
  });
}
