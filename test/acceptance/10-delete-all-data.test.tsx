import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/render-app';
import { createSampleUser, readAllTables } from '@test/test-runtime';

describe('after "Delete all data"', () => {
  let runtime;

  beforeEach(async () => {
    ({ runtime } = await renderApp(await createSampleUser('pro', { weekCount: 2 })));
    await pressButton('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete everything');
  });

  it('returns to Welcome', () => {
    expect(screen.getByRole('heading', { name: 'Keep doing what you love' })).toBeOnTheScreen();
  });

  it('leaves every table empty', () => {
    expect(Object.values(readAllTables(runtime)).flat()).toEqual([]);
  });
});
