import { addLocalDays, type LocalDate, parseLocalDate } from '@/lib/domain/calendar';
import type { DailyHealthValue } from '@/lib/domain/entities';
import { roundToDecimals } from '@/lib/domain/format';

const MS_PER_DAY = 86_400_000;

/** Returns a deterministic pseudo-random number from -1 to 1. */
export function getNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Returns plausible watch data, the same on every call, from `start` up to but not including `end`. */
export function generateHealthValues(start: LocalDate, end: LocalDate): DailyHealthValue[] {
  const values: DailyHealthValue[] = [];
  for (let dayDate = start; dayDate < end; dayDate = addLocalDays(dayDate, 1)) {
    const dayNumber = Math.round(parseLocalDate(dayDate).getTime() / MS_PER_DAY);
    const season = Math.sin(dayNumber / 58);
    // 18 days of fewer steps, twice a year, give change detection something to find.
    const stepFactor = dayNumber % 182 >= 70 && dayNumber % 182 < 88 ? 0.62 : 1;
    values.push(
      {
        metric: 'steps',
        dayDate,
        value: Math.round(stepFactor * (5600 + 700 * season + 1300 * getNoise(dayNumber))),
      },
      {
        metric: 'walkSpeed',
        dayDate,
        value: roundToDecimals(1.1 + 0.02 * season + 0.05 * getNoise(dayNumber + 0.2), 2),
      },
      { metric: 'sleepMin', dayDate, value: Math.round(420 + 40 * getNoise(dayNumber + 0.4)) },
      {
        metric: 'restingHr',
        dayDate,
        value: Math.round(64 - season + 2 * getNoise(dayNumber + 0.6)),
      },
      { metric: 'flights', dayDate, value: Math.round(4 + 2 * getNoise(dayNumber + 0.8)) },
    );
  }
  return values;
}
