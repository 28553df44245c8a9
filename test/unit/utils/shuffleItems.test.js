import { shuffleItems } from '../../../src/utils/shuffleItems';

test('each item is swapped with the index that the random number selects', () => {
  expect(shuffleItems(['a', 'b', 'c'], () => 0)).toEqual(['b', 'c', 'a']);
});

test('the input is not modified', () => {
  const items = ['a', 'b', 'c'];
  shuffleItems(items, () => 0);
  expect(items).toEqual(['a', 'b', 'c']);
});
