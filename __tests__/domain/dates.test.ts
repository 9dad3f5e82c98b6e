import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDateWithWeekday,
  formatMonth,
  formatMonthName,
  formatTimestamp,
  formatWeekday,
  getClockTime,
  getIsoWeek,
  getPeriod,
  getQuarter,
  getToday,
  getWeekStart,
  getYear,
  toInstant,
} from '@/domain/dates';

test.each([
  ['2026-12-31T22:59:59Z', '2026-12-31'],
  ['2026-12-31T23:00:00Z', '2027-01-01'],
  ['2027-06-30T22:00:00Z', '2027-07-01'],
])('getToday at %s is %s', (instant, expected) => {
  expect(getToday(new Date(instant))).toBe(expected);
});

test.each([
  ['2026-12-31T23:00:00Z', '00:00'],
  ['2027-03-14T01:30:00Z', '02:30'],
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
  ['2027-10-31T00:59:00Z', '02:59'],
  ['2027-10-31T01:00:00Z', '02:00'],
])('getClockTime at %s is %s', (instant, expected) => {
  expect(getClockTime(new Date(instant))).toBe(expected);
});

test.each([
  ['2027-01-01', '00:00', '2026-12-31T23:00:00Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
  ['2027-03-28', '03:00', '2027-03-28T01:00:00Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
  ['2027-10-31', '03:00', '2027-10-31T02:00:00Z'],
])('toInstant(%s, %s) is %s', (date, time, expected) => {
  expect(toInstant(date, time)).toEqual(new Date(expected));
});

test.each([
  [formatDate, '11-03-2027'],
  [formatWeekday, 'do'],
  [formatDateWithWeekday, 'do 11-03-2027'],
  [formatMonth, 'maart 2027'],
  [formatMonthName, 'maart'],
  [getYear, 2027],
])('%p of 2027-03-11 is %j', (convert, expected) => {
  expect(convert('2027-03-11')).toBe(expected);
});

test('formatTimestamp gives Amsterdam time', () => {
  expect(formatTimestamp('2027-06-30T22:05:00.000Z')).toBe('01-07-2027 00:05');
});

describe.each([
  ['2026-12-25', 14, '2027-01-08'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-30', 2, '2027-11-01'],
])('%s plus %d days', (from, dayCount, to) => {
  test(`addDays gives ${to}`, () => {
    expect(addDays(from, dayCount)).toBe(to);
  });

  test('countDaysBetween inverts it', () => {
    expect(countDaysBetween(from, to)).toBe(dayCount);
  });
});

test.each([
  ['2027-03-31', 1],
  ['2027-04-01', 2],
  ['2027-09-30', 3],
  ['2027-12-31', 4],
])('getQuarter(%s) is %d', (date, expected) => {
  expect(getQuarter(date)).toBe(expected);
});

test.each([
  ['2026-12-28', 53, 2026],
  ['2027-01-01', 53, 2026],
  ['2025-12-29', 1, 2026],
  ['2027-01-04', 1, 2027],
])('%s is in week %d of %d', (date, week, year) => {
  expect(getIsoWeek(date)).toEqual({ year, week });
});

test.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('getWeekStart(%s) is %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test.each([
  [undefined, '2027-01-01', '2027-12-31'],
  [1, '2027-01-01', '2027-03-31'],
  [2, '2027-04-01', '2027-06-30'],
  [4, '2027-10-01', '2027-12-31'],
])('getPeriod(2027, %s) is %s to %s', (quarter, from, to) => {
  expect(getPeriod(2027, quarter)).toEqual({ from, to });
});
