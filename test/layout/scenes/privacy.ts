import type { Scene } from '@test/layout/scene';

export const scenes: Scene[] = [{ name: 'before-setup', path: '/privacy' }];
