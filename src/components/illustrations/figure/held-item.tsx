import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS } from './colors';
import { formatPoint, formatTransform, getAngle } from './geometry';
import type { HeldItemKind } from './scene-definition';
import type { LimbJoints } from './skeleton';

interface HeldItemProps {
  kind: HeldItemKind;
  joints: LimbJoints;
  isShaded: boolean;
}

export function HeldItem({ kind, joints, isShaded }: HeldItemProps): ReactElement | null {
  const { root: shoulder, middle: elbow, end: hand } = joints;
  const color = isShaded ? COLORS.equipmentShade : COLORS.equipment;
  switch (kind) {
    case 'can':
      return (
        <G transform={formatTransform(hand, getAngle(elbow, hand))}>
          <Rect
            transform="translate(-9 -5)"
            width={18}
            height={10}
            rx={1.5}
            fill={COLORS.outline}
          />
          <Rect transform="translate(-7 -5)" width={14} height={10} fill={color} />
        </G>
      );
    case 'bag':
      return (
        <G transform={formatTransform(hand)} stroke={color} strokeWidth={2}>
          <Path d="M-6 -10C-6 3 6 3 6 -10" fill="none" />
          <Path d="M-10 -10H10L12 -31H-12Z" fill={color} />
        </G>
      );
    case 'band':
      return (
        <Path
          d={`M${formatPoint([shoulder[0] - 10, shoulder[1] - 11])}L${formatPoint(hand)}l1 -10`}
          fill="none"
          stroke={color}
          strokeWidth={2.6}
        />
      );
    case 'gripMeter':
      // Only the near hand holds the meter.
      return isShaded ? null : (
        <G transform={formatTransform(hand)} stroke={color} strokeWidth={2.4}>
          <Rect transform="translate(-2 -7)" width={9} height={14} rx={2.5} fill="none" />
          <Circle cx={2.5} cy={14} r={7} fill={COLORS.shoe} />
          <Path d="M2.5 14l3 3" stroke={COLORS.face} strokeWidth={1.4} />
        </G>
      );
  }
}
