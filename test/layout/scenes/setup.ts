import type { Page } from '@playwright/test';

import { clickControls, type Scene } from '@test/layout/scene';

export async function openGoalPicker(page: Page, ...controlNames: string[]) {
  await clickControls(page, 'Continue');
  await page.getByLabel('Birth year').fill('1955');
  await clickControls(page, 'Continue', ...controlNames);
}

export const scenes: Scene[] = [
  { name: 'welcome' },
  { name: 'profile', prepare: (page) => clickControls(page, 'Continue') },
  {
    name: 'profile-invalid',
    prepare: (page) => clickControls(page, 'Continue', 'Female', 'Continue'),
  },
  { name: 'goals', prepare: (page) => openGoalPicker(page, 'Walk 3 miles') },
  {
    name: 'goals-limit',
    prepare: (page) =>
      openGoalPicker(
        page,
        'Walk 3 miles',
        'Climb 2 flights',
        'Travel',
        'Carry groceries',
        'Live independently',
      ),
  },
  {
    name: 'custom-goal',
    prepare: (page) => openGoalPicker(page, 'Add your own goal', 'Strength', 'Save goal'),
  },
];
