import {
  BESIDE_COUNTER,
  COUNTER_AHEAD,
  COUNTER_ALONGSIDE,
  FACING_COUNTER,
  holdCounter,
  placeAnkle,
  placeHand,
  plantFoot,
  rotateLimb,
  SEATED_SCALE,
  STANDING,
  STANDING_FRONT,
} from './base-poses';
import type { Fixture, Pose, SceneDefinitions } from './scene-definition';

const FRONT_COUNTER: Fixture = { kind: 'frontCounter', x: -58, width: 116 };

const HOLDING_FRONT_COUNTER: Pose = {
  ...STANDING_FRONT,
  arms: [
    { angles: [-20, -35], foreshortening: [0.85, 0.5] },
    { angles: [20, 35], foreshortening: [0.85, 0.5] },
  ],
};

const SEATED_FRONT: Pose = {
  view: 'front',
  hip: [-10, 41],
  torsoAngle: 0,
  arms: [placeHand(-32, 36), placeHand(12, 36)],
  legs: [
    { angles: [-68, 0], foreshortening: [0.16, 1] },
    { angles: [68, 0], foreshortening: [0.16, 1] },
  ],
};

const TANDEM_STANCE: Pose = {
  ...BESIDE_COUNTER,
  hip: [0, 72],
  legs: [plantFoot(9), plantFoot(-12)],
};

export const BALANCE_SCENES: SceneDefinitions = {
  'narrow-stand': {
    description:
      'A person holds a counter with feet together, then slides one foot half a step ahead.',
    fixtures: [{ kind: 'chair', x: -60 }, COUNTER_AHEAD],
    frames: [
      { pose: { ...FACING_COUNTER, legs: [plantFoot(-2), plantFoot(-1)] } },
      {
        pose: { ...FACING_COUNTER, hip: [2, 72.7], legs: [plantFoot(9), plantFoot(-3)] },
        motionArrow: [
          [18, 16],
          [34, 16],
        ],
      },
    ],
  },
  'heel-to-toe-walk': {
    description:
      'A person with one hand on a counter walks with each heel touching the other toes.',
    fixtures: [COUNTER_ALONGSIDE],
    frames: [
      { pose: TANDEM_STANCE },
      {
        pose: {
          ...TANDEM_STANCE,
          hip: [20, 72],
          arms: [rotateLimb(-5, 5), holdCounter(49)],
          legs: [plantFoot(9), plantFoot(30)],
        },
      },
    ],
  },
  'backward-line-walk': {
    description: 'A person stands heel to toe beside a counter, then steps straight backward.',
    fixtures: [COUNTER_ALONGSIDE],
    frames: [
      { pose: { ...TANDEM_STANCE, arms: [rotateLimb(-5, 5), placeHand(31, 92)] } },
      {
        pose: {
          ...TANDEM_STANCE,
          hip: [-10, 72.7],
          arms: [rotateLimb(-5, 5), placeHand(21, 92)],
          legs: [placeAnkle(-33, 18, -35), plantFoot(-12)],
        },
        motionArrow: [
          [-28, 98],
          [-50, 98],
        ],
      },
    ],
  },
  'weight-shift': {
    description: 'A person holds a counter with feet apart and shifts from one leg to the other.',
    fixtures: [FRONT_COUNTER],
    frames: [
      {
        pose: {
          ...HOLDING_FRONT_COUNTER,
          hip: [-10, 71.3],
          legs: [{ angles: [0, 0], foreshortening: [0.95, 1] }, plantFoot(13)],
        },
        motionArrow: [
          [-28, 132],
          [-46, 132],
        ],
      },
      {
        pose: {
          ...HOLDING_FRONT_COUNTER,
          hip: [7, 71.3],
          legs: [plantFoot(-16), { angles: [0, 0], foreshortening: [0.95, 1] }],
        },
        motionArrow: [
          [28, 132],
          [46, 132],
        ],
      },
    ],
  },
  'one-leg-stand': {
    description: 'A person holds a counter with both hands, then lifts one foot behind.',
    fixtures: [COUNTER_AHEAD],
    frames: [
      { pose: FACING_COUNTER },
      { pose: { ...FACING_COUNTER, legs: [{ angles: [4, -68], footAngle: -58 }, plantFoot(1)] } },
    ],
  },
  'one-leg-reach': {
    description: 'A person on one leg tips forward, with arms ahead and the free leg behind.',
    scale: 0.92,
    fixtures: [COUNTER_ALONGSIDE],
    frames: [
      { pose: { ...STANDING, legs: [{ angles: [4, -60], footAngle: -50 }, plantFoot(1)] } },
      {
        pose: {
          view: 'side',
          hip: [-8, 72],
          torsoAngle: 62,
          headAngle: 50,
          arms: [rotateLimb(62, 68), rotateLimb(70, 76)],
          legs: [{ angles: [-64, -66], footAngle: -75 }, plantFoot(-3)],
        },
      },
    ],
  },
  'seated-side-reach': {
    description: 'A seated person holds the seat with one hand and reaches the other to the side.',
    scale: SEATED_SCALE,
    fixtures: [{ kind: 'frontChair', x: -10 }],
    frames: [
      { pose: SEATED_FRONT },
      {
        pose: {
          view: 'front',
          hip: [-10, 41],
          torsoAngle: 9,
          arms: [placeHand(-30, 37), rotateLimb(74, 80)],
          legs: [
            { angles: [-60, 0], foreshortening: [0.17, 1] },
            { angles: [78, 0], foreshortening: [0.15, 1] },
          ],
        },
      },
    ],
  },
  'side-step': {
    description: 'A person with both hands on a counter takes a wide step to the side.',
    fixtures: [FRONT_COUNTER],
    frames: [
      { pose: { ...HOLDING_FRONT_COUNTER, hip: [-14, 73], legs: [plantFoot(-21), plantFoot(-7)] } },
      {
        pose: { ...HOLDING_FRONT_COUNTER, hip: [1, 71], legs: [plantFoot(-21), plantFoot(24)] },
        motionArrow: [
          [-7, 10],
          [11, 10],
        ],
      },
    ],
  },
  'skater-step': {
    description: 'A person steps wide from side to side, landing on one bent leg like a skater.',
    fixtures: [],
    frames: [
      {
        pose: {
          view: 'front',
          hip: [0, 72],
          torsoAngle: -12,
          arms: [rotateLimb(-48, -58), rotateLimb(-12, -60)],
          legs: [plantFoot(-10), { angles: [22, 58], foreshortening: [1, 0.8], footAngle: 40 }],
        },
      },
      {
        pose: {
          view: 'front',
          hip: [0, 72],
          torsoAngle: 12,
          arms: [rotateLimb(12, 60), rotateLimb(48, 58)],
          legs: [{ angles: [-22, -58], foreshortening: [1, 0.8], footAngle: -40 }, plantFoot(10)],
        },
      },
    ],
  },
};
