import { screen } from '@testing-library/react-native';

import { listHostElements, trackRenders } from '@test/native-tree';
import { advanceTime, pressButton, pressControl, renderApp } from '@test/render-app';
import { getOtherTab, renderProfiledApp, TAB_FILES } from '@test/tab-profiler';
import { createAssessedUser, createSampleUser } from '@test/test-runtime';

describe.each(Object.keys(TAB_FILES))('the %s tab', (label) => {
  let app;

  async function openTab(tabLabel) {
    await pressControl('tab', tabLabel);
    await advanceTime(1000);
  }

  beforeEach(async () => {
    app = await renderProfiledApp(
      await createSampleUser('recentPro', { weekCount: 1 }),
      getOtherTab(label).path,
    );
    await advanceTime(1000);
  });

  it('opens without a recompute', async () => {
    const state = app.runtime.store.getState();
    await openTab(label);
    expect(app.runtime.store.getState()).toBe(state);
  });

  it('opens in 1 or 2 commits', async () => {
    await openTab(label);
    expect([1, 2]).toContain(app.commitCounts[label]);
  });

  it('is shown again without a query or a commit', async () => {
    await openTab(label);
    const commitCount = app.commitCounts[label];
    app.services.sqlLogger.logQuery = jest.fn();

    await openTab(getOtherTab(label).label);
    await openTab(label);

    expect(app.services.sqlLogger.logQuery).not.toHaveBeenCalled();
    expect(app.commitCounts[label]).toBe(commitCount);
  });
});

it('renders only the timer on a tick', async () => {
  await renderApp(await createAssessedUser(), '/checks/chairStand');
  await pressButton('Continue');
  await pressButton('Start');
  await advanceTime(8500);
  const listRenderedElements = trackRenders();

  await advanceTime(1000);

  const timerElements = listHostElements(screen.getByRole('timer', { name: '26 seconds left' }));
  expect(
    listRenderedElements()
      .filter((element) => !timerElements.includes(element))
      .map(({ type }) => type),
  ).toEqual([]);
});
