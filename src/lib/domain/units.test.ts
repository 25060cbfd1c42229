import { convertFromKg, convertToKg, getDefaultUnits } from './units';

it('stores 180 lb as 81.65 kg', () => {
  expect(convertToKg(180, 'imperial')).toBe(81.65);
});

it('shows 81.65 kg as 180 lb', () => {
  expect(convertFromKg(81.65, 'imperial')).toBe(180);
});

it.each([
  ['US', 'imperial'],
  ['DE', 'metric'],
  [null, 'metric'],
])('defaults region %s to %s units', (regionCode, expected) => {
  expect(getDefaultUnits(regionCode)).toBe(expected);
});
