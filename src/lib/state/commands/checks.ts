import type { CheckType } from '@/lib/content/taxonomy';
import { deleteCheckResult, insertCheckResult } from '@/lib/db/repositories/check-results';
import { CHECK_VALUE_RULES } from '@/lib/domain/checks/check-rules';
import { assertValidNumber } from '@/lib/domain/number-input';
import { runCommand, type Runtime } from '@/lib/state/runtime';

export interface CheckResultInput {
  type: CheckType;
  /** In stored units. Null records "I can't do this safely". */
  value: number | null;
  valueRight?: number;
}

export function saveCheckResult(
  runtime: Runtime,
  { type, value, valueRight }: CheckResultInput,
): void {
  if (value !== null) assertValidNumber('value', value, CHECK_VALUE_RULES[type]);
  if (valueRight !== undefined)
    assertValidNumber('valueRight', valueRight, CHECK_VALUE_RULES[type]);

  runCommand(
    runtime,
    ({ transaction, now, createId }) => {
      insertCheckResult(transaction, {
        id: createId(),
        type,
        value: value ?? 0,
        valueRight: valueRight ?? null,
        stagesPassed: type === 'balance4' ? (value ?? 0) : null,
        unable: value === null,
        takenAt: now.getTime(),
      });
    },
    { shouldRerank: true },
  );
}

export function removeCheckResult(runtime: Runtime, resultId: string): void {
  runCommand(runtime, ({ transaction }) => deleteCheckResult(transaction, resultId), {
    shouldRerank: true,
  });
}
