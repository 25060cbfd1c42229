import { mean } from 'simple-statistics';

import type { HealthMetric } from '@/lib/content/taxonomy';
import { addLocalDays } from '@/lib/domain/calendar';
import type { DailyHealthValue } from '@/lib/domain/entities';

export const MOVING_AVERAGE_DAYS = 7;

/** In stored units. */
export const METRIC_AXIS_STEPS: Record<HealthMetric, number> = {
  steps: 1000,
  walkSpeed: 0.1,
  sleepMin: 60,
  restingHr: 5,
  flights: 2,
};

/** Replaces each of one metric's ascending `values` with the mean of the 7 days that end on it. */
export function getMovingAverages(values: readonly DailyHealthValue[]): DailyHealthValue[] {
  return values.map((sample, index) => {
    const firstDate = addLocalDays(sample.dayDate, 1 - MOVING_AVERAGE_DAYS);
    const windowValues = values
      .slice(Math.max(0, index + 1 - MOVING_AVERAGE_DAYS), index + 1)
      .filter(({ dayDate }) => dayDate >= firstDate);
    return { ...sample, value: mean(windowValues.map(({ value }) => value)) };
  });
}

/** Returns a value axis on multiples of `step`, padded so that a small change looks small. */
export function getAxisRange(values: readonly number[], step: number): [number, number] {
  const roundToStep = (value: number): number => Math.round(value / step) * step;
  return [
    Math.max(0, roundToStep(Math.min(...values)) - step),
    roundToStep(Math.max(...values)) + step,
  ];
}
