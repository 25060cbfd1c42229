import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from './colors';
import { formatPoint, getAngle, movePoint } from './geometry';
import type { Pair, Point } from './scene-definition';

interface ArrowProps {
  points: Pair<Point>;
  strokeWidth: number;
}

export function Arrow({ points: [start, end], strokeWidth }: ArrowProps): ReactElement {
  const tip = formatPoint(end);
  const formatHeadCorner = (angle: number): string =>
    formatPoint(movePoint(end, getAngle(end, start) + angle, strokeWidth * 3));
  return (
    <Path
      d={`M${formatPoint(start)}L${tip}M${formatHeadCorner(-42)}L${tip}L${formatHeadCorner(42)}`}
      fill="none"
      stroke={COLORS.accent}
      strokeWidth={strokeWidth}
    />
  );
}
