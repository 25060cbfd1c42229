import { mean } from 'simple-statistics';

import { STATUS_LABELS } from '@/lib/content/labels';
import { GOAL_STATUSES, type GoalStatus } from '@/lib/content/taxonomy';
import { formatList } from '@/lib/domain/format';
import type { Evaluation, TrajectoryPoint } from '@/lib/domain/scoring/evaluation';
import { projectPoint } from '@/lib/domain/scoring/projection';
import { listDecadeAges } from '@/lib/domain/scoring/trajectory';

/** The answer to "Where am I heading?" over all goals. */
export interface Outlook {
  /** The headline is `prefix`, the label of `status`, then `suffix`. */
  prefix: string;
  status: GoalStatus;
  suffix: string;
  /** Accounts for the goals that the headline leaves out. Empty for a single goal. */
  detail: string;
  /** The goals' mean at each age, including the ages that Pro unlocks. */
  points: TrajectoryPoint[];
}

function formatSubject(count: number, subject: string): string {
  return `${subject} ${count === 1 ? 'is' : 'are'}`;
}

/** Returns null when no goal has enough data. */
export function getOutlook({
  age,
  trajectories,
}: Pick<Evaluation, 'age' | 'trajectories'>): Outlook | null {
  const projections = trajectories.flatMap(({ projection }) => projection ?? []);
  const [main, ...others] = GOAL_STATUSES.map((status) => ({
    status,
    count: projections.filter(({ headline }) => headline.status === status).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  if (!main) return null;

  const goalCount = trajectories.length;
  const isUniform = main.count === goalCount;
  const missingCount = goalCount - projections.length;
  const headlineAges = [...new Set(projections.map(({ headline }) => headline.age))].sort(
    (a, b) => a - b,
  );
  const details = others.map(
    ({ status, count }) => `${formatSubject(count, String(count))} ${STATUS_LABELS[status]}.`,
  );
  if (missingCount > 0)
    details.push(`${missingCount} ${missingCount === 1 ? 'needs' : 'need'} more data.`);
  if (isUniform && goalCount > 1)
    details.push(goalCount === 2 ? 'Both goals.' : `All ${goalCount} goals.`);

  const meanProjection = {
    currentScore: mean(projections.map(({ currentScore }) => currentScore)),
    trend: mean(projections.map(({ trend }) => trend)),
  };
  const ages = new Set([age, Math.max(...headlineAges), ...listDecadeAges(age)]);

  return {
    prefix: isUniform ? 'You’re' : formatSubject(main.count, `${main.count} of ${goalCount} goals`),
    status: main.status,
    suffix: `at ${formatList(headlineAges.map(String))}`,
    detail: details.join(' '),
    points: [...ages].map((pointAge) => projectPoint(meanProjection, age, pointAge)),
  };
}

export function formatOutlookHeadline({ prefix, status, suffix }: Outlook): string {
  return `${prefix} ${STATUS_LABELS[status]} ${suffix}`;
}
