import { DOMAIN_LABELS, NO_DATA_LABEL, STATUS_LABELS } from '@/lib/content/labels';
import { DOMAINS, type UnitSystem } from '@/lib/content/taxonomy';
import { ESTIMATE_NOTICE } from '@/lib/domain/explanations/trajectory-text';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';
import type { SummaryBlock, SummarySection } from '@/lib/domain/reports/doctor-summary-model';
import type { DomainScores, Evaluation, GoalTrajectory } from '@/lib/domain/scoring/evaluation';
import { getTrajectoryRows } from '@/lib/domain/scoring/trajectory';

/** Formats the status at the headline age, and at a later target age that the tier may see. */
function formatOutlook(
  { goal, projection }: GoalTrajectory,
  currentAge: number,
  canSeeAllDecades: boolean,
): string {
  if (!projection) return NO_DATA_LABEL;
  return getTrajectoryRows(projection.points, currentAge, canSeeAllDecades)
    .filter(({ age }) => age === projection.headline.age || age === goal.targetAge)
    .flatMap(({ age, point }) => (point ? `${STATUS_LABELS[point.status]} at ${age}` : []))
    .join(', ');
}

function buildScoreBlocks(domains: DomainScores): SummaryBlock[] {
  if (DOMAINS.every((domain) => domains[domain] === null))
    return [{ kind: 'paragraph', text: 'No ability scores yet.' }];
  return [
    {
      kind: 'caption',
      text: `Outlook: ${ESTIMATE_NOTICE.toLowerCase()}. Scores are Spryway’s own, from 0 to 100 (best). Mind is mood, not memory.`,
    },
    {
      kind: 'figures',
      figures: DOMAINS.map((domain) => ({
        label: DOMAIN_LABELS[domain],
        value: String(domains[domain] ?? 'No data'),
      })),
    },
  ];
}

export function buildGoalsSection(
  { age, domains, trajectories }: Evaluation,
  units: UnitSystem,
  canSeeAllDecades: boolean,
): SummarySection {
  const rows = trajectories.map((trajectory) => {
    const { goal, projection } = trajectory;
    return {
      label: getGoalTitle(goal, units),
      cells: [
        { text: String(goal.targetAge) },
        { text: projection ? String(Math.round(projection.currentScore)) : 'None' },
        { text: formatOutlook(trajectory, age, canSeeAllDecades) },
      ],
    };
  });
  return {
    key: 'goals',
    title: 'Goals and scores',
    blocks: [
      {
        kind: 'table',
        labelHeading: 'Goal',
        cellHeadings: ['Until age', 'Score now', 'Outlook'],
        rows,
      },
      ...buildScoreBlocks(domains),
    ],
  };
}
