import { clickControls, type Scene } from '@test/layout/scene';

export const scenes: Scene[] = [
  { name: 'report', sample: 'free', path: '/safety/report' },
  {
    name: 'report-yes',
    sample: 'free',
    path: '/safety/report',
    prepare: (page) => clickControls(page, 'Have you had a fall? Yes'),
  },
  {
    name: 'report-no-event',
    sample: 'free',
    path: '/safety/report',
    prepare: (page) =>
      clickControls(page, /fall\? No$/, /pain\? No$/, /fainted\? No$/, /feel\? No$/, 'Continue'),
  },
  { name: 'emergency', sample: 'paused', path: '/safety/emergency' },
  {
    name: 'end-pause',
    sample: 'paused',
    prepare: (page) => clickControls(page, 'End the pause', /^I feel well/),
  },
  {
    name: 'gradual-return',
    sample: 'paused',
    prepare: (page) => clickControls(page, 'End the pause', /^I feel well/, 'Confirm'),
  },
  {
    name: 'needs-doctor',
    sample: 'free',
    path: '/safety/report',
    prepare: (page) =>
      clickControls(
        page,
        'Have you fainted? Yes',
        'Continue',
        'None of these is true',
        'End the pause',
        /^I feel well/,
        'Confirm',
      ),
  },
];
