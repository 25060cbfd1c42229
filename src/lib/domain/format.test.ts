import { formatCount, formatDate, formatList } from './format';

it('formats a LocalDate without a time zone shift', () => {
  expect(formatDate('2027-01-04', 'weekdayMonthDay')).toBe('Monday, January 4');
});

it.each([
  [0, '0 steps'],
  [1, '1 step'],
  [1.02, '1 step'],
  [6200, '6,200 steps'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'step')).toBe(expected);
});

it.each([
  [[], ''],
  [['knee'], 'knee'],
  [['knee', 'hip'], 'knee and hip'],
  [['knee', 'hip', 'back'], 'knee, hip and back'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
