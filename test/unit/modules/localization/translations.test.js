import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { translations } from '../../../../src/modules/localization/translations';

function flattenStrings(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = flattenStrings(translations[language]);
  return Object.fromEntries(entries.map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]));
}

function readSourceCode() {
  const sourceDirectory = path.resolve(__dirname, '../../../../src');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .join('\n');
}

const englishKeys = flattenStrings(translations.en).map(([key]) => key.replace(/_(one|other)$/, ''));

test('English and Spanish have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey('es')).toEqual(getPlaceholdersByKey('en'));
});

test.each(['en', 'es'])('no %s string is empty', (language) => {
  expect(flattenStrings(translations[language]).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every literal key in the source code has a string', () => {
  const literalKeys = [...readSourceCode().matchAll(/\bt\(\s*'([\w.]+)'/g)].map((match) => match[1]);
  expect(literalKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('every string is referenced by its key, or by a template that starts with a prefix of its key', () => {
  const sourceCode = readSourceCode();
  const templatePrefixes = [...sourceCode.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map((match) => match[1]);
  const isReferenced = (key) =>
    sourceCode.includes(`'${key}'`) || templatePrefixes.some((prefix) => key.startsWith(prefix));
  expect(englishKeys.filter((key) => !isReferenced(key))).toEqual([]);
});
