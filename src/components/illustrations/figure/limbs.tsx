import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { COLORS, type ShirtColors } from './colors';
import { createCapsulePath, formatTransform, getAngle, movePoint } from './geometry';
import { HeldItem } from './held-item';
import type { FigureView, HeldItemKind } from './scene-definition';
import type { LimbJoints } from './skeleton';

const SLEEVE_LENGTH = 11;
const TROUSER_HEM_OFFSET = 3;

/** The origin is the ankle. */
const SHOE_PATHS: Record<FigureView, string> = {
  side: 'M-4.5 2H3Q6 -0.5 11 -1Q15 -1.5 15 -4Q15 -6 12 -6H-3Q-5.5 -6 -5.5 -3ZM-5.3 -4.2H15',
  front: 'M-3.6 2H3.6Q6 -1 6 -4Q6 -6 4 -6H-4Q-6 -6 -6 -4Q-6 -1 -3.6 2ZM-6 -4.2H6',
};

interface ArmProps {
  joints: LimbJoints;
  shirt: ShirtColors;
  heldItem?: HeldItemKind;
  isShaded?: boolean;
}

export function Arm({ joints, shirt, heldItem, isShaded = false }: ArmProps): ReactElement {
  const { root: shoulder, middle: elbow, end: hand } = joints;
  const sleeveEnd = movePoint(shoulder, getAngle(shoulder, elbow), SLEEVE_LENGTH);
  return (
    <G fill={isShaded ? COLORS.skinShade : COLORS.skin}>
      <Path d={createCapsulePath(shoulder, elbow, [4.4, 3.8])} />
      <Path
        d={createCapsulePath(shoulder, sleeveEnd, [5.6, 5])}
        fill={isShaded ? shirt.sleeveShade : shirt.sleeve}
      />
      {heldItem && <HeldItem kind={heldItem} joints={joints} isShaded={isShaded} />}
      <Path d={createCapsulePath(elbow, hand, [4.1, 3])} fill={COLORS.skinShade} />
      <Circle cx={hand[0]} cy={hand[1]} r={4.1} fill={COLORS.skinShade} />
      <Path d={createCapsulePath(elbow, hand, [3.6, 2.5])} />
      <Circle cx={hand[0]} cy={hand[1]} r={3.6} />
      <Path
        d={createCapsulePath(elbow, movePoint(elbow, getAngle(elbow, shoulder), 2), [3.6, 3.6])}
      />
    </G>
  );
}

interface LegProps {
  joints: LimbJoints;
  view: FigureView;
  footAngle?: number;
  isShaded?: boolean;
}

export function Leg({ joints, view, footAngle, isShaded = false }: LegProps): ReactElement {
  const { root: hip, middle: knee, end: ankle } = joints;
  const hem = movePoint(ankle, getAngle(ankle, knee), TROUSER_HEM_OFFSET);
  return (
    <G fill={isShaded ? COLORS.trousersShade : COLORS.trousers}>
      <Path d={createCapsulePath(hip, knee, [view === 'side' ? 9 : 7.6, 5.8])} />
      <Path d={createCapsulePath(knee, hem, [5.8, 4.1])} />
      <Path
        d={SHOE_PATHS[view]}
        transform={formatTransform(ankle, footAngle)}
        fill={isShaded ? COLORS.shoeShade : COLORS.shoe}
        stroke={COLORS.outline}
        strokeWidth={0.9}
      />
    </G>
  );
}
