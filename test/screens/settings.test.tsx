import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '@test/render-app';
import { createAssessedUser, getUser } from '@test/test-runtime';

let app;

beforeEach(async () => {
  app = await renderApp(
    await createAssessedUser({ presetKeys: ['walk', 'floor'], profile: { weightKg: 81.65 } }),
    '/settings',
  );
});

it('shows the same weight after a switch to metric and back', async () => {
  await pressControl('radio', 'Km and kg');
  await pressControl('radio', 'Miles and lb');
  await pressButton(/^Profile/);
  expect(screen.getByLabelText('Weight (lb)')).toHaveDisplayValue('180');
});

it('applies a palette at once', async () => {
  await pressControl('radio', 'Daylight, light');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#1F1724' });
});

it('saves an edited profile and returns', async () => {
  await pressButton(/^Profile/);
  enterText('Birth year', '1950');
  await pressButton('Save');
  expect(screen.getByText('Born in 1950')).toBeOnTheScreen();
});

it('archives a goal', async () => {
  await pressButton(/^Goals/);
  await pressButton('Archive Walk 3 miles');
  expect(getUser(app.runtime).records.goals).toMatchObject([{ presetKey: 'floor' }]);
});

it('saves limitations', async () => {
  await pressButton(/^Aches and aids/);
  await pressControl('checkbox', 'Hip pain');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Aches and aids. Hip pain' })).toBeOnTheScreen();
});

it('states the age from which decades count on the Sources screen', async () => {
  await pressButton(/^Sources/);
  await pressButton(/^Goal statuses/);
  expect(screen.getByText(/each full decade past age 50/)).toBeOnTheScreen();
});
