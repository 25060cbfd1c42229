import { DOMAIN_DEFINITIONS } from '@/lib/content/domains';
import { DOMAINS } from '@/lib/content/taxonomy';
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
