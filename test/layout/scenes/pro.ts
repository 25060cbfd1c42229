import type { Page } from '@playwright/test';

import { clickControls, type Scene } from '@test/layout/scene';

const FRIDAY_PLAN = {
  sample: 'recentPro',
  path: '/plan',
  options: { now: '2027-01-15T09:00:00' },
} as const;

function subscribeFromLockedScreen(page: Page) {
  return clickControls(page, 'See Spryway Pro', 'Subscribe', 'Continue');
}

export const scenes: Scene[] = [
  { name: 'locked', sample: 'new', path: '/areas' },
  { name: 'areas', sample: 'recentPro', path: '/areas' },
  { name: 'areas-empty', sample: 'new', path: '/areas', prepare: subscribeFromLockedScreen },
  { name: 'area', sample: 'recentPro', path: '/areas/heart' },
  { name: 'trends', sample: 'recentPro', path: '/trends' },
  { name: 'trends-empty', sample: 'new', path: '/trends', prepare: subscribeFromLockedScreen },
  {
    ...FRIDAY_PLAN,
    name: 'plan',
    prepare: (page) => clickControls(page, /^Your days\./, 'Saturday', 'Sunday', 'See my plan'),
  },
  {
    ...FRIDAY_PLAN,
    name: 'plan-days',
    prepare: (page) => clickControls(page, /^Your days\./, 'Sunday'),
  },
  { name: 'plan-paused', sample: 'paused', path: '/plan', prepare: subscribeFromLockedScreen },
  { name: 'scenario-empty', sample: 'new', path: '/scenario' },
  {
    name: 'scenario-picker',
    sample: 'free',
    path: '/scenario',
    prepare: (page) => clickControls(page, /^Brisk activity/),
  },
  { name: 'scenario-paused', sample: 'paused', path: '/scenario' },
  {
    name: 'scenario-free-result',
    sample: 'free',
    path: '/scenario',
    prepare: (page) => clickControls(page, /^Brisk activity/, 'See what changes'),
  },
  {
    name: 'scenario-result',
    sample: 'recentPro',
    path: '/scenario/result?changes=strength,balance,taiChi',
  },
  { name: 'scenario-no-result', sample: 'recentPro', path: '/scenario/result?changes=sleep' },
];
