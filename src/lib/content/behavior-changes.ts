import type { Domain, NormMetric } from './taxonomy';

export const BEHAVIOR_CHANGE_KEYS = [
  'strength',
  'balance',
  'taiChi',
  'cardio',
  'steps',
  'sleep',
  'mindfulness',
  'group',
] as const;
export type BehaviorChangeKey = (typeof BEHAVIOR_CHANGE_KEYS)[number];

export type BehaviorEffect =
  /** Shifts the z-score of a domain. */
  | { kind: 'standardized'; domain: Domain; effectSize: number }
  /** Adds to an input, in stored units. */
  | { kind: 'difference'; metric: NormMetric; difference: number }
  /** Sets the input that records the habit itself. */
  | { kind: 'target'; metric: NormMetric; value: number };

export interface BehaviorChange {
  title: string;
  /** The domain of its icon and of its weekly actions. */
  domain: Domain;
  /** The first effect is the one to collect data for when none has any. */
  effects: [BehaviorEffect, ...BehaviorEffect[]];
  /** The ages that the study covers, where it limits them. */
  studyAges?: { min: number; max?: number };
  /** A user whose input reaches `minValue` gains nothing, for the reason in `message`. */
  existingHabit?: { metric: NormMetric; minValue: number; message: string };
  /** The weekly actions that practice it, as results of `getActionGroupKey`. */
  actionGroupKeys: string[];
  /** Claims no more than the study of `sourceKey`. */
  finding: string;
  sourceKey: string;
}

/** Where studies give several estimates, the lower one is used. See docs/pro-features.md. */
export const BEHAVIOR_CHANGES: Record<BehaviorChangeKey, BehaviorChange> = {
  strength: {
    title: 'Strength work twice a week',
    domain: 'strength',
    effects: [{ kind: 'standardized', domain: 'strength', effectSize: 0.33 }],
    studyAges: { min: 60 },
    existingHabit: { metric: 'strengthSessions', minValue: 2, message: 'You already do this' },
    actionGroupKeys: ['chair-rise', 'stair-power', 'floor-rise', 'lift-and-carry', 'push'],
    finding:
      'In 21 trials of people aged 60 and over, strength training at home modestly improved leg strength and chair stands.',
    sourceKey: 'manas_2021',
  },
  balance: {
    title: 'Balance practice 3 days a week',
    domain: 'balance',
    effects: [{ kind: 'standardized', domain: 'balance', effectSize: 0.44 }],
    studyAges: { min: 65 },
    actionGroupKeys: ['narrow-base', 'one-leg', 'side-control'],
    finding:
      'In trials of people aged 65 and over, balance training improved balance. Three sessions a week for about 12 weeks worked best.',
    sourceKey: 'lesinski_2015',
  },
  taiChi: {
    title: 'Tai chi every week',
    domain: 'balance',
    effects: [
      { kind: 'difference', metric: 'singleLeg', difference: 5.03 },
      { kind: 'difference', metric: 'walkSpeed', difference: 0.09 },
    ],
    actionGroupKeys: ['tai-chi'],
    finding:
      'In trials of healthy older adults, those who did tai chi stood on one leg about 5 seconds longer and walked a little faster.',
    sourceKey: 'cui_2024',
  },
  cardio: {
    title: 'Brisk activity 5 days a week',
    domain: 'endurance',
    effects: [
      { kind: 'target', metric: 'activityDays', value: 5 },
      { kind: 'difference', metric: 'restingHr', difference: -2.6 },
    ],
    existingHabit: { metric: 'activityDays', minValue: 5, message: 'You already do this' },
    actionGroupKeys: ['pace', 'home-cardio'],
    finding:
      'We count 5 active days a week. In one 20-week study with no comparison group, endurance training also lowered resting heart rate by 2 to 3 beats a minute.',
    sourceKey: 'wilmore_1996',
  },
  steps: {
    title: 'Walk with a daily step goal',
    domain: 'walking',
    effects: [{ kind: 'difference', metric: 'steps', difference: 434 }],
    existingHabit: {
      metric: 'steps',
      minValue: 8000,
      message: 'You already take 8,000 steps a day',
    },
    actionGroupKeys: ['walk-distance'],
    finding:
      'In trials, adults who started counting their steps still took about 430 more a day 3 to 4 years later. The gain was larger at first, and unclear at 2 years.',
    sourceKey: 'chaudhry_2020',
  },
  sleep: {
    title: 'A steady sleep routine',
    domain: 'recovery',
    effects: [{ kind: 'standardized', domain: 'recovery', effectSize: 0.54 }],
    studyAges: { min: 18, max: 64 },
    existingHabit: {
      metric: 'sleepQuality',
      minValue: 3,
      message: 'You already sleep okay or better',
    },
    actionGroupKeys: ['steady-wake-time', 'bed-when-sleepy', 'early-caffeine-cutoff'],
    finding:
      'In trials of poor sleepers aged 18 to 64, programs that changed sleep habits improved sleep quality by a medium amount.',
    sourceKey: 'murawski_2018',
  },
  mindfulness: {
    title: 'Mindful time on most days',
    domain: 'mind',
    effects: [{ kind: 'standardized', domain: 'mind', effectSize: 0.3 }],
    existingHabit: { metric: 'mood', minValue: 5, message: 'Your mood is already very good' },
    actionGroupKeys: ['mindful-minutes', 'body-scan'],
    finding:
      'Mindfulness courses eased anxiety and low mood a little after 8 weeks, but did no better than exercise or other active treatments.',
    sourceKey: 'goyal_2014',
  },
  group: {
    title: 'A weekly group or call',
    domain: 'connection',
    effects: [{ kind: 'standardized', domain: 'connection', effectSize: 0.198 }],
    existingHabit: { metric: 'social', minValue: 5, message: 'You already feel well connected' },
    actionGroupKeys: ['join-a-group', 'call-a-friend'],
    finding: 'In trials with people of all ages, programs to ease loneliness helped a little.',
    sourceKey: 'masi_2011',
  },
};
