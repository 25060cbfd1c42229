import { chunk, mean } from 'simple-statistics';

import { type LocalDate, parseLocalDate, type Timestamp } from '@/lib/domain/calendar';

export interface HistoryPoint {
  time: Timestamp;
  value: number;
}

/** More points than this would be narrower than the line on a phone. */
const MAX_PLOTTED_POINT_COUNT = 60;
const MAX_MARKER_COUNT = 14;
const MS_PER_DAY = 86_400_000;

export function createHistoryPoint(date: LocalDate, value: number): HistoryPoint {
  return { time: parseLocalDate(date).getTime(), value };
}

/** Splits ascending `points` wherever more than `maxGapDays` separate two of them. */
function splitAtGaps(points: readonly HistoryPoint[], maxGapDays: number): HistoryPoint[][] {
  const segments: HistoryPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    const previous = segment?.at(-1);
    if (segment && previous && Math.round((point.time - previous.time) / MS_PER_DAY) <= maxGapDays)
      segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Returns the line segments to draw. A long series is averaged in groups, never across a gap. */
export function getHistorySegments(
  points: readonly HistoryPoint[],
  maxGapDays: number,
): HistoryPoint[][] {
  const groupSize = Math.ceil(points.length / MAX_PLOTTED_POINT_COUNT);
  return splitAtGaps(points, maxGapDays).map((segment) =>
    chunk(segment, groupSize).map((group) => ({
      time: mean(group.map(({ time }) => time)),
      value: mean(group.map(({ value }) => value)),
    })),
  );
}

/**
 * Returns the points that get a dot: all of a short series, else the last one and those that have
 * a gap on both sides, which no line would show.
 */
export function selectMarkerPoints(segments: readonly HistoryPoint[][]): HistoryPoint[] {
  const points = segments.flat();
  if (points.length <= MAX_MARKER_COUNT) return points;
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  const markerPoints = [...new Set([...isolatedPoints, ...points.slice(-1)])];
  return markerPoints.length <= MAX_MARKER_COUNT ? markerPoints : points.slice(-1);
}
