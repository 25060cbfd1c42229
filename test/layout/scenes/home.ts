import { clickControls, type Scene } from '@test/layout/scene';

export const scenes: Scene[] = [
  { name: 'new', sample: 'new' },
  { name: 'free', sample: 'free' },
  { name: 'pro', sample: 'recentPro' },
  { name: 'paused', sample: 'paused' },
  { name: 'check-in-and-retest-due', sample: 'free', options: { now: '2027-02-16T19:00:00' } },
  { name: 'target-age-reached', sample: 'new', options: { now: '2048-03-02T13:00:00' } },
  {
    name: 'save-failed',
    sample: 'free',
    options: { storage: 'failToSave' },
    prepare: (page) => clickControls(page, /done today$/),
  },
  ...['Ocean, dark', 'Forest, dark', 'Daylight, light'].map((label): Scene => ({
    name: `palette-${label.split(',')[0].toLowerCase()}`,
    sample: 'free',
    prepare: (page) => clickControls(page, 'Settings', label, 'Back'),
  })),
];
