import { clickControls, type Scene } from '@test/layout/scene';

const ACTION_CARD = /minutes, /;

export const scenes: Scene[] = [
  { name: 'detail', sample: 'free', prepare: (page) => clickControls(page, ACTION_CARD) },
  {
    name: 'decline',
    sample: 'free',
    prepare: (page) => clickControls(page, ACTION_CARD, 'Not for me', 'It hurts', 'Knee'),
  },
  {
    name: 'swapped',
    sample: 'free',
    prepare: (page) => clickControls(page, ACTION_CARD, 'Not for me', 'Too hard', 'Swap it'),
  },
  {
    name: 'week-complete',
    sample: 'free',
    prepare: (page) => clickControls(page, ACTION_CARD, 'Done this week'),
  },
  { name: 'doctor', sample: 'paused', path: '/action/talk-to-doctor' },
  { name: 'paused', sample: 'paused', path: '/action/sit-to-stand' },
  { name: 'not-allowed', sample: 'new', path: '/action/split-squat' },
];
