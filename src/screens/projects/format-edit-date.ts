const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Formats `today`, `yesterday`, `3 Jan`, or with the year when more than 11 months have passed. */
export function formatEditDate(timestamp: number, currentTimestamp: number): string {
  const date = new Date(timestamp);
  const today = new Date(currentTimestamp);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return 'today';
  if (date.toDateString() === yesterday.toDateString()) return 'yesterday';
  const monthCount =
    (today.getFullYear() - date.getFullYear()) * 12 + today.getMonth() - date.getMonth();
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  return Math.abs(monthCount) < 12 ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}
