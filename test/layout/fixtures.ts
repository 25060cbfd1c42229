import { expect, type Page, test as baseTest } from '@playwright/test';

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

/** Each worker keeps one page, so the bundle is compiled and each sample user is built once. */
export const test = baseTest.extend<TestFixtures, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, locale } = project.use;
      const page = await browser.newPage({ baseURL, locale, reducedMotion: 'reduce' });
      page.setDefaultTimeout(30_000);
      await provide(page);
    },
    { scope: 'worker' },
  ],

  openScene: async ({ workerPage: page }, provide) => {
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
    expect(await page.pageErrors()).toEqual([]);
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
