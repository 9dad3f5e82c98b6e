import { formatElapsedTime, getTimerRange } from '@/domain/entries/timer';

test.each([
  ['on one day', '2026-03-10T08:00:59Z', '2026-03-10T10:30:00Z', '11:30'],
  ['across midnight', '2026-03-10T21:00:00Z', '2026-03-11T05:30:00Z', '06:30'],
  ['across a clock change', '2027-03-27T21:00:00Z', '2027-03-28T05:00:00Z', '07:00'],
  ['under a minute', '2026-03-10T08:00:00Z', '2026-03-10T08:00:40Z', null],
  ['past 24 hours', '2026-03-10T08:00:00Z', '2026-03-11T08:05:00Z', null],
  ['inside the repeated hour', '2027-10-31T00:30:00Z', '2027-10-31T01:10:00Z', null],
])('getTimerRange %s', (_, startedAt, now, expectedEnd) => {
  expect(getTimerRange(startedAt, new Date(now)).end).toBe(expectedEnd);
});

test('getTimerRange takes the date in Amsterdam', () => {
  const range = getTimerRange('2026-03-10T23:30:00Z', new Date('2026-03-11T01:00:00Z'));

  expect(range).toEqual({ date: '2026-03-11', start: '00:30', end: '02:00' });
});

test('formatElapsedTime exceeds 24 hours', () => {
  expect(formatElapsedTime(26 * 3600 + 65)).toBe('26:01:05');
});
