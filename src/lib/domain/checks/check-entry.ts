import type { CheckType, UnitSystem } from '@/lib/content/taxonomy';
import { type NumberRule, parseNumberInput, type ParseResult } from '@/lib/domain/number-input';
import { convertToKg } from '@/lib/domain/units';

import { CHECK_VALUE_RULES } from './check-rules';

const GRIP_POUND_RULE: NumberRule = { min: 2.2, max: 198.4, isInteger: false, unit: 'lb' };

/** Parses one typed value of a check into stored units. `gripUnits` is what the grip meter shows. */
export function parseCheckEntry(
  type: CheckType,
  text: string,
  gripUnits: UnitSystem,
): ParseResult<number> {
  if (type !== 'grip' || gripUnits === 'metric')
    return parseNumberInput(text, CHECK_VALUE_RULES[type]);
  const pounds = parseNumberInput(text, GRIP_POUND_RULE);
  return pounds.ok ? { ok: true, value: convertToKg(pounds.value, gripUnits) } : pounds;
}
