import { screen } from '@testing-library/react-native';

import { saveCheckIn } from '@/lib/state/commands/check-in';
import { saveEntitlement } from '@/lib/state/commands/entitlement';
import { addGoal } from '@/lib/state/commands/goals';
import { saveHealthValues } from '@/lib/state/commands/health';
import { clearSafetyPause } from '@/lib/state/commands/safety';
import { buildCheckInAnswers, buildGoal, buildHealthValues } from '@test/builders';
import { enterText, pressButton, pressControl, renderApp } from '@test/render-app';
import { advanceDays, createAssessedUser, createUser, saveChecks } from '@test/test-runtime';

describe('Weekly summary', () => {
  it('puts a check-in on Sunday 2027-01-10 in the week of 2027-01-04', async () => {
    const runtime = await createUser();
    advanceDays(runtime, -4);
    saveCheckIn(runtime, buildCheckInAnswers());

    await renderApp(runtime, '/report/week');

    expect(screen.getByLabelText('Jan 4 to Jan 10. This week')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Sunday, January 10: check-in/)).toBeOnTheScreen();
  });

  it('offers no other week to a new user', async () => {
    await renderApp(await createUser(), '/report/week');

    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('steps back to the results of a past week', async () => {
    const runtime = await createAssessedUser();
    advanceDays(runtime, 7);
    await renderApp(runtime, '/report/week');

    await pressButton('Previous week');

    expect(screen.getByLabelText('Chair stand. 12 stands, your first result')).toBeOnTheScreen();
  });

  it('calls a change within measurement error about the same', async () => {
    const runtime = await createAssessedUser();
    advanceDays(runtime, 28);
    saveChecks(runtime, { chairStand: 10 });

    await renderApp(runtime, '/report/week');

    expect(screen.getByLabelText(/^Chair stand\. About the same/)).toBeOnTheScreen();
  });

  it('opens the doctor action during a pause', async () => {
    const runtime = await createUser({ checkIn: { fall: true } });
    const { getPathname } = await renderApp(runtime, '/report/week');

    await pressButton(/^Talk to your doctor/);

    expect(getPathname()).toBe('/action/talk-to-doctor');
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('with isPro %s shows %s notices of a drop in steps', async (isPro, expectedCount) => {
    const runtime = await createUser({ isPro });
    saveHealthValues(runtime, buildHealthValues('steps', 6000, 70));
    saveHealthValues(runtime, buildHealthValues('steps', 3000, 14));

    await renderApp(runtime, '/report/week');

    expect(screen.queryAllByText(/^Your daily steps are down/)).toHaveLength(expectedCount);
  });
});

describe('Monthly report', () => {
  it('compares the scores with the month before', async () => {
    const runtime = await createAssessedUser({ isPro: true });
    advanceDays(runtime, 28);
    saveChecks(runtime, { chairStand: 15 });

    await renderApp(runtime, '/report/month');

    expect(screen.getByLabelText('Strength: 75 out of 100. Up 30')).toBeOnTheScreen();
  });
});

describe('Paid reports', () => {
  it.each(['/report/month', '/report/family'])('locks %s for a free user', async (path) => {
    await renderApp(await createUser(), path);

    expect(screen.getByRole('button', { name: 'See Spryway Pro' })).toBeOnTheScreen();
  });
});

describe('Doctor summary', () => {
  it('previews the typed question', async () => {
    await renderApp(await createUser(), '/report/doctor');

    enterText('Your question (optional)', 'Can I hike?');

    expect(screen.getByText('Can I hike?')).toBeOnTheScreen();
  });

  it('blocks sharing while the name is too long', async () => {
    await renderApp(await createUser(), '/report/doctor');

    enterText('Your name (optional)', 'a'.repeat(61));

    expect(screen.getByRole('alert')).toHaveTextContent('Use up to 60 characters. You have 61.');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  it('shares the typed name on a retry after a failed render', async () => {
    const { services } = await renderApp(await createUser(), '/report/doctor');
    enterText('Your name (optional)', 'Ada');
    services.files.mode = 'fail';
    await pressButton('Share PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn’t make the PDF/);

    services.files.mode = 'work';
    await pressButton('Share PDF');

    expect(services.files.sharedFiles[0]?.content).toContain('Health summary: Ada');
  });

  it('shares the free summary again after the share sheet failed', async () => {
    const { services } = await renderApp(await createUser(), '/report/doctor');
    enterText('Your name (optional)', 'Ada');
    jest.spyOn(services.files, 'shareFile').mockRejectedValueOnce(new Error('Sharing failed'));
    await pressButton('Share PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/^The share options didn’t open/);

    await pressButton('Share it again');

    expect(services.files.sharedFiles[0]?.content).toContain('Health summary: Ada');
  });

  it('omits an event that was marked as a mistake', async () => {
    const runtime = await createUser({ checkIn: { fall: true } });
    clearSafetyPause(runtime, 'mistake');

    await renderApp(runtime, '/report/doctor');

    expect(screen.getByText(/^No fall, chest pain, fainting or sudden change/)).toBeOnTheScreen();
  });

  it('shows the doctor notes during a pause after the free try is used', async () => {
    const runtime = await createUser({ checkIn: { fall: true } });
    saveEntitlement(runtime, { doctorPdfTrialUsed: true });

    await renderApp(runtime, '/report/doctor');

    expect(screen.getByText('A fall, reported on January 14, 2027.')).toBeOnTheScreen();
  });
});

describe('Family card', () => {
  function getCard() {
    return screen.getByRole('img', { name: /^Your card/ });
  }

  it('shows a status only after the user selects it', async () => {
    await renderApp(await createAssessedUser({ isPro: true }), '/report/family');
    expect(getCard()).not.toHaveTextContent(/On Track/);

    await pressControl('checkbox', /^Where I’m heading/);

    expect(getCard()).toHaveTextContent(/1 goal On Track at 80/);
  });

  it('shows custom goal titles as typed', async () => {
    const titles = ['<img src=x>', '=1+1', 'Walk "el Camino", all of it', '孫と遊ぶ'];
    const runtime = await createUser({ isPro: true });
    for (const customTitle of titles) addGoal(runtime, buildGoal({ presetKey: null, customTitle }));

    await renderApp(runtime, '/report/family');

    expect(getCard()).toHaveTextContent(titles.join(''), { exact: false });
  });

  it('shares a PNG', async () => {
    const { services } = await renderApp(await createUser({ isPro: true }), '/report/family');

    await pressButton('Share card');

    expect(services.files.sharedFiles).toMatchObject([{ fileName: 'spryway-update.png' }]);
  });

  it('reports a failed capture', async () => {
    const { services } = await renderApp(await createUser({ isPro: true }), '/report/family');
    services.files.mode = 'fail';

    await pressButton('Share card');

    expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn’t make the picture/);
  });

  it('blocks sharing an empty card', async () => {
    await renderApp(await createUser({ isPro: true }), '/report/family');

    await pressControl('checkbox', /^My goals/);

    expect(screen.getByRole('button', { name: 'Choose something to share' })).toBeDisabled();
  });
});
