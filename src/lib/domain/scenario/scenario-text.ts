import type { BehaviorChange } from '@/lib/content/behavior-changes';
import { STATUS_LABELS } from '@/lib/content/labels';
import type { UnitSystem } from '@/lib/content/taxonomy';
import { formatCount } from '@/lib/domain/format';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';

import type { ScenarioResult } from './simulate-scenario';

/** The effects come from trials of a few months, so the first point is not labeled "Now". */
export function formatScenarioAge(age: number, currentAge: number): string {
  return age === currentAge ? 'In a few months' : `At ${age}`;
}

/** Describes the best outcome of `result`: the latest better status, or else the largest score gain. */
export function summarizeScenario(
  { goals }: ScenarioResult,
  currentAge: number,
  units: UnitSystem,
): { title: string; message: string } {
  const outcomes = goals.flatMap(({ goal, points }) =>
    points.map(({ before, after }) => ({
      before,
      after,
      gain: after.score - before.score,
      goalTitle: getGoalTitle(goal, units),
      ageText: formatScenarioAge(after.age, currentAge).toLowerCase(),
    })),
  );

  const [statusChange] = outcomes
    .filter(({ before, after }) => before.status !== after.status)
    .sort((a, b) => b.after.age - a.after.age);
  if (statusChange) {
    const { before, after, goalTitle, ageText } = statusChange;
    return {
      title: `You could be ${STATUS_LABELS[after.status]} ${ageText}`,
      message: `That is for “${goalTitle},” up from ${STATUS_LABELS[before.status]}.`,
    };
  }

  const [best] = outcomes.sort((a, b) => b.gain - a.gain || b.after.age - a.after.age);
  if (!best || best.gain === 0)
    return {
      title: 'Your goals would stay the same',
      message: 'They depend more on other abilities.',
    };
  return {
    title: `You could gain ${formatCount(best.gain, 'point')} ${best.ageText}`,
    message: `That is for “${best.goalTitle}.” Its status would stay the same.`,
  };
}

/** Returns the finding behind a behavior change, with a caveat when its study leaves out `age`. */
export function describeStudy({ finding, studyAges }: BehaviorChange, age: number): string {
  const { min = 0, max = Infinity } = studyAges ?? {};
  return age >= min && age <= max
    ? finding
    : `${finding} People your age were not included, so the effect may differ for you.`;
}
