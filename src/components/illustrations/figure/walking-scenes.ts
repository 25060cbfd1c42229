import {
  ARMS_ON_HIPS,
  BESIDE_COUNTER,
  CHAIR,
  COUNTER_ALONGSIDE,
  holdCounter,
  placeAnkle,
  plantFoot,
  rotateLimb,
  SEATED,
  SEATED_SCALE,
  STANDING,
  swapLimbs,
  WALKING,
} from './base-poses';
import type { Pose, SceneDefinitions } from './scene-definition';

const SHORT_STEP: Pose = {
  ...BESIDE_COUNTER,
  hip: [0, 71.5],
  legs: [plantFoot(14, 12), plantFoot(-17, -18)],
};

const UPHILL_STEP: Pose = {
  view: 'side',
  hip: [-2, 79],
  torsoAngle: 10,
  arms: [rotateLimb(-38, 30), rotateLimb(28, 105)],
  legs: [placeAnkle(22, 23.5, 12), placeAnkle(-26, 18.5, -12)],
};

export const WALKING_SCENES: SceneDefinitions = {
  'indoor-walk': {
    description: 'A person takes easy steps indoors with one hand on a counter.',
    fixtures: [COUNTER_ALONGSIDE],
    frames: [{ pose: SHORT_STEP }, { pose: { ...swapLimbs(SHORT_STEP), arms: SHORT_STEP.arms } }],
  },
  'neighborhood-walk': {
    description: 'A person walks outdoors, landing on the heel and swinging the arms.',
    fixtures: [{ kind: 'tree', x: -48 }],
    frames: [{ pose: WALKING }, { pose: swapLimbs(WALKING) }],
  },
  'long-hill-walk': {
    description: 'A person strides up a hill, leaning forward a little with bent elbows.',
    fixtures: [{ kind: 'slope', x: -62, width: 124, height: 26 }],
    frames: [{ pose: UPHILL_STEP }, { pose: swapLimbs(UPHILL_STEP) }],
  },
  'seated-heel-toe-rock': {
    description: 'A seated person lifts the toes, then lifts the heels.',
    scale: SEATED_SCALE,
    fixtures: [CHAIR],
    frames: [
      {
        pose: { ...SEATED, legs: [plantFoot(21, 32), plantFoot(25, 32)] },
        motionArrow: [
          [47, 8],
          [47, 25],
        ],
      },
      {
        pose: { ...SEATED, legs: [plantFoot(21, -38), plantFoot(25, -38)] },
        motionArrow: [
          [36, 36],
          [36, 53],
        ],
      },
    ],
  },
  'step-over': {
    description: 'A person with one hand on a counter lifts a knee and steps over a strip of tape.',
    fixtures: [
      COUNTER_ALONGSIDE,
      { kind: 'tape', x: -36 },
      { kind: 'tape', x: 8 },
      { kind: 'tape', x: 52 },
    ],
    frames: [
      {
        pose: {
          ...STANDING,
          hip: [-16, 72.9],
          arms: [rotateLimb(-5, 5), holdCounter(14)],
          legs: [{ angles: [62, -8] }, plantFoot(-17)],
        },
      },
      { pose: { ...BESIDE_COUNTER, hip: [4, 70], legs: [plantFoot(24, 18), plantFoot(-15, -20)] } },
    ],
  },
  'walking-lunge': {
    description: 'A person with hands on hips takes a long step and lowers the back knee.',
    fixtures: [],
    frames: [
      { pose: { ...STANDING, arms: ARMS_ON_HIPS } },
      {
        pose: {
          view: 'side',
          hip: [0, 45],
          torsoAngle: 4,
          arms: ARMS_ON_HIPS,
          legs: [plantFoot(33), plantFoot(-41, -65)],
        },
      },
    ],
  },
};
