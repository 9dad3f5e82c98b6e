import { formatWeekMonths, getNextMonthStart, listWeekStarts } from '@/domain/entries/calendar';

test.each([
  ['2027-03-08', 'mrt'],
  ['2027-03-29', 'mrt–apr'],
  ['2026-05-11', 'mei 2026'],
  ['2026-12-28', 'dec 2026–jan 2027'],
])('formatWeekMonths(%s) in 2027 is %s', (weekStart, expected) => {
  expect(formatWeekMonths(weekStart, 2027)).toBe(expected);
});

test.each([
  ['2027-02-01', '2027-03-01'],
  ['2026-12-01', '2027-01-01'],
])('getNextMonthStart(%s) is %s', (monthStart, expected) => {
  expect(getNextMonthStart(monthStart)).toBe(expected);
});

test('listWeekStarts includes the weeks that a month only touches', () => {
  const weekStarts = listWeekStarts('2026-03-01');

  expect([weekStarts[0], weekStarts.at(-1)]).toEqual(['2026-02-23', '2026-03-30']);
});
