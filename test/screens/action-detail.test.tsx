import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, renderApp } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

let app;

beforeEach(async () => {
  app = await renderApp(await createAssessedUser(), '/action/sit-to-stand');
});

it('ties the action to a goal', () => {
  expect(
    screen.getByText('Strength counts toward your goal “Get up from the floor.”'),
  ).toBeOnTheScreen();
});

it('opens the source', async () => {
  await pressControl('link', /^Source: /);
  expect(screen.getByRole('link', { name: 'Open the research' })).toBeOnTheScreen();
});

it('reads the steps aloud', async () => {
  await pressButton('Read aloud');
  expect(app.services.cues.speak).toHaveBeenCalledWith(
    expect.stringContaining('chair'),
    expect.any(Function),
  );
});

it('stops reading when the user leaves', async () => {
  await pressButton('Read aloud');
  await pressButton('Back');
  expect(app.services.cues.stop).toHaveBeenCalled();
});

it('keeps the completion dialog open until it is dismissed', async () => {
  await pressButton('Done this week');
  await advanceTime(60_000);
  expect(screen.getByRole('heading', { name: 'Your week is complete' })).toBeOnTheScreen();
});

it('shows the swap after "It hurts"', async () => {
  await pressButton('Not for me');
  await pressControl('radio', 'It hurts');
  await pressControl('radio', 'Knee');
  await pressButton('Swap it');
  expect(app.getPathname()).toBe('/action/seated-leg-lift');
});
