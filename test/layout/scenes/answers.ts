import { clickControls, type Scene } from '@test/layout/scene';

export const scenes: Scene[] = [
  { name: 'trajectory-new', sample: 'new', path: '/trajectory' },
  { name: 'trajectory-free', sample: 'free', path: '/trajectory' },
  { name: 'trajectory-pro', sample: 'recentPro', path: '/trajectory' },
  { name: 'abilities-new', sample: 'new', path: '/abilities' },
  { name: 'abilities-pro', sample: 'recentPro', path: '/abilities' },
  {
    name: 'abilities-light',
    sample: 'free',
    path: '/abilities',
    prepare: (page) => clickControls(page, 'Settings', 'Daylight, light', 'Back'),
  },
  { name: 'strength', sample: 'free', path: '/ability/strength' },
  { name: 'walking', sample: 'recentPro', path: '/ability/walking' },
  {
    name: 'sources',
    sample: 'new',
    path: '/sources',
    prepare: (page) => clickControls(page, /^Goal statuses/),
  },
  {
    name: 'source-offline',
    sample: 'new',
    path: '/sources/rikli_jones_1999',
    options: { network: 'offline' },
    prepare: (page) => clickControls(page, 'Open the research'),
  },
];
