import type { GoalStatus } from '@/lib/content/taxonomy';

import type { GoalProjection, TrajectoryPoint } from './evaluation';
import { clampNumber } from './statistics';

/** The age from which the decline formula counts decades. */
const DECLINE_START_AGE = 50;
export const MIN_STRONG_SCORE = 70;
export const MIN_ON_TRACK_SCORE = 45;

const BASE_YEARLY_DECLINE = 0.01;
const YEARLY_DECLINE_PER_DECADE = 0.005;

/** Compounds the yearly decline from `currentAge` to `futureAge`. Unrounded, before trend. */
export function projectScore({
  score,
  currentAge,
  futureAge,
}: {
  score: number;
  currentAge: number;
  futureAge: number;
}): number {
  let projectedScore = score;
  for (let age = currentAge; age < futureAge; age += 1) {
    const decadeCount = Math.max(0, Math.floor((age - DECLINE_START_AGE) / 10));
    projectedScore *= 1 - (BASE_YEARLY_DECLINE + YEARLY_DECLINE_PER_DECADE * decadeCount);
  }
  return projectedScore;
}

export function getGoalStatus(score: number): GoalStatus {
  if (score >= MIN_STRONG_SCORE) return 'Strong';
  return score >= MIN_ON_TRACK_SCORE ? 'OnTrack' : 'AtRisk';
}

/** Returns the score and status at `age`. The trend applies to future ages only. */
export function projectPoint(
  { currentScore, trend }: Pick<GoalProjection, 'currentScore' | 'trend'>,
  currentAge: number,
  age: number,
): TrajectoryPoint {
  const projectedScore = projectScore({ score: currentScore, currentAge, futureAge: age });
  const score = clampNumber(Math.round(projectedScore + (age > currentAge ? trend : 0)), 0, 100);
  return { age, score, status: getGoalStatus(score) };
}
