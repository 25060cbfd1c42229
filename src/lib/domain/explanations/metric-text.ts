import type { NormMetric, UnitSystem } from '@/lib/content/taxonomy';
import { formatNumber } from '@/lib/domain/format';
import type { ComparisonGroup, TypicalRange } from '@/lib/domain/scoring/typical-range';
import { convertFromKg, WEIGHT_UNIT_LABELS } from '@/lib/domain/units';

const SPEED_UNITS: Record<UnitSystem, { label: string; perMeterPerSecond: number }> = {
  metric: { label: 'km/h', perMeterPerSecond: 3.6 },
  imperial: { label: 'mph', perMeterPerSecond: 3600 / 1609.344 },
};

const COUNTED_NOUNS: Partial<Record<NormMetric, string>> = {
  chairStand: 'stand',
  singleLeg: 'second',
  activityDays: 'day',
  strengthSessions: 'session',
  steps: 'step',
  sleepMin: 'hour',
  flights: 'flight',
};

const GROUP_NOUNS: Record<string, string> = { female: 'Women', male: 'Men' };

/** Converts a stored value to the unit that the user sees. */
export function convertMetricValue(metric: NormMetric, value: number, units: UnitSystem): number {
  if (metric === 'grip') return convertFromKg(value, units);
  if (metric === 'walkSpeed') return value * SPEED_UNITS[units].perMeterPerSecond;
  return metric === 'sleepMin' ? value / 60 : value;
}

export function getMetricDecimalCount(metric: NormMetric): number {
  return metric === 'steps' || metric === 'restingHr' ? 0 : 1;
}

/** Formats a stored value without its unit. */
export function formatMetricNumber(metric: NormMetric, value: number, units: UnitSystem): string {
  return formatNumber(convertMetricValue(metric, value, units), getMetricDecimalCount(metric));
}

/** Returns the words that follow the number, such as "stands" or "out of 5". */
export function getMetricUnit(metric: NormMetric, value: number, units: UnitSystem): string {
  const noun = COUNTED_NOUNS[metric];
  if (noun) return formatMetricNumber(metric, value, units) === '1' ? noun : `${noun}s`;
  if (metric === 'grip') return WEIGHT_UNIT_LABELS[units];
  if (metric === 'walkSpeed') return SPEED_UNITS[units].label;
  if (metric === 'restingHr') return 'beats a minute';
  return metric === 'balance4' ? 'of 4 stages' : 'out of 5';
}

/** Formats a stored value with its unit: "12 stands", "2.5 mph". */
export function formatMetricValue(metric: NormMetric, value: number, units: UnitSystem): string {
  return `${formatMetricNumber(metric, value, units)} ${getMetricUnit(metric, value, units)}`;
}

/** Formats a range with its unit: "10 to 15 stands". */
export function formatMetricRange(
  metric: NormMetric,
  { low, high }: Pick<TypicalRange, 'low' | 'high'>,
  units: UnitSystem,
): string {
  const highText = formatMetricValue(metric, high, units);
  return low === high ? highText : `${formatMetricNumber(metric, low, units)} to ${highText}`;
}

/** Names a comparison group: "Women aged 70 to 74". */
export function formatComparisonGroup({ band }: ComparisonGroup): string {
  const ages =
    band.ageMax === null ? `${band.ageMin} and over` : `${band.ageMin} to ${band.ageMax}`;
  return `${GROUP_NOUNS[band.sex] ?? 'People'} aged ${ages}`;
}

/** Returns the caveat for a group that is not a published band of the user's age, else null. */
export function getComparisonCaveat({ band, isNearestBand }: ComparisonGroup): string | null {
  if (band.isEstimate) return 'This range is an estimate, because the study starts at age 60.';
  return isNearestBand ? 'This is the closest age group in the study.' : null;
}
