import { CHECK_LABELS, STATUS_LABELS } from '@/lib/content/labels';
import { addLocalDays, type LocalDate, toLocalDate } from '@/lib/domain/calendar';
import { compareCheckResults } from '@/lib/domain/checks/check-rules';
import type { Goal } from '@/lib/domain/entities';
import { describeCheckChange } from '@/lib/domain/explanations/check-text';
import { ESTIMATE_NOTICE } from '@/lib/domain/explanations/trajectory-text';
import { formatCount } from '@/lib/domain/format';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';
import type { Evaluation } from '@/lib/domain/scoring/evaluation';
import type { UserRecords } from '@/lib/domain/user-records';
import type { UserStatus } from '@/lib/domain/user-status';

import { type Effort, summarizeEffort } from './effort';
import { listCheckComparisons } from './period-report';

export const FAMILY_CARD_PARTS = ['goals', 'effort', 'improvements', 'outlook'] as const;
export type FamilyCardPart = (typeof FAMILY_CARD_PARTS)[number];

export const DEFAULT_FAMILY_CARD_PARTS: readonly FamilyCardPart[] = ['goals', 'effort'];
export const FAMILY_CARD_WEEK_COUNT = 4;

/** A part is empty when it is not selected or has no data. No part holds a safety event. */
export interface FamilyCardContent {
  goals: (Pick<Goal, 'id' | 'presetKey'> & { title: string })[];
  effort: { count: number; label: string }[];
  improvements: string[];
  outlook: string[];
}

function listEffortTotals(effort: Effort): FamilyCardContent['effort'] {
  const { recordedDayCount, completedActionCount, checkInCount } = effort;
  return [
    { count: recordedDayCount, label: recordedDayCount === 1 ? 'day of effort' : 'days of effort' },
    {
      count: completedActionCount,
      label: completedActionCount === 1 ? 'action finished' : 'actions finished',
    },
    { count: checkInCount, label: checkInCount === 1 ? 'weekly check-in' : 'weekly check-ins' },
  ].filter(({ count }) => count > 0);
}

function listImprovements({ checkResults, profile }: UserRecords, start: LocalDate): string[] {
  return listCheckComparisons(checkResults).flatMap(({ current, previous }) => {
    if (!previous || current.unable || toLocalDate(current.takenAt) < start) return [];
    if (compareCheckResults(previous, current).direction !== 'improved') return [];
    return `${CHECK_LABELS[current.type]}: ${describeCheckChange(previous, current, profile.units)}`;
  });
}

/** Counts the goals by their headline status and age, which every tier may see. */
function listStatusCounts({ trajectories }: Evaluation): string[] {
  const statuses = trajectories.flatMap(({ projection }) =>
    projection ? `${STATUS_LABELS[projection.headline.status]} at ${projection.headline.age}` : [],
  );
  return [...new Set(statuses)].map((status) => {
    const goalCount = statuses.filter((other) => other === status).length;
    return `${formatCount(goalCount, 'goal')} ${status}`;
  });
}

export function buildFamilyCard(
  { records, evaluation }: UserStatus,
  today: LocalDate,
  parts: readonly FamilyCardPart[],
): FamilyCardContent {
  const end = addLocalDays(today, 1);
  const start = addLocalDays(end, -7 * FAMILY_CARD_WEEK_COUNT);
  const goals = records.goals.map((goal) => ({
    id: goal.id,
    presetKey: goal.presetKey,
    title: getGoalTitle(goal, records.profile.units),
  }));
  return {
    goals: parts.includes('goals') ? goals : [],
    effort: parts.includes('effort')
      ? listEffortTotals(summarizeEffort(records, { start, end }))
      : [],
    improvements: parts.includes('improvements') ? listImprovements(records, start) : [],
    outlook: parts.includes('outlook') ? listStatusCounts(evaluation) : [],
  };
}

/** Returns the text of `part`, or null when it is empty. */
export function describeFamilyCardPart(
  content: FamilyCardContent,
  part: FamilyCardPart,
): string | null {
  if (content[part].length === 0) return null;
  switch (part) {
    case 'goals':
      return content.goals.map(({ title }) => title).join(', ');
    case 'effort':
      return content.effort.map(({ count, label }) => `${count} ${label}`).join(', ');
    case 'improvements':
      return content.improvements.join('. ');
    case 'outlook':
      return `${content.outlook.join(', ')}. ${ESTIMATE_NOTICE}`;
  }
}
