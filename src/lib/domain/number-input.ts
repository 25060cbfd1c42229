export interface NumberRule {
  min: number;
  max: number;
  isInteger: boolean;
  /** Appended to the range in the error message, such as "kg". */
  unit?: string;
  /** Replaces "number" in the error message, such as "year". */
  noun?: string;
}

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

export function isValidNumber(value: number, rule: NumberRule): boolean {
  return value >= rule.min && value <= rule.max && (!rule.isInteger || Number.isInteger(value));
}

/** Throws a RangeError that names `parameterName` unless `value` satisfies `rule`. */
export function assertValidNumber(parameterName: string, value: number, rule: NumberRule): void {
  if (isValidNumber(value, rule)) return;
  const type = rule.isInteger ? 'an integer' : 'a number';
  throw new RangeError(
    `${parameterName} must be ${type} from ${rule.min} to ${rule.max}, received ${value}`,
  );
}

/** Parses typed text. Accepts a decimal comma, full-width digits and surrounding spaces. */
export function parseNumberInput(text: string, rule: NumberRule): ParseResult<number> {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  const value = Number(normalizedText);
  if (DECIMAL_PATTERN.test(normalizedText) && isValidNumber(value, rule))
    return { ok: true, value };

  const noun = rule.noun ?? (rule.isInteger ? 'whole number' : 'number');
  const unit = rule.unit ? ` ${rule.unit}` : '';
  return { ok: false, message: `Enter a ${noun} from ${rule.min} to ${rule.max}${unit}.` };
}
