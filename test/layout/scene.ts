import type { Page } from '@playwright/test';

import type { SampleKey } from '@dev/samples/sample-users';

/** One screen in one state. The screenshots and the layout tests visit every scene. */
export interface Scene {
  name: string;
  /** Omit it for a fresh install. */
  sample?: SampleKey;
  path?: string;
  /** URL options of the dev entry: the mode of a fake, or `now`. */
  options?: Record<string, string>;
  /** Reaches the state from `path`, as a user would. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Clicks the visible control with each of `names`, in order. A string matches the whole label. */
export async function clickControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names)
    await page.getByLabel(name, { exact: true }).filter({ visible: true }).last().click();
}
