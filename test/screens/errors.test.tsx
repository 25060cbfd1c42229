import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

let seed;

beforeEach(async () => {
  seed = await createAssessedUser();
});

it('keeps the data of a database that fails to open, and opens it on retry', async () => {
  seed.services.storage.mode = 'failToOpen';
  await renderApp(seed);
  seed.services.storage.mode = 'work';
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: /^You’re On Track at 80/ })).toBeOnTheScreen();
});

it('shows an error when a command fails', async () => {
  await renderApp(seed);
  seed.services.storage.mode = 'failToSave';
  await pressControl('checkbox', /done today$/);
  expect(
    screen.getByText('That didn’t save, and nothing was changed. Please try again.'),
  ).toBeOnTheScreen();
});

it('shows the retry screen for a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(seed, '/checks');
  seed.services.sqlLogger.logQuery = () => {
    throw new Error('disk I/O error');
  };
  await pressControl('link', 'See results: Chair stand');
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it.each(['/unknown', '/action/unknown', '/checks/unknown', '/ability/unknown', '/sources/unknown'])(
  'leads from %s to Home',
  async (path) => {
    await renderApp(seed, path);
    await pressButton('Go to Home');
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  },
);
