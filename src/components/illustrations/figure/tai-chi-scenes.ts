import {
  CHAIR,
  placeHand,
  plantFoot,
  rotateLimb,
  SEATED,
  SEATED_SCALE,
  STANDING_FRONT,
} from './base-poses';
import type { SceneDefinitions } from './scene-definition';

export const TAI_CHI_SCENES: SceneDefinitions = {
  'seated-tai-chi': {
    description: 'A seated person leans forward a little as both arms float up to chest height.',
    scale: SEATED_SCALE,
    fixtures: [CHAIR],
    frames: [
      { pose: { ...SEATED, hip: [-12, 42.5], arms: [placeHand(8, 52), placeHand(13, 51)] } },
      {
        pose: {
          ...SEATED,
          hip: [-12, 42.5],
          torsoAngle: 11,
          arms: [rotateLimb(58, 88), rotateLimb(68, 96)],
        },
      },
    ],
  },
  'tai-chi': {
    description: 'A person with soft knees shifts from leg to leg as the hands drift side to side.',
    fixtures: [],
    frames: [
      {
        pose: {
          ...STANDING_FRONT,
          hip: [-10, 67],
          arms: [rotateLimb(-48, -125), rotateLimb(-8, -78)],
          legs: [plantFoot(-24), plantFoot(23)],
        },
      },
      {
        pose: {
          ...STANDING_FRONT,
          hip: [10, 67],
          arms: [rotateLimb(8, 78), rotateLimb(48, 125)],
          legs: [plantFoot(-23), plantFoot(24)],
        },
      },
    ],
  },
  'low-stance-tai-chi': {
    description:
      'A person lifts one knee, then sinks into a long step and presses both palms ahead.',
    fixtures: [],
    frames: [
      {
        pose: {
          view: 'side',
          hip: [-6, 69],
          torsoAngle: 4,
          arms: [rotateLimb(10, 125), rotateLimb(26, 135)],
          legs: [{ angles: [85, -5], footAngle: -20 }, plantFoot(-4)],
        },
      },
      {
        pose: {
          view: 'side',
          hip: [0, 55],
          torsoAngle: 6,
          arms: [rotateLimb(55, 108), rotateLimb(68, 118)],
          legs: [plantFoot(30), plantFoot(-45)],
        },
      },
    ],
  },
};
