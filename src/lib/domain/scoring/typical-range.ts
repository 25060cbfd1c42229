import { mean, sum } from 'simple-statistics';

import { type AgeBand, NORM_TABLES } from '@/lib/content/norms/norm-tables';
import type { NormMetric, Sex } from '@/lib/content/taxonomy';

import { findAgeBand, isAgeInBand, selectSexGroups } from './age-bands';
import type { Measurement } from './score-measurement';
import { interpolateLinear, INTERQUARTILE_RANGE_SD } from './statistics';

export type Demographics = Pick<Measurement, 'age' | 'sex'>;

/** The metrics whose source gives a range of values. */
export type RangeMetric = Exclude<NormMetric, 'balance4' | 'flights'>;

export interface ComparisonGroup {
  band: AgeBand;
  /** The source has no band for the user's age, so `band` is the nearest one. */
  isNearestBand: boolean;
}

/** The middle half of a comparison group, or for sleepMin the recommended range, in stored units. */
export interface TypicalRange extends ComparisonGroup {
  low: number;
  high: number;
}

export type RangePosition = 'below' | 'within' | 'above';

/** Maps the user's own band, or one band for each sex where the table needs a sex and has none. */
function mapComparisonGroups<Row extends AgeBand, Values>(
  rows: readonly Row[],
  { age, sex }: Demographics,
  getValues: (row: Row) => Values,
): (ComparisonGroup & Values)[] {
  return selectSexGroups(rows, sex).map((group) => {
    const band = findAgeBand(group.rows, age);
    return { band, isNearestBand: !isAgeInBand(band, age), ...getValues(band) };
  });
}

export function hasTypicalRange(metric: NormMetric): metric is RangeMetric {
  return metric !== 'balance4' && metric !== 'flights';
}

export function getTypicalRanges(metric: RangeMetric, demographics: Demographics): TypicalRange[] {
  switch (metric) {
    case 'chairStand':
      return mapComparisonGroups(NORM_TABLES.chairStand.rows, demographics, (row) => ({
        low: Math.round(row.p25),
        high: Math.round(row.p75),
      }));
    case 'singleLeg':
      return mapComparisonGroups(NORM_TABLES.singleLeg.rows, demographics, (row) => {
        const halfWidth = (row.sd * INTERQUARTILE_RANGE_SD) / 2;
        return {
          low: Math.max(0, Math.round(row.mean - halfWidth)),
          high: Math.min(row.ceilingSeconds, Math.round(row.mean + halfWidth)),
        };
      });
    case 'sleepMin':
      return mapComparisonGroups(NORM_TABLES.sleepMin.rows, demographics, (row) => ({
        low: row.minHours * 60,
        high: row.maxHours * 60,
      }));
    case 'grip':
    case 'walkSpeed':
    case 'steps':
    case 'restingHr': {
      const { percentiles, rows } = NORM_TABLES[metric];
      return mapComparisonGroups(rows, demographics, ({ values }) => ({
        low: interpolateLinear(percentiles, values, 25),
        high: interpolateLinear(percentiles, values, 75),
      }));
    }
    default: {
      const { answers, rows } = NORM_TABLES[metric];
      return mapComparisonGroups(rows, demographics, ({ percents }) => {
        const findAnswer = (percentile: number): number =>
          answers.find((_, index) => sum(percents.slice(0, index + 1)) >= percentile) ?? NaN;
        return { low: findAnswer(25), high: findAnswer(75) };
      });
    }
  }
}

/** With a range for each sex, it compares `value` with their mean, as the score does. */
export function getRangePosition(value: number, ranges: readonly TypicalRange[]): RangePosition {
  if (value < mean(ranges.map(({ low }) => low))) return 'below';
  return value > mean(ranges.map(({ high }) => high)) ? 'above' : 'within';
}

/** Returns the percent of the comparison group who hold the fourth balance stage. */
export function getBalancePassRate(age: number): ComparisonGroup & { percentPassed: number } {
  const band = findAgeBand(NORM_TABLES.balance4.rows, age);
  return {
    band,
    isNearestBand: !isAgeInBand(band, age),
    percentPassed: Math.round(100 - band.percentFailed),
  };
}

/** Returns the chair stand counts linked with staying independent. The source starts at age 60. */
export function getIndependenceTargets(
  age: number,
  sex: Sex,
): (ComparisonGroup & { minimumStands: number })[] {
  return mapComparisonGroups(
    NORM_TABLES.chairStandIndependence.rows,
    { age, sex },
    ({ minimumStands }) => ({ minimumStands }),
  ).filter(({ band }) => age >= band.ageMin);
}

export function getMetricSourceKey(metric: NormMetric): string {
  return metric === 'flights' ? 'song_2023' : NORM_TABLES[metric].sourceKey;
}
