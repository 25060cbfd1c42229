import { SAFETY_TRIGGERS } from '@/lib/content/taxonomy';
import { findCheckIn, upsertCheckIn } from '@/lib/db/repositories/check-ins';
import { getWeekStart } from '@/lib/domain/calendar';
import type { CheckInAnswers } from '@/lib/domain/entities';
import { runCommand, type Runtime } from '@/lib/state/runtime';

import { recordSafetyAnswers } from './safety';

const CHECK_IN_RECALL_DAYS = 7;

/**
 * Creates or edits this week's check-in. Only a "yes" that the stored check-in does not have reports
 * a safety event, so saving again does not restart a cleared pause. Returns true for such a "yes".
 */
export function saveCheckIn(runtime: Runtime, answers: CheckInAnswers): boolean {
  return runCommand(
    runtime,
    (context) => {
      const { transaction, now, createId } = context;
      const weekStart = getWeekStart(now);
      const stored = findCheckIn(transaction, weekStart);
      upsertCheckIn(transaction, {
        ...answers,
        id: stored?.id ?? createId(),
        weekStart,
        submittedAt: now.getTime(),
      });

      const newTriggers = SAFETY_TRIGGERS.filter(
        (trigger) => answers[trigger] && !stored?.[trigger],
      );
      recordSafetyAnswers(context, newTriggers, CHECK_IN_RECALL_DAYS);
      return newTriggers.length > 0;
    },
    { shouldRerank: true },
  );
}
