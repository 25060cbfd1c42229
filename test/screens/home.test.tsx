import { screen } from '@testing-library/react-native';

import { saveCheckIn } from '@/lib/state/commands/check-in';
import { buildCheckInAnswers } from '@test/builders';
import { advanceTime, pressButton, pressControl, renderApp, setAppActive } from '@test/render-app';
import { advanceDays, createAssessedUser, getUser } from '@test/test-runtime';

let seed;

const queryDueBanner = () => screen.queryByRole('button', { name: /^Your check-in is due/ });

beforeEach(async () => {
  seed = await createAssessedUser();
});

it.each([/^You’re On Track at 80/, /^Strength\. It helps your goal/, /^Sit to stand\. /])(
  'shows the answer %s',
  async (name) => {
    await renderApp(seed);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

it('opens Trajectory from the headline', async () => {
  const app = await renderApp(seed);
  await pressButton(/^You’re On Track at 80/);
  expect(app.getPathname()).toBe('/trajectory');
});

it.each([
  [1, 'Logged on Thursday'],
  [2, 'No days logged'],
])('shows after %d presses of the checkbox: %s', async (pressCount, label) => {
  await renderApp(seed);
  for (let index = 0; index < pressCount; index += 1) await pressControl('checkbox', /done today$/);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

describe('after a check-in on Sunday 2027-01-10 at 23:59', () => {
  beforeEach(async () => {
    seed = await createAssessedUser({ checkIn: undefined });
    seed.services.clock.setNow(new Date('2027-01-10T23:59'));
    saveCheckIn(seed, buildCheckInAnswers());
    await renderApp(seed);
  });

  it('shows no due banner', () => {
    expect(queryDueBanner()).toBeNull();
  });

  it('shows the due banner at midnight', async () => {
    await advanceTime(61_000);
    expect(queryDueBanner()).toBeOnTheScreen();
  });

  it('shows the due banner on the next foreground in the new week', async () => {
    seed.services.clock.setNow(new Date('2027-01-12T08:00'));
    await setAppActive(seed.services, true);
    expect(queryDueBanner()).toBeOnTheScreen();
  });
});

it.each([
  [27, 0],
  [28, 1],
])('shows %d days after a check %d retest prompt', async (dayCount, count) => {
  advanceDays(seed, dayCount);
  await renderApp(seed);
  expect(screen.queryAllByText('Time for a retest')).toHaveLength(count);
});

it('offers the crisis line after two check-ins with a low mood', async () => {
  saveCheckIn(seed, buildCheckInAnswers({ mood: 2 }));
  advanceDays(seed, 7);
  saveCheckIn(seed, buildCheckInAnswers({ mood: 1 }));
  await renderApp(seed);
  await pressButton('Call 988');
  expect(seed.services.openUrl).toHaveBeenCalledWith('tel:988');
});

it('extends a goal at its target age', async () => {
  seed.services.clock.setNow(new Date('2040-01-05T09:00'));
  const { runtime } = await renderApp(seed);
  await pressButton('Extend to age 90');
  expect(getUser(runtime).records.goals[0].targetAge).toBe(90);
});
