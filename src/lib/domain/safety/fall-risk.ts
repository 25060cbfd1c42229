import type { LocalDate } from '@/lib/domain/calendar';
import type { InputScores } from '@/lib/domain/scoring/evaluation';
import { TANDEM_STAGE_COUNT } from '@/lib/domain/scoring/score-measurement';

import type { SafetyStatus } from './safety-status';

type FallRisk = { cause: 'recentFall'; reportedDate: LocalDate } | { cause: 'failedTandemStage' };

export function findFallRisk(safety: SafetyStatus, inputs: InputScores): FallRisk | null {
  const fall = safety.recentEvents.findLast(({ trigger }) => trigger === 'fall');
  if (fall) return { cause: 'recentFall', reportedDate: fall.reportedDate };
  return inputs.balance4 && inputs.balance4.value < TANDEM_STAGE_COUNT
    ? { cause: 'failedTandemStage' }
    : null;
}
