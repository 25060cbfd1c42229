import { SAFETY_TRIGGERS } from '@/lib/content/taxonomy';
import { createRecord } from '@/lib/domain/collections';
import type { SafetyAnswers } from '@/lib/domain/entities';

/** Returns null until all four are answered. One "yes" is enough, so that a pause is never delayed. */
export function completeSafetyAnswers(answers: Partial<SafetyAnswers>): SafetyAnswers | null {
  const values = SAFETY_TRIGGERS.map((trigger) => answers[trigger]);
  if (values.includes(undefined) && !values.includes(true)) return null;
  return createRecord(SAFETY_TRIGGERS, (trigger) => answers[trigger] ?? false);
}
