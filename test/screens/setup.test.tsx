import { screen } from '@testing-library/react-native';

import { submitProfile, submitProfileAndGoal } from '@test/flows';
import { enterText, pressButton, pressControl, renderApp } from '@test/render-app';
import { createEmptyRuntime, readAllTables } from '@test/test-runtime';

let app;

async function restartApp(initialUrl?: string) {
  app.unmount();
  app = await renderApp(app, initialUrl);
}

beforeEach(async () => {
  app = await renderApp(await createEmptyRuntime());
});

it.each([
  ['A little about you', () => pressButton('Continue')],
  ['What do you want to keep doing?', submitProfile],
  ['Add your health data?', submitProfileAndGoal],
  ['Good morning', () => submitProfileAndGoal().then(() => pressButton('Skip'))],
])('resumes at "%s" after a restart', async (title, advanceSetup) => {
  await advanceSetup();
  await restartApp();
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('goes back from a resumed step', async () => {
  await submitProfile();
  await restartApp();
  await pressButton('Back');
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1955');
});

it('shows Welcome for a deep link before setup', async () => {
  await restartApp('/check-in');
  expect(screen.getByRole('heading', { name: 'Keep doing what you love' })).toBeOnTheScreen();
});

describe('an invalid birth year', () => {
  beforeEach(async () => {
    await pressButton('Continue');
    enterText('Birth year', '1999');
    enterText('Weight (lb)', '180');
    await pressButton('Continue');
  });

  it('announces the valid range', () => {
    expect(app.services.screenReader.announce).toHaveBeenCalledWith(
      'Enter a year from 1920 to 1987.',
    );
  });

  it('keeps the typed values', () => {
    expect(screen.getByLabelText('Weight (lb)')).toHaveDisplayValue('180');
  });
});

describe('the goal picker', () => {
  beforeEach(submitProfile);

  it('requires a goal', async () => {
    await pressButton('Continue');
    expect(screen.getByText('Choose 1 to 5 goals to continue.')).toBeOnTheScreen();
  });

  it('saves a changed target age', async () => {
    await pressControl('checkbox', 'Travel');
    await pressButton('Increase target age for Travel');
    expect(readAllTables(app.runtime).goals).toMatchObject([
      { presetKey: 'travel', targetAge: 86 },
    ]);
  });

  it('saves a custom goal', async () => {
    await pressButton('Add your own goal');
    enterText('What do you want to keep doing?', ' Work in my garden ');
    await pressControl('checkbox', 'Balance');
    await pressButton('Save goal');
    expect(readAllTables(app.runtime).goals).toMatchObject([
      { customTitle: 'Work in my garden', linkedDomains: ['balance'] },
    ]);
  });

  it('keeps a typed title when its sheet is closed', async () => {
    await pressButton('Add your own goal');
    enterText('What do you want to keep doing?', 'Dance');
    await pressButton('Close');
    await pressButton('Add your own goal');
    expect(screen.getByDisplayValue('Dance')).toBeOnTheScreen();
  });
});
