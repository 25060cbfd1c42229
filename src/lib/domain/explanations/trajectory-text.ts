import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { Domain } from '@/lib/content/taxonomy';
import type { Goal } from '@/lib/domain/entities';
import { formatDate, formatList } from '@/lib/domain/format';
import { listMissingDomains } from '@/lib/domain/input-steps';
import { findFallRisk } from '@/lib/domain/safety/fall-risk';
import type { SafetyStatus } from '@/lib/domain/safety/safety-status';
import type { DomainScores, InputScores, TrajectoryPoint } from '@/lib/domain/scoring/evaluation';

export const ESTIMATE_NOTICE = 'An estimate, not a prediction';

/** Names each domain as something that a person can work on. */
export const DOMAIN_PHRASES: Record<Domain, string> = {
  strength: 'strength',
  balance: 'balance',
  walking: 'walking',
  endurance: 'endurance',
  recovery: 'sleep and rest',
  mind: 'mood',
  connection: 'social life',
};

export function formatAgeLabel(age: number, currentAge: number): string {
  return age === currentAge ? 'Now' : `At ${age}`;
}

/** Returns the main reason behind the status of `point`. */
export function describeStatusReason(
  point: TrajectoryPoint,
  reasonDomain: Domain,
  currentAge: number,
): string {
  const phrase = DOMAIN_PHRASES[reasonDomain];
  if (point.age === currentAge) return `${DOMAIN_LABELS[reasonDomain]} has the most room to grow.`;
  switch (point.status) {
    case 'Strong':
      return `Look after your ${phrase} to stay here.`;
    case 'OnTrack':
      return `Your lowest score here is ${DOMAIN_LABELS[reasonDomain].toLowerCase()}.`;
    case 'AtRisk':
      return `Needs attention if nothing changes. The main reason is your ${phrase}.`;
  }
}

/** Returns the fall risk note that is shown beside any status, or null. */
export function getFallRiskNote(safety: SafetyStatus, inputs: InputScores): string | null {
  const risk = findFallRisk(safety, inputs);
  if (!risk) return null;
  const fact =
    risk.cause === 'recentFall'
      ? `You told us about a fall on ${formatDate(risk.reportedDate, 'monthDay')}.`
      : 'Not holding a heel-to-toe stand for 10 seconds is linked with falls.';
  return `${fact} Please make sure your doctor knows.`;
}

/** Says what a goal's estimate leaves out or adds. Empty when there is nothing to say. */
export function describeEstimateBasis(goal: Goal, trend: number, domains: DomainScores): string {
  const missingLabels = listMissingDomains(goal, domains).map((domain) =>
    DOMAIN_LABELS[domain].toLowerCase(),
  );
  return [
    Math.abs(trend) >= 1 && `Includes your recent ${trend > 0 ? 'gains' : 'dip'}.`,
    missingLabels.length > 0 && `Still to measure: ${formatList(missingLabels)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
