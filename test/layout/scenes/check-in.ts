import { clickControls, type Scene } from '@test/layout/scene';

const TO_SAFETY_STEP = Array(5).fill('Next');

export const scenes: Scene[] = [
  {
    name: 'days',
    sample: 'new',
    path: '/check-in',
    prepare: (page) => clickControls(page, 'Next'),
  },
  {
    name: 'rating-unanswered',
    sample: 'new',
    path: '/check-in',
    prepare: (page) => clickControls(page, '3', 'Next', '1', 'Next'),
  },
  {
    name: 'rating',
    sample: 'free',
    path: '/check-in',
    prepare: (page) => clickControls(page, 'Next', 'Next'),
  },
  {
    name: 'safety',
    sample: 'free',
    path: '/check-in',
    prepare: (page) => clickControls(page, ...TO_SAFETY_STEP),
  },
  {
    name: 'saved',
    sample: 'free',
    path: '/check-in',
    prepare: (page) => clickControls(page, ...TO_SAFETY_STEP, 'Save check-in'),
  },
  {
    name: 'unsaved',
    sample: 'new',
    path: '/check-in',
    prepare: (page) => clickControls(page, '3', 'Back'),
  },
];
