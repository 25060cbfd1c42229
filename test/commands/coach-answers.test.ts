import { resolveNextStep } from '@/components/coach/next-step';
import { ACTIONS } from '@/lib/content/actions/action-library';
import { SOURCES } from '@/lib/content/sources';
import type { CoachAnswer, CoachContext } from '@/lib/domain/coach/coach-types';
import { explainDomain } from '@/lib/domain/coach/explain-domain';
import {
  getQuestionText,
  listQuestionTopics,
  QUESTIONS,
} from '@/lib/domain/coach/question-library';
import { suggestQuestions } from '@/lib/domain/coach/suggest-questions';
import { isActionAllowed } from '@/lib/domain/safety/eligibility';
import { logActionToday, markActionDone } from '@/lib/state/commands/actions';
import { getCoachContext } from '@/lib/state/commands/coach';
import { saveLimitations } from '@/lib/state/commands/settings';
import { buildWeeklyAction } from '@test/builders';
import { createUserWithStepDecline } from '@test/health-runtime';
import {
  advanceDays,
  createAssessedUser,
  createSampleUser,
  createUser,
  getActionKeys,
  saveChecks,
  type TestRuntime,
} from '@test/test-runtime';

function getContext({ store }: TestRuntime) {
  return getCoachContext(store.getState());
}

function getAnswerText(runtime: TestRuntime, key: keyof typeof QUESTIONS) {
  return QUESTIONS[key].getAnswer(getContext(runtime)).text;
}

function listSuggestionTexts(runtime: TestRuntime, askedTexts: string[] = []) {
  const context = getContext(runtime);
  return suggestQuestions(context, askedTexts).map((question) =>
    getQuestionText(question, context),
  );
}

async function createLimitedUser() {
  const runtime = await createAssessedUser({ checks: { chairStand: null, balance4: 1 } });
  saveLimitations(runtime, ['walkingAid', 'knee', 'hip', 'back', 'shoulder']);
  return runtime;
}

describe.each([
  ['no data', () => createUser()],
  [
    'partial data and no sex',
    () => createUser({ profile: { sex: null }, checks: { chairStand: 9 } }),
  ],
  ['full data', () => createSampleUser('pro', { weekCount: 5 })],
  ['every limitation', createLimitedUser],
  ['a pause', () => createAssessedUser({ checkIn: { chestPain: true }, checks: {} })],
  ['a pause and results', () => createSampleUser('paused')],
])('the answers for a user with %s', (_description, createRuntime) => {
  let context: CoachContext;
  let answers: CoachAnswer[];

  beforeAll(async () => {
    context = getContext(await createRuntime());
    answers = Object.values(QUESTIONS).map(({ getAnswer }) => getAnswer(context));
  });

  it('cover at least 25 offered questions', () => {
    expect(
      listQuestionTopics(context).flatMap(({ questions }) => questions).length,
    ).toBeGreaterThanOrEqual(25);
  });

  it('contain no missing value', () => {
    expect(answers.filter(({ text }) => /undefined|null|NaN|false|^$/.test(text))).toEqual([]);
  });

  it('cite a bundled source', () => {
    expect(
      answers.filter(({ sourceKey }) => !SOURCES.some(({ key }) => key === sourceKey)),
    ).toEqual([]);
  });

  it('link to a step that is open to the user', () => {
    expect(answers.filter(({ nextStepKey }) => !resolveNextStep(nextStepKey, context))).toEqual([]);
  });

  it('name no action that isActionAllowed refuses', () => {
    const namedActions = ACTIONS.filter(({ title }) =>
      answers.some(({ text }) => text.includes(`“${title}`)),
    );

    expect(namedActions.filter((action) => !isActionAllowed(action, context.eligibility))).toEqual(
      [],
    );
  });
});

