import { Profiler } from 'react';

import { renderApp } from './render-app';
import type { TestServices } from './test-services';

export const TAB_FILES = {
  Home: 'index',
  Trajectory: 'trajectory',
  Abilities: 'abilities',
  Coach: 'coach',
  Reports: 'reports',
};

/** Renders the app and counts, by tab label, the commits inside that tab. */
export async function renderProfiledApp(seed: { services: TestServices }, initialUrl: string) {
  const commitCounts = Object.fromEntries(Object.keys(TAB_FILES).map((label) => [label, 0]));
  const routeOverrides = Object.entries(TAB_FILES).map(([label, file]) => {
    const TabScreen = jest.requireActual(`@/app/(main)/(tabs)/${file}`).default;
    function ProfiledTab() {
      return (
        <Profiler id={label} onRender={() => (commitCounts[label] += 1)}>
          <TabScreen />
        </Profiler>
      );
    }
    return [`(main)/(tabs)/${file}`, ProfiledTab];
  });
  return {
    ...(await renderApp(seed, initialUrl, Object.fromEntries(routeOverrides))),
    commitCounts,
  };
}

/** Returns a tab to start on, so that `label` is not yet mounted. */
export function getOtherTab(label: string) {
  return label === 'Home'
    ? { label: 'Abilities', path: '/abilities' }
    : { label: 'Home', path: '/' };
}
