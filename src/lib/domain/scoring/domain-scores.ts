import { DOMAIN_DEFINITIONS } from '@/lib/content/domains';
import { type Domain, DOMAINS, type NormMetric } from '@/lib/content/taxonomy';
import { createRecord } from '@/lib/domain/collections';

import type { DomainScores, InputScores } from './evaluation';
import { getWeightedMean } from './statistics';

/** Scores each domain as the weighted mean of its inputs that exist. */
export function scoreDomains(inputs: InputScores): DomainScores {
  return createRecord(DOMAINS, (domain) => {
    const score = getWeightedMean(
      DOMAIN_DEFINITIONS[domain].inputs.flatMap(({ metric, weight }) => {
        const input = inputs[metric];
        return input ? [{ score: input.score, weight }] : [];
      }),
    );
    return score === null ? null : Math.round(score);
  });
}

/** Returns the input of `domain` with the lowest score, or null when it has no data. */
export function findReasonInput(
  domain: Domain,
  inputs: InputScores,
): { metric: NormMetric; value: number } | null {
  const scoredInputs = DOMAIN_DEFINITIONS[domain].inputs.flatMap(({ metric }) => {
    const input = inputs[metric];
    return input ? [{ metric, ...input }] : [];
  });
  return scoredInputs.sort((a, b) => a.score - b.score)[0] ?? null;
}

/** Lists the domains that have a score, highest first. */
export function listDomainsByScore(scores: DomainScores): Domain[] {
  return DOMAINS.filter((domain) => scores[domain] !== null).sort(
    (a, b) => (scores[b] ?? 0) - (scores[a] ?? 0),
  );
}
