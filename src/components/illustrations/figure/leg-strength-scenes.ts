import {
  ARMS_ON_HIPS,
  CHAIR,
  CHAIR_STAND_END,
  CHAIR_STAND_START,
  COUNTER_AHEAD,
  COUNTER_ALONGSIDE,
  FACING_COUNTER,
  placeHand,
  plantFoot,
  rotateLimb,
  SEATED,
  SEATED_SCALE,
  STANDING,
  WALL_BEHIND_CHAIR,
} from './base-poses';
import { STAIR_RISE } from './dimensions';
import type { Pose, SceneDefinitions } from './scene-definition';

const COMPANION: Pose = {
  ...STANDING,
  hip: [-70, 72.9],
  arms: [rotateLimb(5, 55), rotateLimb(15, 70)],
  legs: [plantFoot(-72), plantFoot(-70)],
};

const SUPINE: Pose = {
  view: 'side',
  hip: [8, 45],
  torsoAngle: -88,
  headAngle: -72,
  arms: [placeHand(15, 40), placeHand(15, 40)],
  legs: [plantFoot(48, 0, 36), plantFoot(52, 0, 36)],
};

export const LEG_STRENGTH_SCENES: SceneDefinitions = {
  'seated-leg-lift': {
    description: 'A person sits in a chair, then straightens one leg out in front.',
    scale: SEATED_SCALE,
    fixtures: [CHAIR],
    frames: [
      { pose: SEATED },
      { pose: { ...SEATED, legs: [{ angles: [87, 82], footAngle: 82 }, plantFoot(18)] } },
    ],
  },
  'sit-to-stand': {
    description: 'A person with crossed arms leans forward in a chair, then stands up tall.',
    fixtures: [WALL_BEHIND_CHAIR, CHAIR],
    frames: [{ pose: CHAIR_STAND_START }, { pose: CHAIR_STAND_END }],
  },
  'split-squat': {
    description:
      'A person stands with one foot far ahead, then lowers the back knee near the floor.',
    fixtures: [COUNTER_ALONGSIDE],
    frames: [
      {
        pose: {
          ...STANDING,
          hip: [0, 66],
          arms: ARMS_ON_HIPS,
          legs: [plantFoot(28), plantFoot(-40, -45)],
        },
      },
      {
        pose: {
          ...STANDING,
          hip: [-3, 44],
          arms: ARMS_ON_HIPS,
          legs: [plantFoot(28), plantFoot(-38, -65)],
        },
      },
    ],
  },
  'heel-raise': {
    description: 'A person holds a counter, then rises onto the balls of both feet.',
    fixtures: [COUNTER_AHEAD],
    frames: [
      { pose: FACING_COUNTER },
      {
        pose: { ...FACING_COUNTER, hip: [5, 79.5], legs: [plantFoot(3, -38), plantFoot(7, -38)] },
        motionArrow: [
          [-14, 5],
          [-14, 25],
        ],
      },
    ],
  },
  'step-up': {
    description: 'A person holds the rail with one foot on the bottom stair, then stands on it.',
    scale: 0.95,
    fixtures: [{ kind: 'stairs', x: 0, stepCount: 2 }],
    frames: [
      {
        pose: {
          view: 'side',
          hip: [-17, 72.5],
          torsoAngle: 7,
          arms: [rotateLimb(-8, 4), placeHand(14, 97)],
          legs: [plantFoot(7, 0, STAIR_RISE), plantFoot(-21)],
        },
      },
      {
        pose: {
          ...STANDING,
          hip: [8, 86.9],
          arms: [rotateLimb(-3, 8), placeHand(38, 111)],
          legs: [plantFoot(7, 0, STAIR_RISE), plantFoot(10, 0, STAIR_RISE)],
        },
      },
    ],
  },
  'power-stair-climb': {
    description: 'A person climbs a flight of stairs quickly with one hand on the rail.',
    scale: 0.84,
    fixtures: [{ kind: 'stairs', x: -36, stepCount: 4 }],
    frames: [
      {
        pose: {
          view: 'side',
          hip: [-50, 72],
          torsoAngle: 12,
          arms: [rotateLimb(-40, 30), placeHand(-14, 101)],
          legs: [plantFoot(-28, 0, STAIR_RISE), plantFoot(-59)],
        },
      },
      {
        pose: {
          view: 'side',
          hip: [8, 102],
          torsoAngle: 14,
          arms: [rotateLimb(-10, 75), placeHand(48, 137)],
          legs: [plantFoot(-2, -20, 2 * STAIR_RISE), plantFoot(25, 0, 3 * STAIR_RISE)],
        },
      },
    ],
  },
  'bed-bridge': {
    description: 'A person lies face up on a bed with bent knees, then lifts the hips.',
    scale: 0.94,
    fixtures: [{ kind: 'bed', x: -72, width: 144 }],
    frames: [
      { pose: SUPINE },
      {
        pose: { ...SUPINE, hip: [4, 63], torsoAngle: -113, headAngle: -62 },
        motionArrow: [
          [2, 80],
          [2, 100],
        ],
      },
    ],
  },
  'kneel-and-rise': {
    description: 'With a helper nearby, a person puts both hands on a chair, then lowers one knee.',
    scale: 0.82,
    fixtures: [
      { kind: 'mat', x: -50, width: 78 },
      { kind: 'wall', x: 74 },
      { kind: 'mirroredChair', x: 66 },
    ],
    frames: [
      {
        companionPose: COMPANION,
        pose: {
          view: 'side',
          hip: [-10, 64],
          torsoAngle: 66,
          arms: [placeHand(36, 37.5), placeHand(41, 37.5)],
          legs: [plantFoot(-36, -35), plantFoot(10)],
        },
      },
      {
        companionPose: COMPANION,
        pose: {
          view: 'side',
          hip: [-7, 39.5],
          torsoAngle: 30,
          arms: [placeHand(36, 37.5), placeHand(41, 37.5)],
          legs: [plantFoot(-41, -80), plantFoot(14)],
        },
      },
    ],
  },
  'floor-get-up': {
    description:
      'With a helper nearby, a person on hands and knees brings one foot forward to rise.',
    scale: 0.82,
    fixtures: [
      { kind: 'mirroredChair', x: 76 },
      { kind: 'mat', x: -56, width: 92 },
    ],
    frames: [
      {
        companionPose: COMPANION,
        pose: {
          view: 'side',
          hip: [-15, 39.5],
          torsoAngle: 73,
          headAngle: 55,
          arms: [placeHand(24, 4), placeHand(29, 4)],
          legs: [plantFoot(-46, -80), plantFoot(-42, -80)],
        },
      },
      {
        companionPose: COMPANION,
        pose: {
          view: 'side',
          hip: [-14, 39.5],
          torsoAngle: 8,
          arms: [rotateLimb(45, 80), rotateLimb(58, 92)],
          legs: [plantFoot(19), plantFoot(-46, -80)],
        },
        motionArrow: [
          [20, 92],
          [20, 116],
        ],
      },
    ],
  },
};
