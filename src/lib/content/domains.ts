import type { Domain, NormMetric } from './taxonomy';

interface DomainInput {
  metric: NormMetric;
  weight: number;
}

interface DomainDefinition {
  /** Tells the user what the score measures, and what it does not. */
  description: string;
  /** The first input is the one to suggest when the domain has no data. */
  inputs: [DomainInput, ...DomainInput[]];
}

export const DOMAIN_DEFINITIONS: Record<Domain, DomainDefinition> = {
  strength: {
    description: 'The leg and hand strength you use to rise, climb and carry.',
    inputs: [
      { metric: 'chairStand', weight: 2 },
      { metric: 'grip', weight: 1 },
    ],
  },
  balance: {
    description: 'How steady you are when standing still. It is not a full falls assessment.',
    inputs: [
      { metric: 'balance4', weight: 1 },
      { metric: 'singleLeg', weight: 1 },
    ],
  },
  walking: {
    description: 'How fast and how much you walk, as your phone or watch records it.',
    inputs: [
      { metric: 'steps', weight: 1 },
      { metric: 'walkSpeed', weight: 1 },
    ],
  },
  endurance: {
    description: 'How often you are active in a usual week. It is not a fitness test.',
    inputs: [
      { metric: 'activityDays', weight: 1 },
      { metric: 'steps', weight: 1 },
    ],
  },
  recovery: {
    description: 'How well you sleep and rest. It is not a sleep study or a heart test.',
    inputs: [
      { metric: 'sleepQuality', weight: 1 },
      { metric: 'sleepMin', weight: 1 },
      { metric: 'restingHr', weight: 1 },
    ],
  },
  mind: {
    description: 'Your mood, as you rate it each week. It is not a memory test.',
    inputs: [{ metric: 'mood', weight: 1 }],
  },
  connection: {
    description: 'How satisfied you are with your contact with other people.',
    inputs: [{ metric: 'social', weight: 1 }],
  },
};
