import { screen } from '@testing-library/react-native';

import { submitChairStand, submitCheckIn } from '@test/flows';
import { pressButton, renderApp } from '@test/render-app';
import { createAssessedUser, createUser, getUser, saveChecks } from '@test/test-runtime';

describe('a chair stand after 12 stands', () => {
  beforeEach(async () => {
    await renderApp(await createAssessedUser(), '/checks/chairStand');
  });

  it('shows both numbers for a change within measurement error', async () => {
    await submitChairStand(14);
    expect(
      screen.getByLabelText('About the same as last time. 12 stands on Jan 14, 2027'),
    ).toBeOnTheScreen();
  });

  it('opens the completion dialog for a real improvement', async () => {
    await submitChairStand(15);
    expect(screen.getByRole('heading', { name: 'A real improvement' })).toBeOnTheScreen();
  });
});

it.each([
  [1955, 1],
  [1970, 0],
])('shows a user born in %d %d independence target', async (birthYear, count) => {
  await renderApp(
    await createAssessedUser({ profile: { birthYear } }),
    '/checks/chairStand/result',
  );
  expect(screen.queryAllByText(/^Your target/)).toHaveLength(count);
});

it('scores the previous result after a mistaken one is deleted', async () => {
  const seed = await createAssessedUser();
  saveChecks(seed, { chairStand: 31 });
  const { runtime } = await renderApp(seed, '/checks/chairStand/result');
  await pressButton(/^Delete 31 stands/);
  await pressButton('Delete result');
  expect(getUser(runtime).evaluation.domains.strength).toBe(45);
});

it('withholds the single-leg stand below 3 balance stages', async () => {
  await renderApp(await createAssessedUser({ checks: { balance4: 2 } }), '/checks/singleLeg');
  expect(screen.getByText(/opens once you hold 3 stages/)).toBeOnTheScreen();
});

describe('the first assessment', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(await createUser());
    await pressButton(/^Your first assessment/);
  });

  it('leads through its steps and results back to Home', async () => {
    await pressButton('Next: aches and aids');
    await pressButton('None of these');
    await pressButton('Next: weekly check-in');
    await submitCheckIn();
    await pressButton('Done');
    await pressButton('Next: chair stand');
    await submitChairStand(12);
    await pressButton('Next: balance check');
    await pressButton('I can’t do this safely');
    await pressButton('Skip it for now');
    await pressButton('See your results');
    await pressButton('Start my week');

    expect(app.getPathname()).toBe('/');
    expect(screen.queryByText('Your first assessment')).toBeNull();
  });

  it('resumes after a skipped step and a restart', async () => {
    await pressButton('Skip this step');
    app.unmount();
    await renderApp(app, '/assessment');
    expect(screen.getByRole('button', { name: 'Next: weekly check-in' })).toBeOnTheScreen();
  });
});
