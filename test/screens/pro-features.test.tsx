import { screen } from '@testing-library/react-native';

import { saveHealthValues } from '@/lib/state/commands/health';
import { savePlanWeekdays } from '@/lib/state/commands/plan';
import { runScenario } from '@/lib/state/commands/scenario';
import { setSubscription } from '@dev/samples/reset-install';
import { buildHealthValues } from '@test/builders';
import { createUserWithStepDecline } from '@test/health-runtime';
import { pressButton, pressControl, renderApp } from '@test/render-app';
import {
  advanceDays,
  createAssessedUser,
  createUser,
  getActionKeys,
  getUser,
} from '@test/test-runtime';

describe('Seven-area index', () => {
  it('shows the history from before the upgrade, with its gap', async () => {
    const runtime = await createAssessedUser();
    advanceDays(runtime, 20 * 7);
    setSubscription(runtime, runtime.services, true);
    await renderApp(runtime, '/areas');
    await pressControl('radio', 'All');
    expect(
      screen.getByLabelText(
        'Chart of Protect: 80 on January 11, 2027 to 80 on May 31, 2027. 1 gap with no data',
      ),
    ).toBeOnTheScreen();
  });

  it('says what an area does not measure', async () => {
    await renderApp(await createAssessedUser({ isPro: true }), '/areas');
    await pressControl('link', 'What goes into Heart');
    expect(screen.getByText(/It is not a heart test\.$/)).toBeOnTheScreen();
  });
});

describe('Health trends', () => {
  const STEP_DECLINE = /^Your daily steps are down\. You averaged 3,900 steps/;

  it.each(['/', '/trends'])('shows a detected change at %s', async (path) => {
    await renderApp(await createUserWithStepDecline(true), path);
    expect(screen.getByLabelText(STEP_DECLINE)).toBeOnTheScreen();
  });

  it('shows a free user no change on Home', async () => {
    await renderApp(await createUserWithStepDecline(false));
    expect(screen.queryByLabelText(STEP_DECLINE)).toBeNull();
  });

  it('explains that 4 weeks of data cannot be compared', async () => {
    const runtime = await createUser({ isPro: true });
    saveHealthValues(runtime, buildHealthValues('steps', 6000, 28));
    await renderApp(runtime, '/trends');
    expect(screen.getByText('Still learning what is usual for you')).toBeOnTheScreen();
  });

  it('offers to connect when there is no health data', async () => {
    await renderApp(await createUser({ isPro: true }), '/trends');
    expect(screen.getByRole('button', { name: 'Connect health data' })).toBeOnTheScreen();
  });
});

describe('Weekly plan', () => {
  async function renderThursdayOnlyPlan() {
    const runtime = await createAssessedUser({ isPro: true });
    savePlanWeekdays(runtime, [3]);
    return renderApp(runtime, '/plan');
  }

  it('logs a session of today', async () => {
    const { runtime } = await renderThursdayOnlyPlan();
    await pressControl('checkbox', 'Sit to stand: done today');
    expect(getUser(runtime).actions[0]?.loggedWeekdays).toEqual([3]);
  });

  it('plans a session on an added day', async () => {
    await renderThursdayOnlyPlan();
    await pressButton('Add a day');
    await pressControl('checkbox', 'Saturday');
    await pressButton('See my plan');
    expect(screen.getByLabelText('Saturday: Sit to stand. 5 minutes')).toBeOnTheScreen();
  });

  it('refuses to remove the last day', async () => {
    await renderThursdayOnlyPlan();
    await pressButton('Your days. Thursday');
    await pressControl('checkbox', 'Thursday');
    expect(screen.getByText('Keep at least one day.')).toBeOnTheScreen();
  });

  it('replaces exercise with the doctor action during a pause', async () => {
    await renderApp(await createUser({ isPro: true, checkIn: { fall: true } }), '/plan');
    expect(
      screen.getByLabelText(/^Chart of your week\. Talk to your doctor: Thursday/),
    ).toBeOnTheScreen();
  });
});

describe('Scenarios', () => {
  it('ignores the changes of a deep link after the free try', async () => {
    const runtime = await createAssessedUser();
    runScenario(runtime, ['strength']);
    await renderApp(runtime, '/scenario/result?changes=strength,balance');
    expect(
      screen.getByLabelText(
        'Chart of the estimated score out of 100: 68 at age 72, 58 at age 80. Without the change: 61 at age 72, 52 at age 80.',
      ),
    ).toBeOnTheScreen();
  });

  it('redirects a deep link to the picker before the free try', async () => {
    const app = await renderApp(await createAssessedUser(), '/scenario/result?changes=strength');
    expect(app.getPathname()).toBe('/scenario');
  });

  it('asks for a check when no goal has data', async () => {
    await renderApp(await createUser(), '/scenario');
    expect(screen.getByRole('button', { name: 'Do the chair stand' })).toBeOnTheScreen();
  });

  it('asks for a habit when none is picked', async () => {
    await renderApp(await createAssessedUser(), '/scenario');
    await pressButton('See what changes');
    expect(screen.getByText('Pick at least one habit.')).toBeOnTheScreen();
  });

  it('makes the offered action the first of the week', async () => {
    const { runtime } = await renderApp(
      await createAssessedUser({ isPro: true }),
      '/scenario/result?changes=group',
    );
    await pressButton('Make this my action');
    expect(getActionKeys(runtime)[0]).toBe('call-a-friend');
  });

  it('closes a deep link to an exercise scenario during a pause', async () => {
    await renderApp(
      await createUser({ isPro: true, checkIn: { fall: true } }),
      '/scenario/result?changes=cardio',
    );
    expect(screen.getByText('Closed while exercise is paused')).toBeOnTheScreen();
  });
});
