import { screen } from '@testing-library/react-native';

import { submitCheckIn } from '@test/flows';
import { pressAndroidBack, pressButton, pressControl, renderApp } from '@test/render-app';
import { createUser, readAllTables } from '@test/test-runtime';

describe('a new check-in', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(await createUser(), '/check-in');
  });

  it('requires an answer', async () => {
    await pressButton('Next');
    expect(screen.getByText('Choose an answer to continue.')).toBeOnTheScreen();
  });

  it('returns to the previous answer on Android Back', async () => {
    await pressControl('radio', '5');
    await pressButton('Next');
    await pressAndroidBack();
    expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
  });

  it.each([
    ['Stay here', '/check-in'],
    ['Leave', '/'],
  ])('asks before it drops answers, and "%s" shows %s', async (choice, expected) => {
    await pressControl('radio', '5');
    await pressButton('Back');
    await pressButton(choice);
    expect(app.getPathname()).toBe(expected);
  });
});

it('edits the check-in of the same week', async () => {
  const { runtime } = await renderApp(await createUser({ checkIn: { mood: 4 } }), '/check-in');
  await submitCheckIn({ mood: 5 });
  expect(readAllTables(runtime).check_ins).toMatchObject([{ weekStart: '2027-01-11', mood: 5 }]);
});
