import type { ActionDefinition } from '@/lib/content/actions/action-definition';
import { getAction, getActionDomain } from '@/lib/content/actions/action-library';
import { listRecentActions } from '@/lib/domain/actions/action-history';
import { countDaysSince, getWeekdayIndex } from '@/lib/domain/calendar';
import { findCurrentCheckIn } from '@/lib/domain/check-in';
import {
  answerDuringPause,
  CLEARANCE_SOURCE_KEY,
  createActionAnswer,
  describeSafetyEvents,
  formatActionDuration,
} from '@/lib/domain/coach/action-advice';
import type { CoachAnswer, CoachContext, CoachQuestion } from '@/lib/domain/coach/coach-types';
import { joinParagraphs } from '@/lib/domain/coach/message-text';
import { quoteInput } from '@/lib/domain/coach/result-text';
import type { WeeklyAction } from '@/lib/domain/entities';
import {
  describeActionReason,
  type FocusReason,
  getFocusReason,
} from '@/lib/domain/explanations/action-text';
import { DOMAIN_PHRASES } from '@/lib/domain/explanations/trajectory-text';
import { formatCount } from '@/lib/domain/format';
import { isActionAllowed } from '@/lib/domain/safety/eligibility';
import { findReasonInput } from '@/lib/domain/scoring/domain-scores';

const PLANNING_SOURCE_KEY = 'belanger_gravel_2013';
const HABIT_LOOKBACK_WEEKS = 4;

type ActionTemplate = (
  context: CoachContext,
  weeklyAction: WeeklyAction,
  action: ActionDefinition,
) => CoachAnswer;

function getFirstAction({ actions }: CoachContext): WeeklyAction {
  const [firstAction] = actions;
  if (!firstAction) throw new RangeError('context.actions must not be empty');
  return firstAction;
}

function isLoggedToday({ loggedWeekdays }: WeeklyAction, now: Date): boolean {
  return loggedWeekdays.includes(getWeekdayIndex(now));
}

/** Applies `template` to the best ranked action that is not done, preferring one not logged today. */
function answerAboutOpenAction(context: CoachContext, template: ActionTemplate): CoachAnswer {
  const { actions, eligibility, safety, now } = context;
  if (safety.isPaused) return answerDuringPause([describeSafetyEvents(safety.activeEvents)]);
  const openActions = actions.filter(
    ({ state, actionKey }) =>
      state !== 'done' && isActionAllowed(getAction(actionKey), eligibility),
  );
  const weeklyAction = openActions.find((action) => !isLoggedToday(action, now)) ?? openActions[0];
  if (weeklyAction) return template(context, weeklyAction, getAction(weeklyAction.actionKey));
  return {
    text: 'You have finished everything for this week. Well done!\n\nA new week starts on Monday. Deciding ahead on a time and place makes it a little easier to keep going.',
    sourceKey: PLANNING_SOURCE_KEY,
    nextStepKey: 'weeklySummary',
  };
}

const FOCUS_EXPLANATIONS: Record<FocusReason, string> = {
  selected: 'You chose this focus yourself.',
  unscored: 'It has no score yet, so this is a starting point that may change with your results.',
  highestBenefit: 'Right now, it is where your effort should pay off most.',
  rotation: 'Staying able takes more than one area, so this one gets a turn.',
};

function answerWeeklyFocus(context: CoachContext): CoachAnswer {
  const { evaluation, records, safety } = context;
  if (safety.isPaused) return answerDuringPause([describeSafetyEvents(safety.activeEvents)]);
  const weeklyAction = getFirstAction(context);
  const action = getAction(weeklyAction.actionKey);
  const input = findReasonInput(action.domains[0], evaluation.inputs);
  return {
    text: joinParagraphs(
      [
        input && quoteInput(input.metric, context),
        describeActionReason(weeklyAction, records),
        FOCUS_EXPLANATIONS[getFocusReason(weeklyAction, context)],
      ],
      [`Your action is “${action.title}.”`, action.benefit],
    ),
    sourceKey: action.sourceKey,
    nextStepKey:
      weeklyAction.state === 'done' ? `ability:${action.domains[0]}` : `action:${action.key}`,
  };
}