describe('answer text', () => {
  it('compares the chair stand with its range', async () => {
    expect(getAnswerText(await createAssessedUser(), 'legStrength')).toContain(
      'You did 12 chair stands in 30 seconds. That is typical for your age (10 to 15 stands).',
    );
  });

  it.each([
    [[15], 'from 12 stands on January 14 to 15 stands on February 11. That is a real gain.'],
    [[14], 'to 14 stands on February 11. That counts as about the same'],
    [[12], 'You are holding steady.'],
    [[9], 'to 9 stands on February 11. That is a real drop'],
    [[10, 8], 'from 12 stands on January 14 to 8 stands on March 11. That is a real drop'],
  ])('judges 12 stands followed by %j', async (standCounts, expectedText) => {
    const runtime = await createAssessedUser();
    for (const chairStand of standCounts) {
      advanceDays(runtime, 28);
      saveChecks(runtime, { chairStand });
    }

    expect(getAnswerText(runtime, 'strengthChange')).toContain(expectedText);
  });

  it('does not ask for a check that the user skipped for safety', async () => {
    const context = getContext(await createLimitedUser());

    expect(QUESTIONS.legStrength.getAnswer(context).nextStepKey).toBe('doctorSummary');
  });

  it.each([
    ['sit-to-stand', 'it is where your effort should pay off most'],
    ['narrow-stand', 'this one gets a turn'],
  ])(
    'explains the weekly action %s when strength has the highest benefit',
    async (actionKey, expectedText) => {
      const context = {
        ...getContext(await createAssessedUser()),
        actions: [buildWeeklyAction({ actionKey })],
      };

      expect(QUESTIONS.weeklyFocus.getAnswer(context).text).toContain(expectedText);
    },
  );

  it('advises rest on the day after strength work', async () => {
    const actions = [buildWeeklyAction({ actionKey: 'sit-to-stand', loggedWeekdays: [2] })];
    const context = { ...getContext(await createAssessedUser()), actions };

    expect(QUESTIONS.today.getAnswer(context).text).toContain('let your muscles rest today');
  });

  it.each([
    ['logged today', logActionToday, 'Enjoy the rest of your day.'],
    ['done', markActionDone, 'You have finished everything for this week.'],
  ])('acknowledges an action that is %s', async (_description, command, expectedText) => {
    const runtime = await createAssessedUser();
    command(runtime, getActionKeys(runtime)[0] ?? '', true);

    expect(getAnswerText(runtime, 'today')).toContain(expectedText);
  });
});

describe('tier limits', () => {
  it('mentions no locked age to a free user', async () => {
    const context = getContext(await createAssessedUser());
    const texts = Object.values(QUESTIONS).map(({ getAnswer }) => getAnswer(context).text);

    expect(texts.filter((text) => /\bat (85|90)\b/i.test(text))).toEqual([]);
  });

  it('gives a Pro user the status at the target age', async () => {
    expect(getAnswerText(await createAssessedUser({ isPro: true }), 'targetAge')).toContain(
      '“Get up from the floor” is On Track at 85.',
    );
  });

  it('describes a health change to a Pro user', async () => {
    expect(getAnswerText(await createUserWithStepDecline(true), 'healthChanges')).toContain(
      '3,900 steps',
    );
  });

  it('withholds a health change from a free user', async () => {
    expect(getAnswerText(await createUserWithStepDecline(false), 'healthChanges')).not.toMatch(
      /3,900|down/,
    );
  });
});

describe('suggestQuestions', () => {
  it('starts a new user with first steps', async () => {
    expect(listSuggestionTexts(await createUser())).toEqual([
      'What should I do today?',
      'Is it safe for me to exercise?',
      'Is it too late to get stronger?',
    ]);
  });

  it('offers the safety questions during a pause', async () => {
    expect(listSuggestionTexts(await createUser({ checkIn: { fall: true } }))).toEqual([
      'What should I ask my doctor?',
      'When can I exercise again?',
      'What can I do during the pause?',
    ]);
  });

  it('names the joint that limits the user', async () => {
    const runtime = await createAssessedUser();
    saveLimitations(runtime, ['knee']);

    expect(listSuggestionTexts(runtime)).toContain('What can I do if my knee hurts?');
  });

  it('replaces a question that was asked this week', async () => {
    expect(listSuggestionTexts(await createUser(), ['What should I do today?'])).toEqual([
      'Is it safe for me to exercise?',
      'Is it too late to get stronger?',
      'Why strength this week?',
    ]);
  });
});

describe('explainDomain', () => {
  it('relates the score to the average and to a goal', async () => {
    expect(explainDomain('strength', getContext(await createAssessedUser()))?.templateText).toBe(
      'A score of 45 is about average at your age, and a good base to build on. The score counts toward your goal “Get up from the floor.”',
    );
  });

  it('names an input that is below its absolute threshold', async () => {
    const runtime = await createUser({ checks: { chairStand: 12, grip: 14 } });

    expect(explainDomain('strength', getContext(runtime))?.templateText).toContain(
      'Your result for grip strength is under the level we look for',
    );
  });

  it('returns null for a domain without a score', async () => {
    expect(explainDomain('walking', getContext(await createAssessedUser()))).toBeNull();
  });
});
