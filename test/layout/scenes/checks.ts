import type { Page } from '@playwright/test';

import { clickControls, type Scene } from '@test/layout/scene';

/** Starts a check, and stops the clock at `seconds` after its lead-in. */
async function runTimer(page: Page, seconds: number, ...startControls: string[]) {
  await clickControls(page, 'Continue', 'Start', ...startControls);
  await page.evaluate(
    (offsetMs) => {
      const time = Date.now() + offsetMs;
      Date.now = () => time;
    },
    (5 + seconds) * 1000,
  );
  await page.getByText('to get ready').waitFor({ state: 'hidden' });
}

function createCheckScene(type: string, name: string, prepare?: Scene['prepare']): Scene {
  return { name, sample: 'free', path: `/checks/${type}`, prepare };
}

export const scenes: Scene[] = [
  { name: 'hub', sample: 'free', path: '/checks', options: { now: '2027-02-16T09:00:00' } },
  { name: 'hub-paused', sample: 'paused', path: '/checks' },
  { name: 'safety-questions', sample: 'new', path: '/checks/chairStand' },
  createCheckScene('balance4', 'safety'),
  createCheckScene('chairStand', 'instructions', (page) => clickControls(page, 'Continue')),
  createCheckScene('chairStand', 'chair-timer', (page) => runTimer(page, 12)),
  createCheckScene('chairStand', 'entry-invalid', (page) =>
    clickControls(page, 'Continue', 'I already have a result', 'Save result'),
  ),
  createCheckScene('chairStand', 'improvement', async (page) => {
    await clickControls(page, 'Continue', 'I already have a result');
    await page.getByLabel('Number of stands').fill('21');
    await clickControls(page, 'Save result');
  }),
  createCheckScene('chairStand/result', 'chair-result'),
  createCheckScene('chairStand', 'unable', (page) =>
    clickControls(page, 'I can’t do this safely', 'Skip it for now'),
  ),
  createCheckScene('balance4', 'balance-stage', (page) => clickControls(page, 'Continue', 'Start')),
  createCheckScene('balance4', 'balance-verdict', (page) => runTimer(page, 11, 'Start the timer')),
  createCheckScene('balance4', 'balance-entry', (page) =>
    clickControls(page, 'Continue', 'I already have a result', '3'),
  ),
  { name: 'balance-result', sample: 'paused', path: '/checks/balance4/result' },
  createCheckScene('singleLeg', 'single-leg-timer', (page) =>
    runTimer(page, 14, 'Start the timer'),
  ),
  createCheckScene('grip', 'grip-entry', (page) =>
    clickControls(page, 'Continue', 'Enter my result'),
  ),
  createCheckScene('grip/result', 'no-results'),
  { name: 'grip-result', sample: 'pro', path: '/checks/grip/result' },
  {
    name: 'assessment',
    sample: 'new',
    path: '/assessment',
    prepare: (page) => clickControls(page, 'Next: aches and aids', 'None of these'),
  },
  { name: 'assessment-results', sample: 'free', path: '/assessment/results' },
];
