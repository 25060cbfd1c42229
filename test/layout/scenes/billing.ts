import type { Page } from '@playwright/test';

import { clickControls, type Scene } from '@test/layout/scene';

const PAYWALL = { sample: 'new', path: '/paywall?feature=healthTrends' } as const;
const SETTINGS_PATH = '/settings/subscription';

/** Returns a `prepare` step that clicks the control `name` and waits until `text` is visible. */
function createClickStep(name: string, text: string) {
  return async (page: Page) => {
    await clickControls(page, name);
    await page.getByText(text).waitFor();
  };
}

export const scenes: Scene[] = [
  { ...PAYWALL, name: 'paywall', prepare: (page) => page.getByText('Monthly plan').waitFor() },
  { ...PAYWALL, name: 'loading', options: { billing: 'hang' } },
  {
    ...PAYWALL,
    name: 'offline',
    options: { network: 'offline' },
    prepare: createClickStep('Subscribe', 'You are offline'),
  },
  {
    ...PAYWALL,
    name: 'timeout',
    options: { billing: 'delay' },
    prepare: async (page) => {
      await clickControls(page, 'Subscribe');
      await page.locator('[aria-busy=true]').waitFor();
      await page.getByText('This is taking a while').waitFor();
    },
  },
  {
    ...PAYWALL,
    name: 'refused',
    options: { billing: 'refuse' },
    prepare: createClickStep('Subscribe', 'Your payment was declined'),
  },
  {
    ...PAYWALL,
    name: 'pending',
    options: { billing: 'pending' },
    prepare: createClickStep('Subscribe', 'Waiting for approval'),
  },
  { ...PAYWALL, name: 'success', prepare: createClickStep('Subscribe', 'You have Spryway Pro') },
  {
    name: 'nothing-to-restore',
    sample: 'new',
    path: SETTINGS_PATH,
    prepare: createClickStep('Restore purchases', 'No subscription found'),
  },
  { name: 'subscriber', sample: 'recentPro', path: SETTINGS_PATH },
  { name: 'terms', sample: 'new', path: '/terms' },
];
