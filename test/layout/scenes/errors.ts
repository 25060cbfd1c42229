import type { Scene } from '@test/layout/scene';

export const scenes: Scene[] = [
  { name: 'not-found', sample: 'new', path: '/unknown' },
  { name: 'database', options: { storage: 'failToOpen' } },
];
