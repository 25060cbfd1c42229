import type { Domain, GoalStatus, IndexArea, NormMetric } from '@/lib/content/taxonomy';
import type { Goal } from '@/lib/domain/entities';

export interface InputScore {
  /** The measurement in use, in stored units. */
  value: number;
  /** 1 to 99. */
  score: number;
}

/** A metric with no usable data has no entry. */
export type InputScores = Partial<Record<NormMetric, InputScore>>;

/** Integers from 0 to 100. Null means "Not enough data". */
export type DomainScores = Record<Domain, number | null>;
export type IndexScores = Record<IndexArea, number | null>;

export interface TrajectoryPoint {
  age: number;
  score: number;
  status: GoalStatus;
}

export interface GoalProjection {
  /** The linked domain with the lowest score. */
  reasonDomain: Domain;
  /** The unrounded goal score today. */
  currentScore: number;
  trend: number;
  /** The point at the next decade start, or at the target age if that is sooner. */
  headline: TrajectoryPoint;
  /** Now, each decade start and the target age, ascending. Includes the points that Pro unlocks. */
  points: TrajectoryPoint[];
}

export interface GoalTrajectory {
  goal: Goal;
  /** Null when the domains with data hold less than half of the weight. */
  projection: GoalProjection | null;
}

/** Every score and status that the rules derive from `UserRecords` on one date. */
export interface Evaluation {
  age: number;
  inputs: InputScores;
  domains: DomainScores;
  index: IndexScores;
  trajectories: GoalTrajectory[];
}
