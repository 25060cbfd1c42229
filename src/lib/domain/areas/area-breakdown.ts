import { INDEX_AREA_DEFINITIONS } from '@/lib/content/index-areas';
import { DOMAIN_LABELS, METRIC_LABELS } from '@/lib/content/labels';
import type { IndexArea } from '@/lib/content/taxonomy';
import { type LocalDate, parseLocalDate } from '@/lib/domain/calendar';
import { describeDomain, describeInput } from '@/lib/domain/explanations/domain-text';
import { formatCount } from '@/lib/domain/format';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';
import {
  getDomainInputStep,
  getInputStep,
  INPUT_STEP_LABELS,
  type InputStep,
  listMissingSteps,
} from '@/lib/domain/input-steps';
import { countRecentFalls } from '@/lib/domain/scoring/index-scores';
import type { UserStatus } from '@/lib/domain/user-status';

/** One term of an area's mean: a score with the result behind it, or the step that would add it. */
export type AreaTerm =
  | { label: string; score: number; reason: string }
  | { label: string; score: null; missingStep: InputStep };

type BreakdownInput = Pick<UserStatus, 'evaluation' | 'records'>;

function listGoalTerms({ evaluation, records }: BreakdownInput): AreaTerm[] {
  return evaluation.trajectories.map(({ goal, projection }) => {
    const label = getGoalTitle(goal, records.profile.units);
    if (!projection) {
      const [missingStep = 'checkIn'] = listMissingSteps(goal, evaluation.domains);
      return { label, score: null, missingStep };
    }
    const domainLabel = DOMAIN_LABELS[projection.reasonDomain].toLowerCase();
    return {
      label,
      score: Math.round(projection.currentScore),
      reason: `For “${label},” ${domainLabel} has the most room to grow.`,
    };
  });
}

export function listAreaTerms(area: IndexArea, user: BreakdownInput): AreaTerm[] {
  if (area === 'live') return listGoalTerms(user);

  const { evaluation } = user;
  const { profile } = user.records;
  const { domains, metrics } = INDEX_AREA_DEFINITIONS[area];
  const domainTerms = domains.map((domain): AreaTerm => {
    const label = DOMAIN_LABELS[domain];
    const score = evaluation.domains[domain];
    if (score === null) return { label, score, missingStep: getDomainInputStep(domain) };
    return { label, score, reason: describeDomain(domain, evaluation, profile) };
  });
  const metricTerms = metrics.map((metric): AreaTerm => {
    const label = METRIC_LABELS[metric];
    const input = evaluation.inputs[metric];
    if (!input) return { label, score: null, missingStep: getInputStep(metric) };
    const reason = describeInput(metric, input.value, evaluation.age, profile);
    return { label, score: input.score, reason };
  });
  return [...domainTerms, ...metricTerms];
}

/** Returns the "why" line of an area: the result behind its lowest term, or the step to a score. */
export function describeArea(area: IndexArea, user: BreakdownInput, today: LocalDate): string {
  const terms = listAreaTerms(area, user);
  const [lowest] = terms.filter((term) => term.score !== null).sort((a, b) => a.score - b.score);
  if (!lowest) {
    const [missingStep = 'checkIn'] = listMissingTermSteps(terms);
    return `${INPUT_STEP_LABELS[missingStep]} to get a score.`;
  }

  const fallCount = countRecentFalls(user.records.safetyPauses, parseLocalDate(today));
  return area === 'protect' && fallCount > 0
    ? `${lowest.reason} The score also counts ${formatCount(fallCount, 'fall')} in the last 26 weeks.`
    : lowest.reason;
}

export function listMissingTermSteps(terms: readonly AreaTerm[]): InputStep[] {
  return [...new Set(terms.flatMap((term) => (term.score === null ? term.missingStep : [])))];
}
