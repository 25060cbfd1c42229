import type { CheckType, GoalPresetKey, Sex } from '@/lib/content/taxonomy';

export interface SampleUser {
  label: string;
  age: number;
  sex: Sex;
  presetKeys: GoalPresetKey[];
  /** Weeks of history before the current one. With 0 the user has only completed setup. */
  weekCount: number;
  /** The first and the latest value of each check that the user repeats every 4 weeks. */
  checkValues: Partial<Record<CheckType, [number, number]>>;
  hasWatch?: boolean;
  isPro?: boolean;
  hasFallen?: boolean;
}

const FREE_USER: SampleUser = {
  label: '12 weeks, free',
  age: 64,
  sex: 'female',
  presetKeys: ['grandchildren', 'stairs', 'independence'],
  weekCount: 12,
  checkValues: { chairStand: [15, 17], balance4: [4, 4], singleLeg: [14, 21] },
};

const PRO_USER: SampleUser = {
  label: '2 years, Pro',
  age: 68,
  sex: 'male',
  presetKeys: ['travel', 'walk', 'floor'],
  weekCount: 104,
  checkValues: { chairStand: [12, 18], balance4: [3, 4], singleLeg: [15, 34], grip: [35, 41] },
  hasWatch: true,
  isPro: true,
};

export const SAMPLE_KEYS = ['new', 'free', 'recentPro', 'pro', 'paused', 'decade'] as const;
export type SampleKey = (typeof SAMPLE_KEYS)[number];

export const SAMPLE_USERS: Record<SampleKey, SampleUser> = {
  new: { ...FREE_USER, label: 'New, just set up', weekCount: 0 },
  free: FREE_USER,
  recentPro: { ...PRO_USER, label: '12 weeks, Pro', weekCount: 12 },
  pro: PRO_USER,
  paused: {
    ...FREE_USER,
    label: 'Paused after a fall',
    age: 81,
    weekCount: 4,
    checkValues: { chairStand: [9, 8], balance4: [3, 2] },
    hasFallen: true,
  },
  decade: {
    ...PRO_USER,
    label: '10 years, Pro',
    age: 74,
    presetKeys: [...PRO_USER.presetKeys, 'stairs', 'independence'],
    weekCount: 520,
  },
};
