import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, renderApp, setAppActive } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

describe('Coach after a free user has sent 3 messages', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await renderApp(await createAssessedUser());
    await pressControl('tab', 'Coach');
    for (const question of [
      'Why strength this week?',
      'Where am I heading?',
      'What am I doing well?',
    ]) {
      await pressButton(question);
      await advanceTime(1000);
    }
  });

  it('shows "0 of 3 left"', () => {
    expect(screen.getByText('0 of 3 left this week')).toBeOnTheScreen();
  });

  it('blocks the fourth message', async () => {
    await pressButton('What should I ask my doctor?');

    expect(screen.getAllByLabelText(/^You: /)).toHaveLength(3);
  });

  it('offers the upgrade', async () => {
    await pressButton('Get unlimited questions');

    expect(app.getPathname()).toBe('/paywall');
  });

  it('has 3 messages again next Monday', async () => {
    app.services.clock.setNow(new Date('2027-01-18T00:01:00'));

    await setAppActive(app.services, true);

    expect(screen.getByText('3 of 3 left this week')).toBeOnTheScreen();
  });
});
