import { type ActionDefinition, DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { Domain } from '@/lib/content/taxonomy';
import { rankDomains } from '@/lib/domain/actions/domain-ranking';
import type { Goal, WeeklyAction } from '@/lib/domain/entities';
import { formatCount } from '@/lib/domain/format';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';
import type { UserRecords } from '@/lib/domain/user-records';
import type { UserStatus } from '@/lib/domain/user-status';

/** Formats the time that an action takes: "5 minutes, 3 days". */
export function formatActionSchedule({ minutes, daysPerWeek }: ActionDefinition): string {
  return `${formatCount(minutes, 'minute')}, ${daysPerWeek === 1 ? 'once' : `${daysPerWeek} days`}`;
}

/** Says how many of the user's goals `domain` supports. */
export function describePriority(domain: Domain, goals: readonly Goal[]): string {
  const linkedCount = goals.filter(({ linkedDomains }) => linkedDomains.includes(domain)).length;
  if (linkedCount === 0) return 'It supports your overall wellbeing';
  if (goals.length === 1) return 'It helps your goal';
  if (linkedCount < goals.length) return `It helps ${linkedCount} of your ${goals.length} goals`;
  return linkedCount === 2
    ? 'It helps both of your goals'
    : `It helps all ${linkedCount} of your goals`;
}

export type FocusReason = 'selected' | 'unscored' | 'highestBenefit' | 'rotation';

/** Rank 1 is not always the domain with the highest benefit: see `rankActions`. */
export function getFocusReason(
  { actionKey, isUserSelected }: WeeklyAction,
  { evaluation }: UserStatus,
): FocusReason {
  const [domain] = getAction(actionKey).domains;
  if (isUserSelected) return 'selected';
  if (evaluation.domains[domain] === null) return 'unscored';
  return rankDomains(evaluation)[0]?.domain === domain ? 'highestBenefit' : 'rotation';
}

/** Ties a weekly action to the goal that it serves. */
export function describeActionReason(
  { actionKey, goalId }: Pick<WeeklyAction, 'actionKey' | 'goalId'>,
  { goals, profile }: Pick<UserRecords, 'goals' | 'profile'>,
): string {
  if (actionKey === DOCTOR_ACTION_KEY)
    return 'A doctor can help you get back to your goals safely.';
  const [domain] = getAction(actionKey).domains;
  const goal = goals.find(({ id }) => id === goalId);
  if (!goal) return `${DOMAIN_LABELS[domain]} supports your overall wellbeing.`;

  const title = getGoalTitle(goal, profile.units);
  return goal.linkedDomains.includes(domain)
    ? `${DOMAIN_LABELS[domain]} counts toward your goal “${title}.”`
    : `${DOMAIN_LABELS[domain]} supports your wellbeing while you work toward “${title}.”`;
}
