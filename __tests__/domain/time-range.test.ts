import fc from 'fast-check';

import { addDays } from '@/domain/dates';
import {
  calculateRangeHundredths,
  calculateWorkedHundredths,
  doRangesOverlap,
  endsNextDay,
  parseClockTime,
} from '@/domain/time-range';

const PROPERTY_OPTIONS = { seed: 20270327, numRuns: 500 };

function toClockTime(minutes: number) {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

const minutesOfDay = fc.integer({ min: 0, max: 1439 });
const clockTimes = minutesOfDay.map(toClockTime);

describe('parseClockTime', () => {
  test.each([
    ['9', '09:00'],
    ['930', '09:30'],
    ['0930', '09:30'],
    [' 9.30 ', '09:30'],
    ['9u30', '09:30'],
    ['24:00', '00:00'],
    ['24:01', null],
    ['9:75', null],
    ['9:5', null],
    ['', null],
  ])('%j is %j', (text, expected) => {
    expect(parseClockTime(text)).toBe(expected);
  });
});

describe('endsNextDay', () => {
  test.each([
    ['09:00', '17:00', false],
    ['22:00', '02:30', true],
    ['09:00', '09:00', true],
  ])('%s to %s is %s', (start, end, expected) => {
    expect(endsNextDay({ start, end })).toBe(expected);
  });
});

describe('calculateRangeHundredths', () => {
  test.each([
    ['22:00', '02:30', 30, 400],
    ['22:00', '07:00', 0, 900],
    ['09:00', '09:50', 0, 83],
    ['09:00', '09:01', 0, 2],
    ['09:00', '09:00', 0, 2400],
    ['09:00', '10:00', 60, null],
    ['09:00', '10:00', 90, null],
    ['09:00', '10:00', -5, null],
    ['09:00', '10:00', NaN, null],
    ['25:00', '10:00', 0, null],
    ['09:00', '', 0, null],
  ])('%s to %s with a break of %d is %j', (start, end, breakMinutes, expected) => {
    expect(calculateRangeHundredths({ start, end, breakMinutes })).toBe(expected);
  });

  test('depends on the duration and not on the start', () => {
    fc.assert(
      fc.property(
        minutesOfDay,
        fc.integer({ min: 1, max: 1440 }),
        fc.nat(240),
        (start, duration, breakMinutes) => {
          const range = {
            start: toClockTime(start),
            end: toClockTime(start + duration),
            breakMinutes,
          };
          const expected =
            duration > breakMinutes ? Math.round((duration - breakMinutes) / 0.6) : null;
          expect(calculateRangeHundredths(range)).toBe(expected);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateWorkedHundredths', () => {
  test.each([
    ['2027-03-27', '22:00', '07:00', 800],
    ['2027-10-30', '22:00', '07:00', 1000],
    ['2027-03-28', '22:00', '07:00', 900],
    ['2027-03-28', '01:00', '03:00', 100],
    ['2027-03-28', '03:00', '09:00', 600],
    ['2027-10-31', '01:00', '02:30', 150],
    ['2027-10-31', '01:00', '03:00', 300],
    ['2027-03-27', '12:00', '12:00', 2300],
    ['2027-10-30', '12:00', '12:00', null],
    ['2027-06-01', '', '12:00', null],
  ])('%s from %s to %s is %j', (date, start, end, expected) => {
    expect(calculateWorkedHundredths({ date, start, end, breakMinutes: 0 })).toBe(expected);
  });

  test('equals the hours on the clock between the clock changes', () => {
    const summerDates = fc.nat(214).map((dayCount) => addDays('2027-03-29', dayCount));
    const ranges = fc.record({
      date: summerDates,
      start: clockTimes,
      end: clockTimes,
      breakMinutes: fc.nat(240),
    });
    fc.assert(
      fc.property(ranges, (range) => {
        expect(calculateWorkedHundredths(range)).toBe(calculateRangeHundredths(range));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('doRangesOverlap', () => {
  const nightShift = { date: '2026-12-31', start: '22:00', end: '07:00' };

  test.each([
    ['2026-12-31', '21:00', '22:01', true],
    ['2026-12-31', '21:00', '22:00', false],
    ['2026-12-31', '06:00', '08:00', false],
    ['2027-01-01', '06:59', '08:00', true],
    ['2027-01-01', '07:00', '08:00', false],
    ['2027-01-01', '01:00', '02:00', true],
    ['2026-12-30', '23:00', '23:00', true],
    ['2027-01-01', '22:00', '07:00', false],
  ])('a night shift and %s from %s to %s is %s', (date, start, end, expected) => {
    expect(doRangesOverlap(nightShift, { date, start, end })).toBe(expected);
  });

  test('is symmetric', () => {
    const ranges = fc.record({
      date: fc.constantFrom('2026-12-31', '2027-01-01'),
      start: clockTimes,
      end: clockTimes,
    });
    fc.assert(
      fc.property(ranges, ranges, (first, second) => {
        expect(doRangesOverlap(first, second)).toBe(doRangesOverlap(second, first));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
