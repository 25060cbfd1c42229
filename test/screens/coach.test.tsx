import { act, screen } from '@testing-library/react-native';

import { QUESTIONS } from '@/lib/domain/coach/question-library';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { answerSelectedQuestion, saveCoachExchange } from '@/lib/state/commands/coach';
import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import { buildCheckInAnswers } from '@test/builders';
import { saveExchanges } from '@test/coach-exchanges';
import type { FakeExplainer } from '@test/fakeExplainer';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  setAppActive,
} from '@test/render-app';
import { createAssessedUser, readAllTables } from '@test/test-runtime';

const INPUT_LABEL = 'Ask in your own words';

interface CoachOptions {
  mode?: FakeExplainer['mode'];
  sentCount?: number;
  path?: string;
}

async function renderCoach({
  mode = 'unavailable',
  sentCount = 0,
  path = '/coach',
}: CoachOptions = {}) {
  const runtime = await createAssessedUser();
  runtime.services.explainer.mode = mode;
  saveExchanges(runtime, sentCount);
  return renderApp(runtime, path);
}

async function sendText(text: string) {
  enterText(INPUT_LABEL, text);
  await pressButton('Send');
}

function countQuestions() {
  return screen.queryAllByLabelText(/^You: /).length;
}

describe('Coach without a model', () => {
  it('has no text input', async () => {
    await renderCoach();

    expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
  });

  it('announces the answer to a question from the full list', async () => {
    const { services } = await renderCoach();

    await pressButton('See all questions');
    await pressButton('How does my leg strength compare?');

    expect(services.screenReader.announce).toHaveBeenLastCalledWith(
      expect.stringMatching(/^You did 12 chair stands/),
    );
  });

  it('sends once when a double tap hits two questions', async () => {
    await renderCoach();

    await pressButton('Why strength this week?');
    await pressButton('Where am I heading?');

    expect(screen.getByText('2 of 3 left this week')).toBeOnTheScreen();
  });

  it.each([
    [/^Next step/, '/trajectory'],
    [/^See the research/, '/sources/pahor_2014'],
  ])('opens the link %s of an answer', async (name, expectedPath) => {
    const { getPathname } = await renderCoach();
    await pressButton('Where am I heading?');

    await pressControl('link', name);

    expect(getPathname()).toBe(expectedPath);
  });

  it('shows the latest exchange after a restart', async () => {
    await renderCoach({ sentCount: 2 });

    expect(screen.getByLabelText(/^You: /)).toHaveTextContent('What should I do today?');
  });

  it('loads 5 earlier exchanges on request', async () => {
    const runtime = await createAssessedUser({ isPro: true });
    saveExchanges(runtime, 8);
    await renderApp(runtime, '/coach');

    await pressButton('Show earlier messages');

    expect(countQuestions()).toBe(6);
  });

  it('removes the exercise link of an earlier answer during a pause', async () => {
    const runtime = await createAssessedUser();
    saveCoachExchange(runtime, answerSelectedQuestion(runtime, QUESTIONS.steadiness));
    saveCheckIn(runtime, buildCheckInAnswers({ fall: true }));

    await renderApp(runtime, '/coach');

    expect(screen.getByRole('link')).toHaveTextContent('See the research');
  });

  it('opens the safety report with no questions left', async () => {
    const { getPathname } = await renderCoach({ sentCount: 3 });

    await pressButton('I fell or feel unwell');

    expect(getPathname()).toBe('/safety/report');
  });
});

describe('Coach with a model', () => {
  it('shows the input once the model becomes available', async () => {
    const { services } = await renderCoach();
    services.explainer.mode = 'succeed';

    await setAppActive(services, true);

    expect(screen.getByLabelText(INPUT_LABEL)).toBeOnTheScreen();
  });

  it('shows the reply', async () => {
    await renderCoach({ mode: 'succeed' });

    await sendText('How am I doing?');

    expect(screen.getByLabelText(/^Coach: Your results are a starting point/)).toBeOnTheScreen();
  });

  it('clears the input after sending', async () => {
    await renderCoach({ mode: 'succeed' });

    await sendText('How am I doing?');

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
  });

  it('sends once while the reply is pending', async () => {
    const { services } = await renderCoach({ mode: 'hang' });
    await sendText('How am I doing?');
    await advanceTime(1000);

    await pressButton('Send');

    expect(services.explainer.requests).toHaveLength(1);
  });

  it('states the limit for text that is too long', async () => {
    await renderCoach({ mode: 'succeed' });

    await sendText('a'.repeat(230));

    expect(screen.getByText('Use up to 200 characters. You have 230.')).toBeOnTheScreen();
  });

  it('keeps the text when the write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { services } = await renderCoach({ mode: 'succeed' });
    services.storage.mode = 'failToSave';

    await sendText('How am I doing?');

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('How am I doing?');
  });

  it('disables the input with no questions left', async () => {
    await renderCoach({ mode: 'succeed', sentCount: 3 });

    expect(screen.getByLabelText(INPUT_LABEL)).toBeDisabled();
  });

  it('stores nothing when the reply arrives after all data is deleted', async () => {
    const { runtime } = await renderCoach({ mode: 'hang' });
    await sendText('How am I doing?');

    act(() => deleteAllData(runtime));
    await advanceTime(10_000);

    expect(readAllTables(runtime).coach_messages).toEqual([]);
  });
});

describe('an urgent message', () => {
  it('costs no question', async () => {
    await renderCoach({ mode: 'succeed' });

    await sendText('I’ve fallen');

    expect(screen.getByText('3 of 3 left this week')).toBeOnTheScreen();
  });

  it.each(['work', 'failToSave'] as const)(
    'shows the call button and the emergency signs in storage mode %s',
    async (mode) => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      const { services } = await renderCoach({ mode: 'succeed' });
      services.storage.mode = mode;

      await sendText('I’ve fallen');

      expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
      expect(screen.getByRole('heading', { name: 'After a fall' })).toBeOnTheScreen();
    },
  );

  it('leads to the safety questions', async () => {
    const { getPathname } = await renderCoach({ mode: 'succeed' });
    await sendText('my chest hurts');

    await pressButton('Answer the safety questions');

    expect(getPathname()).toBe('/safety/report');
  });

  it('offers the crisis line for self-harm', async () => {
    const { services } = await renderCoach({ mode: 'succeed' });
    await sendText('I want to die');

    await pressButton('Call 988');

    expect(services.openUrl).toHaveBeenCalledWith('tel:988');
  });
});

describe('ExplainResultCard', () => {
  it.each([
    ['succeed', /^In plain words\. Written by AI on this phone\. Your results/],
    ['unavailable', /^In plain words\. A score of 45/],
    ['hang', /^In plain words\. A score of 45/],
  ] as const)('explains the score in model mode %s', async (mode, expectedLabel) => {
    await renderCoach({ mode, path: '/ability/strength' });

    await advanceTime(10_010);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
