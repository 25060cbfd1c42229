import { screen } from '@testing-library/react-native';

import { submitProfile } from '@test/flows';
import { pressControl, renderApp } from '@test/render-app';
import { createEmptyRuntime } from '@test/test-runtime';

describe('after a fresh install, a profile and 5 goals', () => {
  beforeEach(async () => {
    await renderApp(await createEmptyRuntime());
    await submitProfile();
    for (const title of [
      'Walk 3 miles',
      'Climb 2 flights',
      'Travel',
      'Carry groceries',
      'Live independently',
    ])
      await pressControl('checkbox', title);
  });

  it('disables every way to add a goal', () => {
    expect(screen.getByRole('button', { name: 'Add your own goal' })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: 'Get up from the floor' })).toBeDisabled();
  });

  it('explains the limit', () => {
    expect(screen.getByText(/You have 5 goals, which is the limit/)).toBeOnTheScreen();
  });
});
