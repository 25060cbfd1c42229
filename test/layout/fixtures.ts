import { type BrowserContext, type Page, test as baseTest } from '@playwright/test';

import type { SampleKey } from '@dev/samples/sample-users';

import type { Scene } from './scene';

export interface Device {
  width: number;
  height: number;
  fontScale: number;
}

interface TestFixtures {
  openScene: (scene: Scene, device: Device) => Promise<Page>;
}

const DEFAULT_OPTIONS = { now: '2027-01-14T09:00:00', screenshot: 'true' };

/** The samples whose snapshot is in the IndexedDB of this worker's browser context. */
const storedSamples = new Set<SampleKey>();

async function loadApp(page: Page, path: string, options: Record<string, string>) {
  await page.goto(
    `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams({ ...DEFAULT_OPTIONS, ...options })}`,
  );
  await page.getByRole('button').first().waitFor({ timeout: 150_000 });
}

/** Each worker keeps one browser context, so the bundle and the sample users are built once. */
export const test = baseTest.extend<TestFixtures, { workerContext: BrowserContext }>({
  workerContext: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, locale } = project.use;
      const context = await browser.newContext({ baseURL, locale, reducedMotion: 'reduce' });
      context.setDefaultTimeout(20_000);
      await context.clock.install();
      await provide(context);
    },
    { scope: 'worker' },
  ],

  openScene: async ({ workerContext }, provide) => {
    const page = await workerContext.newPage();
    await provide(async ({ sample, path = '/', options, prepare }, { fontScale, ...viewport }) => {
      await page.setViewportSize(viewport);
      if (sample && !storedSamples.has(sample)) {
        await loadApp(page, '/', { sample, snapshot: sample });
        storedSamples.add(sample);
      }
      await loadApp(page, path, {
        ...options,
        snapshot: sample ?? 'empty',
        fontScale: String(fontScale),
      });
      await prepare?.(page);
      return page;
    });
    await page.close();
  },
});

/** Changes the window size and the system text size while the app keeps its state. */
export async function switchDevice(page: Page, { fontScale, ...viewport }: Device) {
  await page.setViewportSize(viewport);
  await page.evaluate(async (detail) => {
    window.dispatchEvent(new CustomEvent('fontscalechange', { detail }));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, fontScale);
}
