import { NOW } from '@test/builders';

import { convertProfileForm, createProfileForm, parseProfileForm } from './profile-form';

const buildForm = (overrides) => ({
  ...createProfileForm(null, 'imperial'),
  birthYear: '1955',
  ...overrides,
});

it('accepts a birth year alone', () => {
  expect(parseProfileForm(buildForm({}), NOW).value).toEqual({
    birthYear: 1955,
    sex: null,
    heightCm: null,
    weightKg: null,
    units: 'imperial',
  });
});

it.each(['', '55', '1919', '1988'])('names the valid years for "%s"', (birthYear) => {
  expect(parseProfileForm(buildForm({ birthYear }), NOW).errors.birthYear).toBe(
    'Enter a year from 1920 to 1987.',
  );
});

it.each([
  ['5', '10', 177.8],
  ['6', '', 182.88],
])('stores %s feet "%s" inches as %d cm', (heightFeet, heightInches, expected) => {
  expect(parseProfileForm(buildForm({ heightFeet, heightInches }), NOW).value.heightCm).toBe(
    expected,
  );
});

it('names the unit for a height typed in meters', () => {
  expect(
    parseProfileForm(buildForm({ units: 'metric', heightCm: '1,75' }), NOW).errors.height,
  ).toBe('Enter a number from 91 to 244 cm.');
});

it('restores the typed values after a switch to metric and back', () => {
  const form = buildForm({ heightFeet: '5', heightInches: '7', weight: '180' });
  expect(convertProfileForm(convertProfileForm(form, 'metric'), 'imperial')).toMatchObject({
    heightFeet: '5',
    heightInches: '7',
    weight: '180',
  });
});
