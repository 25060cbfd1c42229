import { median } from 'simple-statistics';

import type { HealthMetric } from '@/lib/content/taxonomy';
import {
  type BoundedDateRange,
  isDateInRange,
  type LocalDate,
  toLocalDate,
} from '@/lib/domain/calendar';
import type { DailyHealthValue } from '@/lib/domain/entities';

export type DailyValue = Omit<DailyHealthValue, 'metric'>;

export interface SpeedSample {
  time: Date;
  metersPerSecond: number;
}

interface NumberRange {
  min: number;
  max: number;
}

/** Wide limits that reject recording errors. They are not norms. */
const PLAUSIBLE_RANGES: Record<HealthMetric, NumberRange> = {
  steps: { min: 1, max: 100_000 },
  walkSpeed: { min: 0.1, max: 3 },
  sleepMin: { min: 1, max: 20 * 60 },
  restingHr: { min: 25, max: 200 },
  flights: { min: 0.1, max: 1000 },
};

const WALKING_SPEED_RANGE: NumberRange = { min: 0.3, max: 2 };

function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

/** Also false for NaN, and for 0, which Health Connect returns for a day without data. */
export function isPlausibleHealthValue({ metric, value }: DailyHealthValue): boolean {
  return isInRange(value, PLAUSIBLE_RANGES[metric]);
}

export function filterByDateRange(
  values: readonly DailyValue[],
  range: BoundedDateRange,
): DailyValue[] {
  return values.filter(({ dayDate }) => isDateInRange(dayDate, range));
}

/** Returns one value for each date: `aggregate` of that date's `entries`. */
export function aggregateByDate(
  entries: readonly DailyValue[],
  aggregate: (values: number[]) => number,
): DailyValue[] {
  const valuesByDate = new Map<LocalDate, number[]>();
  for (const { dayDate, value } of entries) {
    const values = valuesByDate.get(dayDate) ?? [];
    values.push(value);
    valuesByDate.set(dayDate, values);
  }
  return [...valuesByDate].map(([dayDate, values]) => ({ dayDate, value: aggregate(values) }));
}

/** Returns the daily median of the `samples` at a walking pace, for a store without activity types. */
export function estimateWalkingSpeeds(samples: readonly SpeedSample[]): DailyValue[] {
  const walkingSpeeds = samples
    .filter(({ metersPerSecond }) => isInRange(metersPerSecond, WALKING_SPEED_RANGE))
    .map(({ time, metersPerSecond }) => ({ dayDate: toLocalDate(time), value: metersPerSecond }));
  return aggregateByDate(walkingSpeeds, median);
}
