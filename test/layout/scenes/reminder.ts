import { clickControls, type Scene } from '@test/layout/scene';

const SETTINGS_SCREEN = { sample: 'new', path: '/settings/reminder' } as const;
const CHECK_IN_ANSWERS = Array(5).fill([/^3/, 'Next']).flat();

export const scenes: Scene[] = [
  { name: 'off', ...SETTINGS_SCREEN },
  { name: 'on', ...SETTINGS_SCREEN, prepare: (page) => clickControls(page, 'Remind me') },
  {
    name: 'denied',
    ...SETTINGS_SCREEN,
    options: { reminders: 'denied' },
    prepare: (page) => clickControls(page, 'Remind me', /Change the time/),
  },
  {
    name: 'error',
    ...SETTINGS_SCREEN,
    options: { reminders: 'error' },
    prepare: (page) => clickControls(page, 'Remind me'),
  },
  {
    name: 'offer',
    sample: 'new',
    path: '/check-in',
    prepare: async (page) => {
      await clickControls(page, ...CHECK_IN_ANSWERS);
      for (const answer of await page.getByRole('radio', { name: / No$/ }).all())
        await answer.click();
      await clickControls(page, 'Save check-in');
    },
  },
];
