import { parseCheckEntry } from './check-entry';

it.each([
  ['27,5', 'metric', 27.5],
  ['60', 'imperial', 27.22],
  ['2.2', 'imperial', 1],
  ['198.4', 'imperial', 89.99],
])('stores the grip "%s" in %s units as %d kg', (text, units, expected) => {
  expect(parseCheckEntry('grip', text, units)).toEqual({ ok: true, value: expected });
});

it('names the range in the unit of the meter', () => {
  expect(parseCheckEntry('grip', '250', 'imperial').message).toBe(
    'Enter a number from 2.2 to 198.4 lb.',
  );
});

it('accepts zero stands', () => {
  expect(parseCheckEntry('chairStand', '0', 'imperial')).toEqual({ ok: true, value: 0 });
});
