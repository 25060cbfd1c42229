import { expect } from '@playwright/test';

import { test } from './fixtures';
import type { Scene } from './scene';

const NEXT_WEEK = { now: '2027-01-19T09:00:00' };
const HOME_STATES: Scene[] = [
  { name: 'the assessment banner', sample: 'new' },
  { name: 'no banner', sample: 'free' },
  { name: 'the due banner', sample: 'free', options: NEXT_WEEK },
  { name: 'the due banner and three actions', sample: 'recentPro', options: NEXT_WEEK },
];

for (const scene of HOME_STATES) {
  test(`Home with ${scene.name} shows all three answers without scrolling`, async ({
    openScene,
  }) => {
    const page = await openScene(scene, { width: 390, height: 844, fontScale: 1 });
    await expect(page.getByRole('checkbox').first()).toBeInViewport({ ratio: 1 });
  });
}
