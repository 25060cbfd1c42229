import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, renderApp } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

async function openExport(isPro = true) {
  return renderApp(await createAssessedUser({ isPro }), '/export');
}

it('is locked for a free user', async () => {
  await openExport(false);

  expect(screen.getByRole('button', { name: 'See Spryway Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export as CSV' })).toBeNull();
});

it('lists what the file holds', async () => {
  await openExport();

  expect(
    screen.getByLabelText('Goals: 1. Check results: 2. Check-ins: 1. Weekly actions: 3'),
  ).toBeOnTheScreen();
});

it.each([
  ['CSV', 'csv'],
  ['JSON', 'json'],
])('shares the selected format %s', async (name, type) => {
  const { services } = await openExport();

  await pressControl('radio', new RegExp(`^${name}`));
  await pressButton(`Export as ${name}`);

  expect(services.files.sharedFiles).toMatchObject([{ type }]);
});

it.each(['fail', 'hang'] as const)(
  'allows a retry when the file service is in %s mode',
  async (mode) => {
    const { services } = await openExport();
    services.files.mode = mode;

    await pressButton('Export as CSV');
    await advanceTime(30_100);

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t make the file/);
    expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeEnabled();
  },
);
