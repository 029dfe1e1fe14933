import { formatCharacterList, formatList } from './format';

it('joins the last two items of a list with "and"', () => {
  expect(formatList(['a', 'b', 'c'], 3)).toBe('a, b and c');
});

it('counts the items of a list that exceed maxCount', () => {
  expect(formatList(['a', 'b', 'c', 'd'], 3)).toBe('a, b and 2 more');
});

it('separates characters with spaces only', () => {
  expect(formatCharacterList([',', '.', ';'], 2)).toBe(', . and 1 more');
});
