import { assertValidNumber, parseNumberInput } from './number-input';

const GRIP_RULE = { min: 1, max: 90, isInteger: false, unit: 'kg' };
const STAND_RULE = { min: 0, max: 40, isInteger: true };

it.each(['27.5', '27,5', ' 27.5 ', '27.50', '２７．５'])('parses "%s" as 27.5', (text) => {
  expect(parseNumberInput(text, GRIP_RULE)).toEqual({ ok: true, value: 27.5 });
});

it.each(['', 'abc', '0', '91', '-5', '1e1', '0x10', '2.7.5'])(
  'names the range for "%s"',
  (text) => {
    expect(parseNumberInput(text, GRIP_RULE)).toEqual({
      ok: false,
      message: 'Enter a number from 1 to 90 kg.',
    });
  },
);

it('rejects a fraction for an integer rule', () => {
  expect(parseNumberInput('12.5', STAND_RULE)).toEqual({
    ok: false,
    message: 'Enter a whole number from 0 to 40.',
  });
});

it('names the parameter and value in a RangeError', () => {
  expect(() => assertValidNumber('standCount', 41, STAND_RULE)).toThrow(
    'standCount must be an integer from 0 to 40, received 41',
  );
});
