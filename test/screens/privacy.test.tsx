import { screen } from '@testing-library/react-native';

import { SOURCES } from '@/lib/content/sources';
import { pressButton, pressControl, renderApp } from '@test/render-app';
import { createEmptyRuntime, createUser } from '@test/test-runtime';

describe('the Privacy screen', () => {
  it('names the health data that is read, before setup', async () => {
    await renderApp(await createEmptyRuntime(), '/privacy');
    expect(
      screen.getByLabelText(/steps, walking speed, sleep, resting heart rate and flights climbed/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['/welcome', 'before', createEmptyRuntime],
    ['/', 'after', createUser],
  ])('goes back to %s from a cold start %s setup', async (expectedPath, _, createRuntime) => {
    const { getPathname } = await renderApp(await createRuntime(), '/privacy');
    await pressButton('Back');
    expect(getPathname()).toBe(expectedPath);
  });

  it('goes back to Settings when opened from there', async () => {
    const { getPathname } = await renderApp(await createUser(), '/settings');
    await pressButton(/^Privacy/);
    await pressButton('Back');
    expect(getPathname()).toBe('/settings');
  });
});

it('shows the citation instead of opening a research link while offline', async () => {
  const [source] = SOURCES;
  const { services } = await renderApp(await createUser(), `/sources/${source.key}`);
  services.network.mode = 'offline';

  await pressControl('link', 'Open the research');

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText(source.citation)).toBeOnTheScreen();
  expect(services.openUrl).not.toHaveBeenCalled();
});
