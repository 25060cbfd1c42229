import { mean, standardDeviation } from 'simple-statistics';

import { HEALTH_METRICS, type HealthMetric } from '@/lib/content/taxonomy';
import { buildHealthValues } from '@test/builders';

import { detectHealthChanges, type HealthChange } from './detect-changes';

const TODAY = '2027-01-14';
const SEED = 1;
const USER_COUNT = 1000;
const AUTOCORRELATION = 0.2;
const WEEKDAY_VARIANCE_SHARE = 0.1;
const DAY_DATES = buildHealthValues('steps', 0, 70).map(({ dayDate }) => dayDate);

/** Each user draws a coefficient of variation between `minVariation` and `maxVariation`. */
const NOISE_MODELS = {
  steps: { median: 6000, minVariation: 0.3, maxVariation: 0.45, resolution: 1 },
  walkSpeed: { median: 1.1, minVariation: 0.06, maxVariation: 0.1, resolution: 0.01 },
  sleepMin: { median: 420, minVariation: 0.1, maxVariation: 0.18, resolution: 1 },
  restingHr: { median: 64, minVariation: 0.03, maxVariation: 0.06, resolution: 1 },
  flights: { median: 6, minVariation: 0.5, maxVariation: 0.8, resolution: 1 },
};

/** A Park-Miller generator of uniform values between 0 and 1. */
function createRandom(seed: number) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Log-normal days with a weekday effect and AR(1) noise. `recentFactor` scales the last 14. */
function generateSeries(metric: HealthMetric, recentFactor: number, getRandom: () => number) {
  const { sqrt, log, cos, exp, round, PI } = Math;
  const getNormal = () => sqrt(-2 * log(getRandom())) * cos(2 * PI * getRandom());
  const { median, minVariation, maxVariation, resolution } = NOISE_MODELS[metric];
  const variation = minVariation + (maxVariation - minVariation) * getRandom();
  const logDeviation = sqrt(log(1 + variation ** 2));
  const draws = Array.from({ length: 7 }, getNormal);
  const weekdayEffects = draws.map((draw) => (draw - mean(draws)) / standardDeviation(draws));

  let noise = getNormal();
  return DAY_DATES.map((dayDate, index) => {
    noise = AUTOCORRELATION * noise + sqrt(1 - AUTOCORRELATION ** 2) * getNormal();
    const zScore =
      sqrt(WEEKDAY_VARIANCE_SHARE) * (weekdayEffects[index % 7] ?? 0) +
      sqrt(1 - WEEKDAY_VARIANCE_SHARE) * noise;
    const value = median * exp(logDeviation * zScore) * (index < 56 ? 1 : recentFactor);
    return { metric, dayDate, value: round(value / resolution) * resolution };
  });
}

function measureRate(
  metrics: readonly HealthMetric[],
  recentFactor: number,
  isCounted: (change: HealthChange) => boolean,
) {
  const getRandom = createRandom(SEED);
  const outcomes = Array.from({ length: USER_COUNT }, () => {
    const values = metrics.flatMap((metric) => generateSeries(metric, recentFactor, getRandom));
    return Number(detectHealthChanges(values, TODAY).some(isCounted));
  });
  return mean(outcomes);
}

describe('detectHealthChanges on seeded noisy series', () => {
  it('detects at least 90% of 35% drops in steps', () => {
    const rate = measureRate(['steps'], 0.65, ({ direction }) => direction === 'down');
    expect(rate).toBeGreaterThanOrEqual(0.9);
  });

  it('reports a change in any of the five metrics for at most 5% of stable users', () => {
    expect(measureRate(HEALTH_METRICS, 1, () => true)).toBeLessThanOrEqual(0.05);
  });
});
