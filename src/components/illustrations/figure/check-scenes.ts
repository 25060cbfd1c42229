import {
  CHAIR,
  CHAIR_STAND_END,
  CHAIR_STAND_START,
  COUNTER_AHEAD,
  placeHand,
  plantFoot,
  rotateLimb,
  SEATED,
  STANDING_FRONT,
  WALL_BEHIND_CHAIR,
} from './base-poses';
import type { Pose, SceneDefinition } from './scene-definition';

export type CheckScene = 'chairSetup' | 'chairStand' | 'balanceSetup' | 'singleLeg' | 'grip';

const ARMS_CROSSED_FRONT: Pose = {
  ...STANDING_FRONT,
  arms: [
    { angles: [2, 126], foreshortening: [0.85, 1] },
    { angles: [-2, -126], foreshortening: [0.85, 1] },
  ],
};

export const CHECK_SCENES: Record<CheckScene, SceneDefinition> = {
  chairSetup: {
    description: 'A person sits with crossed arms and flat feet in a chair that is against a wall.',
    scale: 1.08,
    fixtures: [WALL_BEHIND_CHAIR, CHAIR],
    frames: [{ pose: { ...CHAIR_STAND_START, hip: [-11, 42.5], torsoAngle: 0 } }],
  },
  chairStand: {
    description:
      'A person sits with crossed arms, then stands up fully with the arms still crossed.',
    fixtures: [WALL_BEHIND_CHAIR, CHAIR],
    frames: [
      { pose: { ...CHAIR_STAND_START, hip: [-11, 42.5], torsoAngle: 6 } },
      { pose: CHAIR_STAND_END },
    ],
  },
  balanceSetup: {
    description: 'A person stands beside a counter with one hand on it, then lets go.',
    fixtures: [COUNTER_AHEAD],
    frames: [
      {
        pose: {
          ...STANDING_FRONT,
          arms: [rotateLimb(-12, -4), rotateLimb(14, 73)],
          legs: [plantFoot(-6), plantFoot(6)],
        },
      },
      {
        pose: {
          ...STANDING_FRONT,
          arms: [rotateLimb(-22, -34), rotateLimb(30, 105)],
          legs: [plantFoot(-6), plantFoot(6)],
        },
        motionArrow: [
          [62, 87],
          [62, 105],
        ],
      },
    ],
  },
  singleLeg: {
    description:
      'A person stands by a counter with crossed arms, then lifts one foot off the floor.',
    fixtures: [COUNTER_AHEAD],
    frames: [
      { pose: ARMS_CROSSED_FRONT },
      {
        pose: {
          ...ARMS_CROSSED_FRONT,
          hip: [3, 73],
          legs: [{ angles: [-14, -4], foreshortening: [0.85, 0.6] }, plantFoot(8)],
        },
        motionArrow: [
          [-28, 6],
          [-28, 28],
        ],
      },
    ],
  },
  grip: {
    description: 'A seated person squeezes a grip meter with the elbow bent at a right angle.',
    scale: 1.3,
    fixtures: [CHAIR],
    frames: [
      { pose: { ...SEATED, heldItem: 'gripMeter', arms: [rotateLimb(0, 90), placeHand(4, 48)] } },
    ],
  },
};
