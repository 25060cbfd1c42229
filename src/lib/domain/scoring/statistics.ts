import { errorFunction, sum } from 'simple-statistics';

/** The interquartile range of a normal distribution, in standard deviations. */
export const INTERQUARTILE_RANGE_SD = 1.349;

/** Returns the percentile, 0 to 100, of `zScore` in the standard normal distribution. */
export function getNormalPercentile(zScore: number): number {
  return 50 * (1 + errorFunction(zScore / Math.SQRT2));
}

/** Interpolates linearly through ascending `xValues`, extending the first and last segments. */
export function interpolateLinear(
  xValues: readonly number[],
  yValues: readonly number[],
  x: number,
): number {
  const startIndex = Math.max(
    0,
    xValues.slice(0, -1).findLastIndex((xValue) => xValue < x),
  );
  const [x0 = NaN, x1 = NaN] = xValues.slice(startIndex);
  const [y0 = NaN, y1 = NaN] = yValues.slice(startIndex);
  return y0 + ((x - x0) * (y1 - y0)) / (x1 - x0);
}

export interface WeightedScore {
  score: number;
  weight: number;
}

export function sumWeights(items: readonly Pick<WeightedScore, 'weight'>[]): number {
  return sum(items.map(({ weight }) => weight));
}

/** Returns null when `items` is empty. */
export function getWeightedMean(items: readonly WeightedScore[]): number | null {
  if (items.length === 0) return null;
  return sum(items.map(({ score, weight }) => score * weight)) / sumWeights(items);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
