import { addLocalDays, countDaysSince, getAge, getWeekdayIndex, getWeekStart } from './calendar';

describe('getWeekStart', () => {
  it.each([
    ['2027-01-04T00:00', '2027-01-04'],
    ['2027-01-10T23:59', '2027-01-04'],
    ['2027-01-11T00:00', '2027-01-11'],
    ['2027-01-01T12:00', '2026-12-28'],
  ])('maps local time %s to Monday %s', (localTime, expected) => {
    expect(getWeekStart(new Date(localTime))).toBe(expected);
  });
});

it('indexes Sunday as the last weekday', () => {
  expect(getWeekdayIndex(new Date('2027-01-10T12:00'))).toBe(6);
});

it('adds calendar days across the end of daylight saving time', () => {
  expect(addLocalDays('2027-11-01', 7)).toBe('2027-11-08');
});

it('counts a day at local midnight', () => {
  expect(countDaysSince(new Date('2027-01-09T23:59'), new Date('2027-01-10T00:01'))).toBe(1);
});

it('computes age from the calendar year', () => {
  expect(getAge(1955, new Date('2027-01-01T00:00'))).toBe(72);
});
