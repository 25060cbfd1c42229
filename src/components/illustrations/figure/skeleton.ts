import { ARM_SEGMENT_LENGTHS, LEG_SEGMENT_LENGTHS, NECK_HEIGHT, TORSO_LENGTH } from './dimensions';
import { getAngle, getDistance, movePoint, RADIANS_PER_DEGREE } from './geometry';
import type { FigureView, LimbPose, Pair, Point, Pose } from './scene-definition';

/** Shoulder, elbow and hand, or hip, knee and ankle. */
export interface LimbJoints {
  root: Point;
  middle: Point;
  end: Point;
}

export interface Skeleton {
  neck: Point;
  arms: Pair<LimbJoints>;
  legs: Pair<LimbJoints>;
}

type BendDirection = 1 | -1;

interface LimbLayout {
  lengths: Pair<number>;
  /** Distance of each root joint from the spine. */
  rootOffset: number;
  bendDirections: Pair<BendDirection>;
}

const ARM_LAYOUTS: Record<FigureView, LimbLayout> = {
  side: { lengths: ARM_SEGMENT_LENGTHS, rootOffset: 0, bendDirections: [-1, -1] },
  front: { lengths: ARM_SEGMENT_LENGTHS, rootOffset: 13, bendDirections: [-1, 1] },
};

const LEG_LAYOUTS: Record<FigureView, LimbLayout> = {
  side: { lengths: LEG_SEGMENT_LENGTHS, rootOffset: 0, bendDirections: [1, 1] },
  front: { lengths: LEG_SEGMENT_LENGTHS, rootOffset: 6, bendDirections: [-1, 1] },
};

/** Two-bone inverse kinematics. A `target` out of reach gives a straight limb pointing at it. */
function solveAngles(
  root: Point,
  target: Point,
  [upperLength, lowerLength]: Pair<number>,
  bendDirection: BendDirection,
): Pair<number> {
  const distance = getDistance(root, target);
  const cosine =
    (upperLength ** 2 + distance ** 2 - lowerLength ** 2) / (2 * upperLength * distance);
  const bendAngle = Math.acos(Math.min(1, cosine)) / RADIANS_PER_DEGREE;
  const upperAngle = getAngle(root, target) + bendDirection * bendAngle;
  return [upperAngle, getAngle(movePoint(root, upperAngle, upperLength), target)];
}

function solveLimb(
  root: Point,
  limb: LimbPose,
  lengths: Pair<number>,
  bendDirection: BendDirection,
): LimbJoints {
  const [upperAngle, lowerAngle] =
    'target' in limb ? solveAngles(root, limb.target, lengths, bendDirection) : limb.angles;
  const [upperRatio, lowerRatio] = ('angles' in limb ? limb.foreshortening : null) ?? [1, 1];
  const middle = movePoint(root, upperAngle, lengths[0] * upperRatio);
  return { root, middle, end: movePoint(middle, lowerAngle, lengths[1] * lowerRatio) };
}

function solveLimbPair(
  center: Point,
  torsoAngle: number,
  limbs: Pair<LimbPose>,
  { lengths, rootOffset, bendDirections }: LimbLayout,
): Pair<LimbJoints> {
  const getRoot = (offset: number): Point => movePoint(center, 90 - torsoAngle, offset);
  return [
    solveLimb(getRoot(-rootOffset), limbs[0], lengths, bendDirections[0]),
    solveLimb(getRoot(rootOffset), limbs[1], lengths, bendDirections[1]),
  ];
}

/** Returns the joint positions of `pose`. Segment lengths are the same for every pose. */
export function solveSkeleton({ view, hip, torsoAngle, arms, legs }: Pose): Skeleton {
  const spineAngle = 180 - torsoAngle;
  const shoulderCenter = movePoint(hip, spineAngle, TORSO_LENGTH);
  return {
    neck: movePoint(hip, spineAngle, NECK_HEIGHT),
    arms: solveLimbPair(shoulderCenter, torsoAngle, arms, ARM_LAYOUTS[view]),
    legs: solveLimbPair(hip, torsoAngle, legs, LEG_LAYOUTS[view]),
  };
}
