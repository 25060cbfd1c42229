import { mean, sum } from 'simple-statistics';

import { type AgeBand, NORM_TABLES } from '@/lib/content/norms/norm-tables';
import type { NormMetric, Sex } from '@/lib/content/taxonomy';

import { findAgeBand, interpolateScoreByAge, selectSexGroups } from './age-bands';
import {
  clampNumber,
  getNormalPercentile,
  interpolateLinear,
  INTERQUARTILE_RANGE_SD,
} from './statistics';

export interface Measurement {
  metric: NormMetric;
  /** In stored units. */
  value: number;
  age: number;
  sex: Sex;
}

/** The highest score of a value below its absolute threshold, however it ranks for the age. */
export const LOW_FUNCTION_MAX_SCORE = 35;
/** Passing the third stage, the tandem stand, is the threshold of cdc_steadi_four_stage. */
export const TANDEM_STAGE_COUNT = 3;

const ALL_STAGES_SCORE = 80;
const RECOMMENDED_SLEEP_SCORE = 85;
const SLEEP_PENALTY_PER_HOUR = 20;
const MIN_SCORED_HEART_RATE = 55;

const LOW_FUNCTION_TESTS: Partial<
  Record<NormMetric, (value: number, sex: string | null) => boolean>
> = {
  walkSpeed: (value) => value <= 0.8,
  grip: (value, sex) => value < (sex === 'male' ? 27 : 16),
  balance4: (value) => value < TANDEM_STAGE_COUNT,
  singleLeg: (value) => value < 5,
  steps: (value) => value < 3000,
  activityDays: (value) => value < 2,
  strengthSessions: (value) => value < 2,
};

export function isBelowAbsoluteThreshold(
  metric: NormMetric,
  value: number,
  sex: string | null,
): boolean {
  return LOW_FUNCTION_TESTS[metric]?.(value, sex) ?? false;
}

function clampScore(score: number): number {
  return clampNumber(score, 1, 99);
}

/** Applies `scoreRow` to the bands around the age, for each sex group in use, and averages. */
function scoreAgainstRows<Row extends AgeBand>(
  { metric, value, age, sex }: Measurement,
  rows: readonly Row[],
  scoreRow: (row: Row) => number,
): number {
  return mean(
    selectSexGroups(rows, sex).map((group) => {
      const score = interpolateScoreByAge(group.rows, age, (row) => clampScore(scoreRow(row)));
      return isBelowAbsoluteThreshold(metric, value, group.sex)
        ? Math.min(score, LOW_FUNCTION_MAX_SCORE)
        : score;
    }),
  );
}

function getUnroundedScore(measurement: Measurement): number {
  const { metric, value, age } = measurement;
  switch (metric) {
    case 'chairStand':
      return scoreAgainstRows(measurement, NORM_TABLES.chairStand.rows, ({ p25, p75 }) =>
        getNormalPercentile((value - (p25 + p75) / 2) / ((p75 - p25) / INTERQUARTILE_RANGE_SD)),
      );
    case 'singleLeg':
      return scoreAgainstRows(measurement, NORM_TABLES.singleLeg.rows, (row) =>
        getNormalPercentile((value - row.mean) / row.sd),
      );
    case 'balance4':
      return scoreAgainstRows(measurement, NORM_TABLES.balance4.rows, ({ percentFailed }) => {
        if (value > TANDEM_STAGE_COUNT) return ALL_STAGES_SCORE;
        return value === TANDEM_STAGE_COUNT ? percentFailed : (percentFailed / 4) * value;
      });
    case 'grip':
    case 'walkSpeed':
    case 'steps': {
      const { percentiles, rows } = NORM_TABLES[metric];
      return scoreAgainstRows(measurement, rows, (row) =>
        interpolateLinear(row.values, percentiles, value),
      );
    }
    case 'restingHr': {
      const { percentiles, rows } = NORM_TABLES.restingHr;
      const heartRate = Math.max(value, MIN_SCORED_HEART_RATE);
      return scoreAgainstRows(
        measurement,
        rows,
        (row) => 100 - interpolateLinear(row.values, percentiles, heartRate),
      );
    }
    case 'sleepMin': {
      const { minHours, maxHours } = findAgeBand(NORM_TABLES.sleepMin.rows, age);
      const hoursOutsideRange = Math.max(0, minHours - value / 60, value / 60 - maxHours);
      return RECOMMENDED_SLEEP_SCORE - SLEEP_PENALTY_PER_HOUR * hoursOutsideRange;
    }
    case 'flights':
      return Math.min(90, 30 + 10 * value);
    case 'activityDays':
    case 'strengthSessions':
    case 'sleepQuality':
    case 'social':
    case 'mood': {
      const { answers, rows } = NORM_TABLES[metric];
      const answerIndex = answers.indexOf(value);
      if (answerIndex < 0) {
        throw new RangeError(`${metric} must be one of ${answers.join(', ')}, received ${value}`);
      }
      // The mid-rank percentile: the share below the answer plus half the share equal to it.
      return scoreAgainstRows(
        measurement,
        rows,
        ({ percents }) => sum(percents.slice(0, answerIndex)) + (percents[answerIndex] ?? 0) / 2,
      );
    }
  }
}

/** Scores one input against the norms for the age and sex, as an integer from 1 to 99. */
export function scoreMeasurement(measurement: Measurement): number {
  if (!Number.isFinite(measurement.value) || measurement.value < 0) {
    throw new RangeError(
      `value must be a finite number of at least 0, received ${measurement.value}`,
    );
  }
  return Math.round(clampScore(getUnroundedScore(measurement)));
}
