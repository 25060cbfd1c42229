import {
  BESIDE_COUNTER,
  CHAIR,
  COUNTER_ALONGSIDE,
  plantFoot,
  rotateLimb,
  SEATED,
  SEATED_SCALE,
  STANDING,
  swapLimbs,
  WALKING,
} from './base-poses';
import type { Pose, SceneDefinitions } from './scene-definition';

const BRISK_STEP: Pose = {
  view: 'side',
  hip: [0, 68.5],
  torsoAngle: 6,
  arms: [rotateLimb(-48, 35), rotateLimb(32, 120)],
  legs: [plantFoot(25, 20), plantFoot(-32, -40)],
};

const SEATED_KNEE_LIFT: Pose = {
  ...SEATED,
  legs: [{ angles: [110, 0], footAngle: -8 }, plantFoot(18)],
};

const SEATED_PUNCH: Pose = { ...SEATED, arms: [rotateLimb(78, 94), rotateLimb(22, 145)] };

const STANDING_KNEE_LIFT: Pose = {
  ...BESIDE_COUNTER,
  legs: [{ angles: [72, -4], footAngle: -12 }, plantFoot(0)],
};

export const ENDURANCE_SCENES: SceneDefinitions = {
  'seated-march': {
    description: 'A seated person holds the seat and lifts one knee, then the other.',
    scale: SEATED_SCALE,
    fixtures: [CHAIR],
    frames: [{ pose: SEATED_KNEE_LIFT }, { pose: swapLimbs(SEATED_KNEE_LIFT) }],
  },
  'brisk-walk': {
    description: 'A person walks at an easy pace, then speeds up with bent elbows.',
    fixtures: [{ kind: 'tree', x: -52 }],
    frames: [{ pose: swapLimbs(WALKING) }, { pose: BRISK_STEP }],
  },
  'interval-walk': {
    description: 'A person walks fast with long strides, then slows to easy steps.',
    fixtures: [{ kind: 'tree', x: -52 }],
    frames: [
      { pose: { ...BRISK_STEP, torsoAngle: 10, arms: [rotateLimb(-62, 20), rotateLimb(45, 135)] } },
      {
        pose: {
          ...STANDING,
          hip: [0, 71.5],
          arms: [rotateLimb(10, 26), rotateLimb(-16, -6)],
          legs: [plantFoot(-17, -18), plantFoot(14, 12)],
        },
      },
    ],
  },
  'seated-boxing': {
    description: 'A seated person holds both fists at the chest, then punches one arm forward.',
    scale: SEATED_SCALE,
    fixtures: [CHAIR],
    frames: [
      { pose: { ...SEATED, arms: [rotateLimb(8, 140), rotateLimb(26, 140)] } },
      { pose: SEATED_PUNCH },
    ],
  },
  'counter-march': {
    description: 'A person with one hand on a counter lifts one knee, then the other.',
    fixtures: [COUNTER_ALONGSIDE],
    frames: [
      { pose: STANDING_KNEE_LIFT },
      { pose: { ...swapLimbs(STANDING_KNEE_LIFT), arms: STANDING_KNEE_LIFT.arms } },
    ],
  },
  'squat-and-reach': {
    description: 'A person squats with the hips back, then rises onto the toes and reaches up.',
    scale: 0.94,
    fixtures: [],
    frames: [
      {
        pose: {
          ...STANDING,
          hip: [-22, 46],
          torsoAngle: 36,
          arms: [rotateLimb(72, 84), rotateLimb(82, 94)],
        },
      },
      {
        pose: {
          ...STANDING,
          hip: [3, 79],
          headAngle: -14,
          arms: [rotateLimb(116, 148), rotateLimb(132, 158)],
          legs: [plantFoot(1, -34), plantFoot(5, -34)],
        },
      },
    ],
  },
};
