import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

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

export interface Device {
  width: number;
  height: number;
  fontScale: number;
}

const DEFAULT_OPTIONS = { now: '2027-01-14T09:00:00', screenshot: 'true' };

const storageStates = new Map<SampleKey, BrowserContextOptions['storageState']>();

function waitForApp(page: Page) {
  return page.getByRole('button').first().waitFor({ timeout: 150_000 });
}

/** Loads each sample user once per worker, and then reuses its browser storage. */
async function getStorageState(browser: Browser, sample: SampleKey) {
  if (!storageStates.has(sample)) {
    const context = await browser.newContext();
    const page = await context.newPage();
    await page.goto(`/?${new URLSearchParams({ ...DEFAULT_OPTIONS, sample })}`);
    await waitForApp(page);
    storageStates.set(sample, await context.storageState({ indexedDB: true }));
    await context.close();
  }
  return storageStates.get(sample);
}

/** Opens `scene` in a new browser context, which the caller closes. */
export async function openScene(
  browser: Browser,
  scene: Scene,
  { fontScale, ...viewport }: Device,
) {
  const storageState = scene.sample && (await getStorageState(browser, scene.sample));
  const context = await browser.newContext({ viewport, storageState, reducedMotion: 'reduce' });
  const page = await context.newPage();
  const { path = '/' } = scene;
  const query = new URLSearchParams({
    ...DEFAULT_OPTIONS,
    ...scene.options,
    fontScale: String(fontScale),
  });

  await page.clock.install();
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await waitForApp(page);
  await scene.prepare?.(page);
  return page;
}

/** Clicks the visible control with each of `names`, in order. A string matches the whole label. */
export async function clickControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names)
    await page.getByLabel(name, { exact: true }).filter({ visible: true }).last().click();
}
