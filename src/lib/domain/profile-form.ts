import type { Sex, UnitSystem } from '@/lib/content/taxonomy';

import type { UserProfile } from './entities';
import { roundToDecimals } from './format';
import { isValidNumber, type NumberRule, parseNumberInput, type ParseResult } from './number-input';
import { CM_PER_INCH, convertFromKg, convertToKg } from './units';

export type ProfileInput = Pick<
  UserProfile,
  'birthYear' | 'sex' | 'heightCm' | 'weightKg' | 'units'
>;

/** The profile as typed. Height is `heightCm` in metric units, and feet and inches otherwise. */
export interface ProfileForm {
  birthYear: string;
  sex: Sex;
  units: UnitSystem;
  heightCm: string;
  heightFeet: string;
  heightInches: string;
  weight: string;
}

export type ProfileErrors = Partial<Record<'birthYear' | 'height' | 'weight', string>>;

const MIN_BIRTH_YEAR = 1920;
const MIN_AGE = 40;
const HEIGHT_CM_RULE: NumberRule = { min: 91, max: 244, isInteger: false, unit: 'cm' };
const HEIGHT_FEET_RULE: NumberRule = { min: 3, max: 8, isInteger: true };
const HEIGHT_INCHES_RULE: NumberRule = { min: 0, max: 11.9, isInteger: false };
const WEIGHT_RULES: Record<UnitSystem, NumberRule> = {
  metric: { min: 25, max: 300, isInteger: false, unit: 'kg' },
  imperial: { min: 55, max: 662, isInteger: false, unit: 'lb' },
};
const NOT_PROVIDED: ParseResult<null> = { ok: true, value: null };

export function getBirthYearRule(now: Date): NumberRule {
  return { min: MIN_BIRTH_YEAR, max: now.getFullYear() - MIN_AGE, isInteger: true, noun: 'year' };
}

function formatHeightFields(
  heightCm: number | null,
): Pick<ProfileForm, 'heightCm' | 'heightFeet' | 'heightInches'> {
  if (heightCm === null) return { heightCm: '', heightFeet: '', heightInches: '' };
  const totalInches = roundToDecimals(heightCm / CM_PER_INCH, 1);
  return {
    heightCm: String(roundToDecimals(heightCm, 1)),
    heightFeet: String(Math.floor(totalInches / 12)),
    heightInches: String(roundToDecimals(totalInches % 12, 1)),
  };
}

/** Metric weight keeps both stored decimals, so that switching units and back changes nothing. */
function formatWeightField(weightKg: number | null, units: UnitSystem): string {
  if (weightKg === null) return '';
  return String(units === 'metric' ? weightKg : convertFromKg(weightKg, units));
}

function parseHeightCm(form: ProfileForm): ParseResult<number | null> {
  if (form.units === 'metric') {
    return form.heightCm.trim() ? parseNumberInput(form.heightCm, HEIGHT_CM_RULE) : NOT_PROVIDED;
  }
  if (!form.heightFeet.trim() && !form.heightInches.trim()) return NOT_PROVIDED;

  const feet = parseNumberInput(form.heightFeet, HEIGHT_FEET_RULE);
  const inches = parseNumberInput(form.heightInches.trim() || '0', HEIGHT_INCHES_RULE);
  const heightCm =
    feet.ok && inches.ok ? roundToDecimals((feet.value * 12 + inches.value) * CM_PER_INCH, 2) : NaN;
  return isValidNumber(heightCm, HEIGHT_CM_RULE)
    ? { ok: true, value: heightCm }
    : { ok: false, message: 'Enter a height from 3 to 8 feet, with 0 to 11 inches.' };
}

function parseWeightKg({ weight, units }: ProfileForm): ParseResult<number | null> {
  if (!weight.trim()) return NOT_PROVIDED;
  const result = parseNumberInput(weight, WEIGHT_RULES[units]);
  return result.ok ? { ok: true, value: convertToKg(result.value, units) } : result;
}

export function createProfileForm(
  profile: ProfileInput | null,
  defaultUnits: UnitSystem,
): ProfileForm {
  const units = profile?.units ?? defaultUnits;
  return {
    birthYear: profile ? String(profile.birthYear) : '',
    sex: profile?.sex ?? null,
    units,
    ...formatHeightFields(profile?.heightCm ?? null),
    weight: formatWeightField(profile?.weightKg ?? null, units),
  };
}

/** Converts the valid measurements of `form` to `units`. Invalid text stays as typed. */
export function convertProfileForm(form: ProfileForm, units: UnitSystem): ProfileForm {
  const height = parseHeightCm(form);
  const weight = parseWeightKg(form);
  return {
    ...form,
    ...(height.ok && formatHeightFields(height.value)),
    ...(weight.ok && { weight: formatWeightField(weight.value, units) }),
    units,
  };
}

export function parseProfileForm(
  form: ProfileForm,
  now: Date,
): { ok: true; value: ProfileInput } | { ok: false; errors: ProfileErrors } {
  const birthYear = parseNumberInput(form.birthYear, getBirthYearRule(now));
  const height = parseHeightCm(form);
  const weight = parseWeightKg(form);
  if (birthYear.ok && height.ok && weight.ok) {
    const { sex, units } = form;
    return {
      ok: true,
      value: {
        birthYear: birthYear.value,
        heightCm: height.value,
        weightKg: weight.value,
        sex,
        units,
      },
    };
  }
  const getMessage = (result: ParseResult<unknown>): string | undefined =>
    result.ok ? undefined : result.message;
  return {
    ok: false,
    errors: {
      birthYear: getMessage(birthYear),
      height: getMessage(height),
      weight: getMessage(weight),
    },
  };
}
