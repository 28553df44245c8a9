import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DATA_DIRECTORY = path.resolve(__dirname, '../../../../src/modules/catalog/data');

function collectLocalizedTexts(node) {
  if (node === null || typeof node !== 'object') {
    return [];
  }
  return 'en' in node || 'es' in node ? [node] : Object.values(node).flatMap(collectLocalizedTexts);
}

const getPlaceholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort().join();
const getFigures = (text) => (text.match(/\d+(\.\d+)?/g) ?? []).sort().join();
const getLineCount = (text) => text.split('\n').length;

describe.each(readdirSync(DATA_DIRECTORY))('%s', (fileName) => {
  const texts = collectLocalizedTexts(JSON.parse(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8')));
  const getMismatchedTexts = (getFeature) => texts.filter(({ en, es }) => getFeature(en) !== getFeature(es));

  test('has every text in English and Spanish', () => {
    expect(texts).not.toHaveLength(0);
    expect(texts.filter(({ en, es }) => !en?.trim() || !es?.trim())).toEqual([]);
  });

  test('has the same placeholders in both languages', () => {
    expect(getMismatchedTexts(getPlaceholders)).toEqual([]);
  });

  test('has the same figures in both languages', () => {
    expect(getMismatchedTexts(getFigures)).toEqual([]);
  });

  test('has the same number of lines in both languages', () => {
    expect(getMismatchedTexts(getLineCount)).toEqual([]);
  });

  test('has no sentence that was left in English', () => {
    expect(texts.filter(({ en, es }) => en === es && en.endsWith('.'))).toEqual([]);
  });
});
