import { mean } from 'simple-statistics';

import { countDaysSince } from '@/lib/domain/calendar';
import type { SafetyPause } from '@/lib/domain/entities';

import type { Evaluation, IndexScores } from './evaluation';

const FALL_PENALTY = 15;
const FALL_WINDOW_DAYS = 26 * 7;

/** Counts the falls that lower the Protect area. */
export function countRecentFalls(safetyPauses: readonly SafetyPause[], now: Date): number {
  return safetyPauses.filter(
    ({ trigger, startedAt }) =>
      trigger === 'fall' && countDaysSince(startedAt, now) < FALL_WINDOW_DAYS,
  ).length;
}

function averageScores(scores: readonly (number | null | undefined)[]): number | null {
  const existingScores = scores.filter((score) => typeof score === 'number');
  return existingScores.length > 0 ? Math.round(mean(existingScores)) : null;
}

export function scoreIndex(
  { inputs, domains, trajectories }: Pick<Evaluation, 'inputs' | 'domains' | 'trajectories'>,
  fallCount: number,
): IndexScores {
  return {
    move: averageScores([domains.strength, domains.walking, inputs.strengthSessions?.score]),
    heart: averageScores([domains.endurance, inputs.restingHr?.score, inputs.flights?.score]),
    recover: averageScores([inputs.sleepQuality?.score, inputs.sleepMin?.score]),
    mind: domains.mind,
    connect: domains.connection,
    protect:
      domains.balance === null ? null : Math.max(0, domains.balance - FALL_PENALTY * fallCount),
    live: averageScores(trajectories.map(({ projection }) => projection?.currentScore)),
  };
}
