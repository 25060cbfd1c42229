import { COUNTER_HEIGHT } from './dimensions';
import { RADIANS_PER_DEGREE } from './geometry';
import type { Fixture, LegPose, LimbPose, Pair, Pose } from './scene-definition';

const HAND_RADIUS = 3.5;

/** The sole is modeled as two circles, at the heel and the toe, relative to the ankle. */
const SOLE = { heelX: -2.5, toeX: 12, y: -3, radius: 3 };

export function rotateLimb(upperAngle: number, lowerAngle: number): LimbPose {
  return { angles: [upperAngle, lowerAngle] };
}

export function placeHand(x: number, y: number): LimbPose {
  return { target: [x, y] };
}

export function holdCounter(x: number): LimbPose {
  return placeHand(x, COUNTER_HEIGHT + HAND_RADIUS);
}

export function placeAnkle(x: number, y: number, footAngle = 0): LegPose {
  return { target: [x, y], footAngle };
}

/** Returns a leg with its ankle at `x` and the lowest point of its shoe on `surfaceY`. */
export function plantFoot(x: number, footAngle = 0, surfaceY = 0): LegPose {
  const radians = footAngle * RADIANS_PER_DEGREE;
  const contactX = footAngle < 0 ? SOLE.toeX : SOLE.heelX;
  const contactY = contactX * Math.sin(radians) + SOLE.y * Math.cos(radians) - SOLE.radius;
  return placeAnkle(x, surfaceY - contactY, footAngle);
}

/** Seated scenes are shorter than standing ones, so they are enlarged to fill the canvas. */
export const SEATED_SCALE = 1.2;

export const CHAIR: Fixture = { kind: 'chair', x: -30 };
export const WALL_BEHIND_CHAIR: Fixture = { kind: 'wall', x: -38 };
export const COUNTER_AHEAD: Fixture = { kind: 'counter', x: 26, width: 38 };
export const COUNTER_ALONGSIDE: Fixture = { kind: 'counter', x: -58, width: 116 };

const CROSSED_ARMS: Pair<LimbPose> = [
  { angles: [14, 160], foreshortening: [0.95, 0.75] },
  { angles: [32, 190], foreshortening: [0.95, 0.7] },
];

export const ARMS_ON_HIPS: Pair<LimbPose> = [
  { angles: [-42, 48], foreshortening: [0.9, 0.85] },
  { angles: [-50, 40], foreshortening: [0.9, 0.85] },
];

export const STANDING: Pose = {
  view: 'side',
  hip: [0, 72.9],
  torsoAngle: 0,
  arms: [rotateLimb(-3, 8), rotateLimb(6, 20)],
  legs: [plantFoot(-1), plantFoot(3)],
};

export const FACING_COUNTER: Pose = { ...STANDING, arms: [holdCounter(31), holdCounter(36)] };

export const BESIDE_COUNTER: Pose = { ...STANDING, arms: [rotateLimb(-5, 5), holdCounter(29)] };

export const STANDING_FRONT: Pose = {
  view: 'front',
  hip: [0, 73],
  torsoAngle: 0,
  arms: [rotateLimb(-12, -4), rotateLimb(12, 4)],
  legs: [plantFoot(-8), plantFoot(8)],
};

export const SEATED: Pose = {
  view: 'side',
  hip: [-16, 42.5],
  torsoAngle: 0,
  arms: [placeHand(-10, 36), placeHand(-8, 37)],
  legs: [plantFoot(16), plantFoot(20)],
};

export const CHAIR_STAND_START: Pose = {
  view: 'side',
  hip: [-7, 42.5],
  torsoAngle: 16,
  arms: CROSSED_ARMS,
  legs: [plantFoot(19), plantFoot(23)],
};

export const CHAIR_STAND_END: Pose = { ...CHAIR_STAND_START, hip: [20, 72.9], torsoAngle: 0 };

export const WALKING: Pose = {
  view: 'side',
  hip: [0, 70],
  torsoAngle: 3,
  arms: [rotateLimb(-24, -8), rotateLimb(20, 42)],
  legs: [plantFoot(20, 16), plantFoot(-25, -28)],
};

/** Returns the opposite phase of a side view `pose`, with near and far limbs exchanged. */
export function swapLimbs(pose: Pose): Pose {
  return { ...pose, arms: [pose.arms[1], pose.arms[0]], legs: [pose.legs[1], pose.legs[0]] };
}
