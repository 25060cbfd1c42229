import type { Domain } from '@/lib/content/taxonomy';
import type { Goal } from '@/lib/domain/entities';
import { getGoalWeights } from '@/lib/domain/goals/goal-rules';

import { scoreDomains } from './domain-scores';
import type { DomainScores, GoalProjection, InputScores, TrajectoryPoint } from './evaluation';
import { projectPoint } from './projection';
import { LOW_FUNCTION_MAX_SCORE } from './score-measurement';
import { clampNumber, getWeightedMean, sumWeights, type WeightedScore } from './statistics';

export const TREND_LOOKBACK_DAYS = 28;
const MAX_TREND = 5;
const MIN_WEIGHT_PERCENT_WITH_DATA = 50;

/** A row of the Trajectory screen. `point` is null when the user's tier may not see the age. */
export interface TrajectoryRow {
  age: number;
  point: TrajectoryPoint | null;
}

function listScoredDomains(
  goal: Goal,
  domains: DomainScores,
): (WeightedScore & { domain: Domain })[] {
  return getGoalWeights(goal).flatMap(({ domain, weight }) => {
    const score = domains[domain];
    return score === null ? [] : [{ domain, weight, score }];
  });
}

function intersectInputs(inputs: InputScores, otherInputs: InputScores): InputScores {
  return Object.fromEntries(Object.entries(inputs).filter(([metric]) => metric in otherInputs));
}

/** Returns the change in the goal score over the inputs present on both dates, within ±5. */
export function getGoalTrend(goal: Goal, inputs: InputScores, pastInputs: InputScores): number {
  const scoreGoal = (goalInputs: InputScores): number =>
    getWeightedMean(listScoredDomains(goal, scoreDomains(goalInputs))) ?? 0;
  const change =
    scoreGoal(intersectInputs(inputs, pastInputs)) - scoreGoal(intersectInputs(pastInputs, inputs));
  return clampNumber(change, -MAX_TREND, MAX_TREND);
}

/** Lists the future decade starts through 90, or 100 for a user in their 90s. */
export function listDecadeAges(age: number): number[] {
  const lastDecadeAge = age >= 90 ? 100 : 90;
  return [50, 60, 70, 80, 90, 100].filter(
    (decadeAge) => decadeAge > age && decadeAge <= lastDecadeAge,
  );
}

/** No other ability makes up for being unable to rise from a chair or to stand steadily. */
function lacksBasicAbility(
  { linkedDomains }: Goal,
  { chairStand, balance4 }: InputScores,
): boolean {
  return (
    (linkedDomains.includes('strength') && chairStand?.value === 0) ||
    (linkedDomains.includes('balance') && balance4 !== undefined && balance4.value < 2)
  );
}

/** Returns null when the linked domains with data hold less than half of the goal's weight. */
export function projectGoal({
  goal,
  inputs,
  domains,
  trend,
  age,
}: {
  goal: Goal;
  inputs: InputScores;
  domains: DomainScores;
  trend: number;
  age: number;
}): GoalProjection | null {
  const scoredDomains = listScoredDomains(goal, domains).sort(
    (a, b) => a.score - b.score || b.weight - a.weight,
  );
  const [lowest] = scoredDomains;
  const meanScore = getWeightedMean(scoredDomains);
  if (!lowest || meanScore === null || sumWeights(scoredDomains) < MIN_WEIGHT_PERCENT_WITH_DATA)
    return null;

  const currentScore = lacksBasicAbility(goal, inputs)
    ? Math.min(meanScore, LOW_FUNCTION_MAX_SCORE)
    : meanScore;
  const ages = [...new Set([age, ...listDecadeAges(age), Math.max(age, goal.targetAge)])].sort(
    (a, b) => a - b,
  );
  const getPoint = (pointAge: number): TrajectoryPoint =>
    projectPoint({ currentScore, trend }, age, pointAge);
  return {
    reasonDomain: lowest.domain,
    currentScore,
    trend,
    headline: getPoint(ages[1] ?? age),
    points: ages.map(getPoint),
  };
}

/** Removes the values past the next decade unless `canSeeAllDecades`. */
export function getTrajectoryRows(
  points: readonly TrajectoryPoint[],
  currentAge: number,
  canSeeAllDecades: boolean,
): TrajectoryRow[] {
  // From age 100 there is no decade row, and the target age is the only future one.
  const [nextDecadeAge = Infinity] = listDecadeAges(currentAge);
  const lastVisibleAge = canSeeAllDecades ? Infinity : nextDecadeAge;
  return points.map((point) => ({
    age: point.age,
    point: point.age <= lastVisibleAge ? point : null,
  }));
}
