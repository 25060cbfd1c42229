import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { SCENES } from './scenes';

const DEVICES = {
  phone: { width: 390, height: 844, fontScale: 1 },
  'largest-text': { width: 390, height: 844, fontScale: 3.57 },
  tablet: { width: 1180, height: 820, fontScale: 1 },
};
const MAX_HEIGHT = 12_000;

/** Returns how much taller the window must be for nothing on the screen to scroll. */
function measureOverflow(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...(document.querySelector('[aria-modal]') ?? document).querySelectorAll('div')]
        .filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden="true"]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const scene of SCENES) {
    test(`${scene.name} @${deviceName}`, async ({ openScene }) => {
      const page = await openScene(scene, device);
      await page.waitForTimeout(200);
      await page.setViewportSize({
        width: device.width,
        height: Math.min(MAX_HEIGHT, device.height + (await measureOverflow(page))),
      });
      await page.waitForTimeout(100);
      await page.screenshot({ path: `screenshots/${deviceName}/${scene.name}.png` });

      await expect(page.getByText('Something went wrong')).toHaveCount(0);
    });
  }
}
