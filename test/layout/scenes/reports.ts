import { clickControls, type Scene } from '@test/layout/scene';

export const scenes: Scene[] = [
  { name: 'tab', sample: 'free', path: '/reports' },
  {
    name: 'tab-light',
    sample: 'recentPro',
    path: '/reports',
    prepare: (page) => clickControls(page, 'Settings', /^Daylight/, 'Back'),
  },
  { name: 'week-empty', sample: 'new', path: '/report/week' },
  { name: 'week-paused', sample: 'paused', path: '/report/week' },
  {
    name: 'week-past',
    sample: 'recentPro',
    path: '/report/week',
    prepare: (page) => clickControls(page, 'Previous week'),
  },
  {
    name: 'month',
    sample: 'recentPro',
    path: '/report/month',
    prepare: (page) => clickControls(page, 'Previous month'),
  },
  { name: 'doctor-paused', sample: 'paused', path: '/report/doctor' },
  {
    name: 'doctor-failed',
    sample: 'new',
    path: '/report/doctor',
    options: { files: 'fail' },
    prepare: async (page) => {
      await clickControls(page, 'Share PDF');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'doctor-trial-used',
    sample: 'free',
    path: '/report/doctor',
    prepare: async (page) => {
      await clickControls(page, 'Share PDF');
      await page.getByLabel('Share it again').waitFor();
    },
  },
  {
    name: 'family',
    sample: 'recentPro',
    path: '/report/family',
    prepare: (page) => clickControls(page, /^Where I’m heading/),
  },
];
