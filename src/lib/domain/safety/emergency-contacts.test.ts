import { getCrisisNumber, getEmergencyNumber } from './emergency-contacts';

it.each([
  ['US', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['FR', '112'],
  [null, '112'],
])('gives region %s the emergency number %s', (regionCode, expected) => {
  expect(getEmergencyNumber(regionCode)).toBe(expected);
});

it.each([
  ['CA', '988'],
  ['IE', '116 123'],
  ['FR', '112'],
])('gives region %s the crisis line %s', (regionCode, expected) => {
  expect(getCrisisNumber(regionCode)).toBe(expected);
});
