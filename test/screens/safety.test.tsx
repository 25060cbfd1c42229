import { screen } from '@testing-library/react-native';

import { answerSafetyQuestions } from '@test/flows';
import { pressButton, pressControl, renderApp } from '@test/render-app';
import { createAssessedUser, getUser } from '@test/test-runtime';

describe('"I fell or feel unwell"', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(await createAssessedUser());
    await pressButton('I fell or feel unwell');
  });

  it('offers the emergency number of the region as soon as an answer is "yes"', async () => {
    app.services.getRegionCode.mockReturnValue('GB');
    await pressControl('radio', 'Any chest pain? Yes');
    await pressButton('Call 999');
    expect(app.services.openUrl).toHaveBeenCalledWith('tel:999');
  });

  it('starts a pause from one "yes"', async () => {
    await pressControl('radio', 'Have you had a fall? Yes');
    await pressButton('Continue');
    expect(getUser(app.runtime).safety.activeEvents).toMatchObject([
      { trigger: 'fall', reportedDate: '2027-01-14' },
    ]);
  });

  it('asks before Back drops a "yes"', async () => {
    await pressControl('radio', 'Any chest pain? Yes');
    await pressButton('Back');
    expect(screen.getByText('Exercise won’t be paused unless you continue.')).toBeOnTheScreen();
  });

  it('advises rest when every answer is "no"', async () => {
    await answerSafetyQuestions();
    await pressButton('Continue');
    expect(screen.getByRole('heading', { name: 'Take it easy today' })).toBeOnTheScreen();
  });

  it('shows the number when the device cannot call', async () => {
    app.services.openUrl.mockRejectedValue(new Error('No handler for tel:'));
    await pressButton('Call 911');
    expect(screen.getByText(/Dial 911 from any phone/)).toBeOnTheScreen();
  });
});

describe('during a pause', () => {
  const createPausedUser = () => createAssessedUser({ checkIn: { fainting: true } });

  it.each(['/action/sit-to-stand', '/action/seated-march', '/checks/chairStand', '/checks/grip'])(
    'a deep link to %s shows the pause',
    async (path) => {
      await renderApp(await createPausedUser(), path);
      expect(screen.getByRole('heading', { name: 'Exercise is paused' })).toBeOnTheScreen();
      expect(screen.queryByText(/How to do it|Set up safely/)).toBeNull();
    },
  );

  it.each([
    [/^I have spoken to a doctor/, 'Easing back in'],
    [/^I feel well/, 'Please see a doctor'],
  ])('clearing with %s shows "%s"', async (reason, expected) => {
    await renderApp(await createPausedUser());
    await pressButton('End the pause');
    await pressControl('radio', reason);
    await pressButton('Confirm');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
