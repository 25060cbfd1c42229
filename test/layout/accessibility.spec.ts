import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { findLayoutFaults } from './find-layout-faults';
import { switchDevice, test } from './fixtures';
import { SCENES } from './scenes';

const LARGEST_FONT_SCALE = 3.57;
const DEVICES = [1, 2, LARGEST_FONT_SCALE].flatMap((fontScale) => [
  { width: 390, height: 844, fontScale },
  { width: 320, height: 693, fontScale },
]);

function findAxeViolations(page: Page) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      rules: {
        'color-contrast-enhanced': { enabled: true },
        // Headings on a phone have no levels.
        'page-has-heading-one': { enabled: false },
      },
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 120)}`),
    );
  });
}

for (const scene of SCENES) {
  test(`${scene.name} has no layout fault at any size, and no axe violation`, async ({
    openScene,
  }) => {
    const page = await openScene(scene, DEVICES[0]);
    await page.addScriptTag({ content: axe.source });

    const faults: string[] = [];
    for (const device of DEVICES) {
      await switchDevice(page, device);
      // At the largest size, a long word of body text is wider than a phone.
      const layoutFaults = await page.evaluate(findLayoutFaults, {
        allowsBrokenWords: device.fontScale === LARGEST_FONT_SCALE,
      });
      // The app has two layouts, normal and large text, and the first and last device cover both.
      const needsAxe = device === DEVICES[0] || device === DEVICES.at(-1);
      const violations = needsAxe ? await findAxeViolations(page) : [];
      faults.push(
        ...[...layoutFaults, ...violations].map(
          (fault) => `${device.width} dp, ${device.fontScale}x: ${fault}`,
        ),
      );
    }

    expect(faults).toEqual([]);
  });
}

for (const [css, expected] of [
  ['[role=button] { min-height: 0 !important; height: 30px }', /by 30 px/],
  ['[role=heading] { margin-left: -80px !important }', /is clipped/],
  ['[role=heading] { margin-top: -30px !important }', /overlaps/],
] as const) {
  test(`findLayoutFaults reports ${expected}`, async ({ openScene }) => {
    const page = await openScene({ name: 'welcome' }, DEVICES[0]);
    await page.addStyleTag({ content: css });
    expect(await page.evaluate(findLayoutFaults, { allowsBrokenWords: false })).toContainEqual(
      expect.stringMatching(expected),
    );
  });
}
