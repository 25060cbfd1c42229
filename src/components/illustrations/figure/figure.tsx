import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { COLORS, PRIMARY_SHIRT, type ShirtColors } from './colors';
import { formatTransform } from './geometry';
import { Head } from './head';
import { Arm, Leg } from './limbs';
import type { FigureView, Pose } from './scene-definition';
import { solveSkeleton } from './skeleton';

/** The head follows only part of the torso's lean, which keeps the gaze ahead. */
const HEAD_LEAN_RATIO = 0.55;

/** The origin is the hip. */
const TORSO_PATHS: Record<FigureView, string> = {
  side: 'M-10 3C-10 11 -8 16 -9.5 27C-11 39 -8 48 -1 48C5 48 8 43 10.5 35C12 29 9.5 24 10 17Q11 10 10.5 6Q0 1 -10 3Z',
  front:
    'M-14.5 3C-14 12 -11.5 17 -12 25L-15 42Q-13 47.5 -5 48Q0 42 5 48Q13 47.5 15 42L12 25C11.5 17 14 12 14.5 3Q0 -1 -14.5 3Z',
};

interface FigureProps {
  pose: Pose;
  shirt?: ShirtColors;
}

export function Figure({ pose, shirt = PRIMARY_SHIRT }: FigureProps): ReactElement {
  const { view, hip, torsoAngle, heldItem, headAngle = torsoAngle * HEAD_LEAN_RATIO } = pose;
  const { neck, arms, legs } = solveSkeleton(pose);
  const isSideView = view === 'side';
  const headTransform = formatTransform(neck, -headAngle);
  return (
    <G>
      {isSideView && <Arm joints={arms[1]} shirt={shirt} heldItem={heldItem} isShaded />}
      <Leg joints={legs[1]} view={view} footAngle={pose.legs[1].footAngle} isShaded={isSideView} />
      <Leg joints={legs[0]} view={view} footAngle={pose.legs[0].footAngle} />
      <Path d="M0 -3V6" transform={headTransform} stroke={COLORS.skinShade} strokeWidth={8} />
      <Path
        d={TORSO_PATHS[view]}
        transform={formatTransform(hip, -torsoAngle)}
        fill={shirt.torso}
      />
      <G transform={headTransform}>
        <Head view={view} />
      </G>
      {!isSideView && <Arm joints={arms[1]} shirt={shirt} heldItem={heldItem} />}
      <Arm joints={arms[0]} shirt={shirt} heldItem={heldItem} />
    </G>
  );
}
