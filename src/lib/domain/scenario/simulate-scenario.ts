import { probit } from 'simple-statistics';

import {
  BEHAVIOR_CHANGE_KEYS,
  BEHAVIOR_CHANGES,
  type BehaviorChangeKey,
  type BehaviorEffect,
} from '@/lib/content/behavior-changes';
import { type Domain, DOMAINS } from '@/lib/content/taxonomy';
import type { Goal } from '@/lib/domain/entities';
import { scoreDomains } from '@/lib/domain/scoring/domain-scores';
import type { DomainScores, InputScores, TrajectoryPoint } from '@/lib/domain/scoring/evaluation';
import { scoreMeasurement } from '@/lib/domain/scoring/score-measurement';
import { getNormalPercentile } from '@/lib/domain/scoring/statistics';
import { getTrajectoryRows, projectGoal } from '@/lib/domain/scoring/trajectory';
import type { UserStatus } from '@/lib/domain/user-status';

import { getChangeRestriction } from './change-restrictions';

export interface DomainGain {
  domain: Domain;
  before: number;
  after: number;
}

export interface PointComparison {
  before: TrajectoryPoint;
  after: TrajectoryPoint;
}

export interface GoalComparison {
  goal: Goal;
  /** The ages that the user's tier may see, ascending. Empty when the goal has too little data. */
  points: PointComparison[];
  lockedAges: number[];
}

export interface ScenarioResult {
  domainGains: DomainGain[];
  goals: GoalComparison[];
}

const MAX_SCORE = 99;

/** Keeps the known keys of untrusted `values`, once each and in display order. */
export function parseChangeKeys(values: readonly unknown[]): BehaviorChangeKey[] {
  return BEHAVIOR_CHANGE_KEYS.filter((changeKey) => values.includes(changeKey));
}

/** Moves a percentile score by `effectSize` standard deviations. */
function shiftScore(score: number, effectSize: number): number {
  return Math.min(MAX_SCORE, Math.round(getNormalPercentile(probit(score / 100) + effectSize)));
}

function applyInputEffects(effects: readonly BehaviorEffect[], user: UserStatus): InputScores {
  const { inputs, age } = user.evaluation;
  const changedInputs = { ...inputs };
  for (const effect of effects.filter((candidate) => candidate.kind !== 'standardized')) {
    const { metric } = effect;
    const input = inputs[metric];
    if (!input) continue;
    const value = effect.kind === 'target' ? effect.value : input.value + effect.difference;
    const score = scoreMeasurement({ metric, value, age, sex: user.records.profile.sex });
    if (score > input.score) changedInputs[metric] = { value, score };
  }
  return changedInputs;
}

/** A standardized effect and the input effects on the same domain overlap, so the larger counts. */
function applyEffects(effects: readonly BehaviorEffect[], user: UserStatus): DomainScores {
  const domains = scoreDomains(applyInputEffects(effects, user));
  for (const { domain, effectSize } of effects.filter((effect) => effect.kind === 'standardized')) {
    const score = user.evaluation.domains[domain];
    if (score !== null)
      domains[domain] = Math.max(domains[domain] ?? score, shiftScore(score, effectSize));
  }
  return domains;
}

function compareGoals(
  domains: DomainScores,
  { evaluation: { trajectories, inputs, age } }: UserStatus,
  canSeeAllDecades: boolean,
): GoalComparison[] {
  return trajectories.map(({ goal, projection }) => {
    const changedProjection = projectGoal({
      goal,
      inputs,
      domains,
      age,
      trend: projection?.trend ?? 0,
    });
    const rows = getTrajectoryRows(changedProjection?.points ?? [], age, canSeeAllDecades);
    return {
      goal,
      points: rows.flatMap(({ point: after }, index) => {
        const before = projection?.points[index];
        return before && after ? { before, after } : [];
      }),
      lockedAges: rows.filter(({ point }) => point === null).map((row) => row.age),
    };
  });
}

/**
 * Projects every goal with and without the behavior changes. A restricted change adds nothing.
 * Returns null when no change applies or no goal has enough data.
 */
export function simulateScenario(
  changeKeys: readonly BehaviorChangeKey[],
  user: UserStatus,
  canSeeAllDecades: boolean,
): ScenarioResult | null {
  const effects = changeKeys
    .filter((changeKey) => getChangeRestriction(changeKey, user) === null)
    .flatMap((changeKey) => BEHAVIOR_CHANGES[changeKey].effects);
  const domains = applyEffects(effects, user);
  const goals = compareGoals(domains, user, canSeeAllDecades);
  if (effects.length === 0 || goals.every(({ points }) => points.length === 0)) return null;

  const domainGains = DOMAINS.flatMap((domain) => {
    const before = user.evaluation.domains[domain];
    const after = domains[domain];
    return before !== null && after !== null && after > before ? { domain, before, after } : [];
  });
  return { domainGains, goals };
}
