import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

function listSourceFiles(workspace) {
  const directory = `${ROOT_DIRECTORY}${workspace}/src`;
  const files = readdirSync(directory, { recursive: true }).filter(file => /(?<!\.test)\.js$/.test(file));
  return files.map(file => `${directory}/${file}`);
}

function getNamespace(filePath) {
  const directoryName = basename(dirname(filePath));
  if (filePath.startsWith(`${ROOT_DIRECTORY}rules`)) return `rules.${directoryName}`;
  return { i18n: 'common', platform: 'errors' }[directoryName] ?? directoryName;
}

function flattenStrings(value, key) {
  if (typeof value === 'string') return [[key.replace(PLURAL_SUFFIX, ''), value]];
  return Object.entries(value).flatMap(([childKey, child]) => flattenStrings(child, `${key}.${childKey}`));
}

/** Returns a workspace's strings by full key. The plural forms of a key are concatenated. */
async function loadStrings(workspace, language) {
  const strings = {};
  for (const filePath of listSourceFiles(workspace).filter(path => path.endsWith(`.${language}.js`))) {
    // A data URL, because Node treats the app's `.js` files as CommonJS.
    const module = await import(`data:text/javascript;base64,${readFileSync(filePath, 'base64')}`);
    for (const [key, text] of flattenStrings(module.default, getNamespace(filePath))) {
      strings[key] = (strings[key] ?? '') + text;
    }
  }
  return strings;
}

const listPlaceholders = text => uniq(text.match(/(?<=\{\{)\w+/g)).sort();

for (const workspace of ['rules', 'server', 'mobile']) {
  test(`${workspace} has the same keys and placeholders in English and Spanish`, async () => {
    const [english, spanish] = [await loadStrings(workspace, 'en'), await loadStrings(workspace, 'es')];
    assert.deepEqual(mapValues(spanish, listPlaceholders), mapValues(english, listPlaceholders));
  });
}

for (const workspace of ['server', 'mobile']) {
  test(`every key that ${workspace} names literally has a string`, async () => {
    const strings = { ...(await loadStrings('rules', 'en')), ...(await loadStrings(workspace, 'en')) };
    const keyUsage =
      /\b(?:t|badInput|notAllowed|notFound|againstRule|tooLarge|tooOften|logChange)\(\s*(?:ctx,\s*)?'(\w+\.[\w.]+)'/g;
    const usedKeys = listSourceFiles(workspace).flatMap(filePath =>
      [...readFileSync(filePath, 'utf8').matchAll(keyUsage)].map(([, key]) => key),
    );
    assert.ok(usedKeys.length > 100, `Only ${usedKeys.length} key usages were found`);
    assert.deepEqual(uniq(usedKeys.filter(key => !(key in strings))), []);
  });
}
