import type { CheckType } from './taxonomy';

/** One timed part of a check. */
export interface Trial {
  title: string;
  instruction: string;
  durationSeconds: number;
}

export interface CheckDefinition {
  summary: string;
  safetyAdvice: string[];
  steps: string[];
  /** Empty for a check without a timer. */
  trials: Trial[];
  /** Follows the number on the result screen, after its unit. */
  resultSuffix: string;
}

const HELPER_ADVICE = 'Have someone nearby if you can.';
const STOP_ADVICE = 'Stop if you feel pain, dizzy or short of breath.';
const SUPPORT_ADVICE = 'Stand beside a counter, with a chair or wall nearby.';

export const CHECK_DEFINITIONS: Record<CheckType, CheckDefinition> = {
  chairStand: {
    summary: 'Leg strength, in 30 seconds',
    safetyAdvice: [
      'Put a firm chair without wheels against a wall. A dining chair is ideal.',
      'Wear flat shoes and clear the floor around you.',
      STOP_ADVICE,
    ],
    steps: [
      'Put your phone on a table where you can hear it.',
      'Sit in the middle of the chair with your feet flat. Cross your arms on your chest.',
      'On “Go,” stand up fully, then sit back down. Repeat for 30 seconds.',
      'Count each full stand out loud. If you need your arms to get up, your count is 0.',
    ],
    trials: [
      {
        title: 'Chair stand',
        instruction: 'Stand up fully, sit down, and count.',
        durationSeconds: 30,
      },
    ],
    resultSuffix: 'in 30 seconds',
  },
  balance4: {
    summary: 'Four foot positions, 10 seconds each',
    safetyAdvice: [
      SUPPORT_ADVICE,
      HELPER_ADVICE,
      'Keep your eyes open. Hold the counter the moment you need to.',
    ],
    steps: [
      'Put your phone on the counter where you can hear it.',
      'Hold the counter while you place your feet as the picture shows.',
      'On “Go,” let go and stay still for 10 seconds, without a cane or walker.',
      'The check ends when you move your feet or hold on. That is fine.',
    ],
    trials: [
      {
        title: 'Feet together',
        instruction: 'Stand with your feet side by side, touching.',
        durationSeconds: 10,
      },
      {
        title: 'One foot half ahead',
        instruction: 'Slide one foot forward until its arch touches your other big toe.',
        durationSeconds: 10,
      },
      {
        title: 'Heel to toe',
        instruction: 'Put one foot right in front of the other, heel touching toe.',
        durationSeconds: 10,
      },
      {
        title: 'One leg',
        instruction: 'Stand on whichever leg feels steadier.',
        durationSeconds: 10,
      },
    ],
    resultSuffix: 'held for 10 seconds',
  },
  singleLeg: {
    summary: 'Up to 60 seconds on each leg',
    safetyAdvice: [
      SUPPORT_ADVICE,
      HELPER_ADVICE,
      'Go barefoot or wear flat shoes. Socks can slip.',
    ],
    steps: [
      'Put your phone on the counter, within easy reach.',
      'Cross your arms on your chest and look at a spot straight ahead.',
      'On “Go,” lift one foot without letting it touch your other leg.',
      'When your foot comes down or your arms uncross, steady yourself and tap the big button. You can correct the time afterward.',
    ],
    trials: [
      {
        title: 'Left leg',
        instruction: 'Stand on your left leg and lift your right foot.',
        durationSeconds: 60,
      },
      {
        title: 'Right leg',
        instruction: 'Stand on your right leg and lift your left foot.',
        durationSeconds: 60,
      },
    ],
    resultSuffix: 'on your better leg',
  },
  grip: {
    summary: 'Needs a hand grip meter',
    safetyAdvice: [
      'Sit in a firm chair. You need a hand grip meter.',
      'Skip a hand that is sore or has had recent surgery.',
      'Breathe out as you squeeze. Don’t hold your breath.',
    ],
    steps: [
      'Sit tall with your elbow at your side, bent to a right angle.',
      'Squeeze the meter as hard as you can for about 3 seconds.',
      'Do this 3 times with each hand, resting in between.',
      'Note the highest number from either hand.',
    ],
    trials: [],
    resultSuffix: 'with your stronger hand',
  },
};
