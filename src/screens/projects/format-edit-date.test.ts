import { formatEditDate } from './format-edit-date';

const NOW = new Date(2027, 0, 1, 0, 5).getTime();

it.each([
  [new Date(2027, 0, 1, 0, 1), 'today'],
  [new Date(2026, 11, 31, 23, 59), 'yesterday'],
  [new Date(2026, 11, 18), '18 Dec'],
  [new Date(2026, 0, 3), '3 Jan 2026'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatEditDate(date.getTime(), NOW)).toBe(expected);
});
