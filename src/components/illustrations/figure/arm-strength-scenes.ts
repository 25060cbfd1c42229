import {
  CHAIR,
  placeHand,
  plantFoot,
  rotateLimb,
  SEATED,
  SEATED_SCALE,
  STANDING,
  WALKING,
} from './base-poses';
import type { Pose, SceneDefinitions } from './scene-definition';

const HOLDING_BAGS: Pose = {
  ...STANDING,
  heldItem: 'bag',
  arms: [rotateLimb(-4, -2), rotateLimb(8, 12)],
};

export const ARM_STRENGTH_SCENES: SceneDefinitions = {
  'seated-arm-curl': {
    description: 'A seated person holds a can in each hand, then lifts them toward the shoulders.',
    scale: SEATED_SCALE,
    fixtures: [CHAIR],
    frames: [
      { pose: { ...SEATED, heldItem: 'can', arms: [rotateLimb(0, 0), rotateLimb(0, 0)] } },
      { pose: { ...SEATED, heldItem: 'can', arms: [rotateLimb(4, 140), rotateLimb(12, 122)] } },
    ],
  },
  'grocery-carry': {
    description: 'A person stands tall with a bag in each hand, then walks with them.',
    fixtures: [],
    frames: [
      { pose: HOLDING_BAGS },
      {
        pose: {
          ...HOLDING_BAGS,
          hip: WALKING.hip,
          arms: [rotateLimb(3, 5), rotateLimb(10, 14)],
          legs: WALKING.legs,
        },
      },
    ],
  },
  'heavy-lift-and-carry': {
    description: 'A person bends at the hips and knees to grip two bags, then stands up with them.',
    fixtures: [],
    frames: [{ pose: { ...HOLDING_BAGS, hip: [-24, 54], torsoAngle: 49 } }, { pose: HOLDING_BAGS }],
  },
  'seated-band-press': {
    description: 'A seated person with a band behind the back presses both hands forward.',
    scale: SEATED_SCALE,
    fixtures: [CHAIR],
    frames: [
      { pose: { ...SEATED, heldItem: 'band', arms: [placeHand(2, 72), placeHand(6, 74)] } },
      { pose: { ...SEATED, heldItem: 'band', arms: [placeHand(32.5, 81), placeHand(32.5, 86)] } },
    ],
  },
  'wall-push-up': {
    description: 'A person with both palms on a wall bends the elbows to lean toward it.',
    fixtures: [{ kind: 'wall', x: 46 }],
    frames: [
      {
        pose: {
          view: 'side',
          hip: [-16, 72.2],
          torsoAngle: 9,
          arms: [placeHand(38.5, 111), placeHand(38.5, 115)],
          legs: [plantFoot(-27), plantFoot(-24)],
        },
      },
      {
        pose: {
          view: 'side',
          hip: [-2, 68.4],
          torsoAngle: 22,
          arms: [placeHand(38.5, 111), placeHand(38.5, 115)],
          legs: [plantFoot(-27), plantFoot(-24)],
        },
      },
    ],
  },
  'floor-push-up': {
    description:
      'A person holds a straight body on hands and toes, then lowers the chest to a mat.',
    scale: 0.94,
    fixtures: [{ kind: 'mat', x: -72, width: 144 }],
    frames: [
      {
        pose: {
          view: 'side',
          hip: [-2, 38],
          torsoAngle: 70,
          headAngle: 70,
          arms: [placeHand(34, 4), placeHand(39, 4)],
          legs: [plantFoot(-65, -72), plantFoot(-64, -66)],
        },
      },
      {
        pose: {
          view: 'side',
          hip: [3, 20],
          torsoAngle: 86,
          headAngle: 78,
          arms: [placeHand(34, 4), placeHand(39, 4)],
          legs: [plantFoot(-64, -82), plantFoot(-63, -76)],
        },
        motionArrow: [
          [30, 66],
          [30, 46],
        ],
      },
    ],
  },
};
