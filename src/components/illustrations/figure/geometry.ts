import type { Pair, Point } from './scene-definition';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the point at `distance` from `origin`, at `angle` from straight down. */
export function movePoint(origin: Point, angle: number, distance: number): Point {
  const radians = angle * RADIANS_PER_DEGREE;
  return [origin[0] + distance * Math.sin(radians), origin[1] - distance * Math.cos(radians)];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the direction from `start` to `end`, measured from straight down. */
export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end[0] - start[0], start[1] - end[1]) / RADIANS_PER_DEGREE;
}

export function formatPoint([x, y]: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns an SVG transform that moves to `origin` and rotates counterclockwise by `angle`. */
export function formatTransform(origin: Point, angle = 0): string {
  return `translate(${formatPoint(origin)}) rotate(${angle.toFixed(2)})`;
}

/** Returns the path of a capsule whose radius tapers from `start` to `end`. */
export function createCapsulePath(start: Point, end: Point, radii: Pair<number>): string {
  const [startRadius, endRadius] = radii;
  const normalAngle = getAngle(start, end) + 90;
  const formatCorner = (center: Point, offset: number): string =>
    formatPoint(movePoint(center, normalAngle, offset));
  return [
    `M${formatCorner(start, startRadius)}`,
    `L${formatCorner(end, endRadius)}`,
    `A${endRadius} ${endRadius} 0 0 0 ${formatCorner(end, -endRadius)}`,
    `L${formatCorner(start, -startRadius)}`,
    `A${startRadius} ${startRadius} 0 0 0 ${formatCorner(start, startRadius)}Z`,
  ].join('');
}