const answerToday: ActionTemplate = ({ now }, weeklyAction, action) => {
  const { loggedWeekdays } = weeklyAction;
  const wasLoggedYesterday = loggedWeekdays.some((weekday) => weekday === getWeekdayIndex(now) - 1);
  let advice = `Next up is “${action.title},” which takes ${formatActionDuration(action)}.`;
  if (isLoggedToday(weeklyAction, now))
    advice = `You have already done “${action.title}” today. Enjoy the rest of your day.`;
  else if (action.isStrengthWork && wasLoggedYesterday)
    advice = `You did “${action.title}” yesterday, so let your muscles rest today.`;

  const progress =
    loggedWeekdays.length > 0 &&
    `You are at ${loggedWeekdays.length} of ${action.daysPerWeek} days this week.`;
  return createActionAnswer(action, joinParagraphs([advice, progress], [action.benefit]));
};

const answerTooHard: ActionTemplate = (_context, _weeklyAction, action) =>
  createActionAnswer(
    action,
    joinParagraphs(
      [`There is an easier way to do “${action.title},” and it still counts.`, action.easierOption],
      ['If that is too much, open it and choose “Not for me.” Swapping is always free.'],
    ),
  );

const answerHabit: ActionTemplate = (context, _weeklyAction, action) => {
  const doneCount = listRecentActions(context, HABIT_LOOKBACK_WEEKS).filter(
    ({ state }) => state === 'done',
  ).length;
  return {
    text: joinParagraphs(
      [
        doneCount > 0
          ? `You finished ${formatCount(doneCount, 'action')} in the last ${HABIT_LOOKBACK_WEEKS} weeks, so you are on your way.`
          : 'Any week is a good week to start.',
        'In studies, people who decided ahead when and where to be active did a little more.',
      ],
      [`Pick a time and place for “${action.title},” and a backup in case the day gets busy.`],
    ),
    sourceKey: PLANNING_SOURCE_KEY,
    nextStepKey: `action:${action.key}`,
  };
};

function answerTimeToResults({ records, safety, now }: CoachContext): CoachAnswer {
  const weekCount = Math.floor(countDaysSince(records.profile.createdAt, now) / 7);
  const facts = [
    'Think in months, not days.',
    weekCount > 0
      ? `You started ${formatCount(weekCount, 'week')} ago.`
      : 'You have only just started.',
  ];
  if (safety.isPaused) return answerDuringPause(facts);
  return {
    text: joinParagraphs(facts, [
      'In trials with healthy older adults, balance improved most after 11 to 12 weeks of regular practice. Your checks are where a change will show.',
    ]),
    sourceKey: 'lesinski_2015',
    nextStepKey: 'checks',
  };
}

function hasOpenAction({ safety, actions }: CoachContext): boolean {
  return !safety.isPaused && actions.some(({ state }) => state !== 'done');
}

export const WEEK_QUESTIONS = {
  weeklyFocus: {
    text: (context) =>
      `Why ${DOMAIN_PHRASES[getActionDomain(getFirstAction(context).actionKey)]} this week?`,
    patterns: [/\b(this week|focus|priority|matters most)/, /\bwhy\b.*\b(week|action)/],
    isOffered: ({ safety }) => !safety.isPaused,
    getAnswer: answerWeeklyFocus,
  },
  today: {
    text: 'What should I do today?',
    patterns: [/\b(today|do next|do now|start|begin)/],
    getAnswer: (context) =>
      findCurrentCheckIn(context) || context.safety.isPaused
        ? answerAboutOpenAction(context, answerToday)
        : {
            text: 'Start with this week’s check-in. It takes about two minutes.\n\nIt keeps your scores fresh, and it asks about the warning signs that call for a doctor’s advice before exercise.',
            sourceKey: CLEARANCE_SOURCE_KEY,
            nextStepKey: 'checkIn',
          },
  },
  tooHard: {
    text: 'What if my action is too hard?',
    patterns: [/\b(hard|difficult|easier|swap)/, /\b(too (hard|difficult|much)|cant do)/],
    isOffered: hasOpenAction,
    getAnswer: (context) => answerAboutOpenAction(context, answerTooHard),
  },
  habit: {
    text: 'How do I make it a habit?',
    patterns: [/\b(habit|motivat|routine|stick (to|with)|consisten|lazy|busy)/],
    isOffered: hasOpenAction,
    getAnswer: (context) => answerAboutOpenAction(context, answerHabit),
  },
  timeToResults: {
    text: 'How long until I see results?',
    patterns: [
      /\bhow (long (until|before|does|will)|soon)/,
      /\b(see|notice) (results|a difference|progress)/,
    ],
    isOffered: ({ safety }) => !safety.isPaused,
    getAnswer: answerTimeToResults,
  },
} satisfies Record<string, CoachQuestion>;
