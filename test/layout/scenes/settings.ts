import { clickControls, type Scene } from '@test/layout/scene';

export const scenes: Scene[] = [
  { name: 'index', sample: 'free', path: '/settings' },
  { name: 'profile', sample: 'free', path: '/settings/profile' },
  { name: 'goals', sample: 'free', path: '/settings/goals' },
  {
    name: 'limitations',
    sample: 'free',
    path: '/limitations',
    prepare: (page) => clickControls(page, 'Knee pain'),
  },
  {
    name: 'delete-data',
    sample: 'free',
    path: '/settings',
    prepare: (page) => clickControls(page, 'Delete all data'),
  },
];
