import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { COLORS, SURFACE_OPACITY } from './figure/colors';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './figure/dimensions';
import { formatTransform } from './figure/geometry';
import { IllustrationCanvas } from './figure/illustration-canvas';
import type { Point } from './figure/scene-definition';

interface FootPosition {
  description: string;
  /** Shoe centers relative to the canvas center. Toes point toward negative y. */
  left: Point;
  right: Point;
  isLeftLifted?: boolean;
}

const FOOT_POSITIONS: readonly FootPosition[] = [
  {
    description: 'Seen from above, two feet stand side by side and touch.',
    left: [-15, 0],
    right: [15, 0],
  },
  {
    description:
      'Seen from above, one foot is half a step ahead, with its arch by the other big toe.',
    left: [-13, 17],
    right: [13, -17],
  },
  {
    description: 'Seen from above, one foot is right in front of the other, heel touching toes.',
    left: [0, 38],
    right: [0, -38],
  },
  {
    description: 'Seen from above, one foot is on the floor and the other is lifted.',
    left: [-22, 0],
    right: [20, 0],
    isLeftLifted: true,
  },
];

/** A right shoe, 76 units long, centered on the origin. */
const SOLE_PATH =
  'M-3 -38C8 -38 15 -24 15 -11C15 2 11.5 12 11.5 25C11.5 34 6 38 0 38C-6 38 -11.5 34 -11.5 25C-11.5 16 -10 12 -10.5 5C-11 -2 -14.5 -7 -14.5 -16C-14.5 -28 -11 -38 -3 -38Z';

function Shoe(): ReactElement {
  return (
    <>
      <Path d={SOLE_PATH} fill={COLORS.shoe} stroke={COLORS.outline} strokeWidth={1.2} />
      <Path d={SOLE_PATH} transform="scale(0.84 0.93)" fill={COLORS.trousers} />
      <Path d="M-6 12Q0 7 6 12V25C6 34 -6 34 -6 25Z" fill={COLORS.trousersShade} />
      <Path d="M-10 -22Q-1 -28 9 -21" fill="none" stroke={COLORS.trousersShade} strokeWidth={1.4} />
      <Path d="M-5 -13H5M-5 -7.5H5M-4.5 -2H4.5M-4 3.5H4" stroke={COLORS.shoe} strokeWidth={2} />
    </>
  );
}

function LiftedShoe(): ReactElement {
  return (
    <Path d={SOLE_PATH} fill="none" stroke={COLORS.accent} strokeWidth={2} strokeDasharray="4 6" />
  );
}

/** Draws the feet from above for stage `stageIndex` (0 to 3) of the four-stage balance check. */
export function FootPositionIllustration({ stageIndex }: { stageIndex: number }): ReactElement {
  const position = FOOT_POSITIONS[stageIndex];
  if (!position) throw new RangeError(`stageIndex must be 0 to 3, received ${stageIndex}`);
  return (
    <IllustrationCanvas description={position.description}>
      <G transform={formatTransform([CANVAS_WIDTH / 2, CANVAS_HEIGHT / 2])}>
        <Circle r={86} fill={COLORS.fixture} fillOpacity={SURFACE_OPACITY} />
        <G transform={`${formatTransform(position.left)} scale(-1 1)`}>
          {position.isLeftLifted ? <LiftedShoe /> : <Shoe />}
        </G>
        <G transform={formatTransform(position.right)}>
          <Shoe />
        </G>
      </G>
    </IllustrationCanvas>
  );
}
