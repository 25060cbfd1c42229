import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { saveSettings } from '@/lib/state/commands/settings';
import { findAccessibilityFaults } from '@test/native-tree';
import { renderApp } from '@test/render-app';
import { createSampleUser } from '@test/test-runtime';

const PARAMETER_VALUES = {
  type: 'chairStand',
  sourceKey: 'who_2020',
  area: 'heart',
  domain: 'balance',
  actionKey: 'sit-to-stand',
};
const QUERIES = { '/scenario/result': '?changes=sleep,steps,strength' };

const ROUTE_FILES = readdirSync('src/app', { recursive: true }).filter((file) =>
  /(^|\/)[^_+/]+\.tsx$/.test(file),
);

function getRoutePath(file) {
  return (
    `/${file}`
      .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
      .replace(/\[(\w+)\]/g, (_, name) => PARAMETER_VALUES[name]) || '/'
  );
}

it.each(ROUTE_FILES)('%s gives every element a role, a label and its state', async (file) => {
  const path = getRoutePath(file);
  const seed = await createSampleUser('recentPro', { weekCount: 1 });
  if (file.startsWith('(setup)'))
    saveSettings(seed, { setupCompletedAt: null, goalsConfirmed: true });

  const app = await renderApp(seed, path + (QUERIES[path] ?? ''));

  expect(app.getPathname()).toBe(path);
  expect(screen.queryByText(/Something went wrong|can’t find that page/)).toBeNull();
  expect(findAccessibilityFaults()).toEqual([]);
});
