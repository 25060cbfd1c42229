import type { ReactNode } from 'react';

import { DOMAIN_ICONS } from '@/components/icons';
import { navigateToDomain } from '@/components/ui/navigation';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { Domain } from '@/lib/content/taxonomy';
import { describeDomain } from '@/lib/domain/explanations/domain-text';
import { useUser } from '@/lib/state/context';

import { ScoreCard } from './score-card';

export function DomainCard({ domain }: { domain: Domain }): ReactNode {
  const { evaluation, records } = useUser();
  return (
    <ScoreCard
      {...DOMAIN_ICONS[domain]}
      title={DOMAIN_LABELS[domain]}
      score={evaluation.domains[domain]}
      reason={describeDomain(domain, evaluation, records.profile)}
      onPress={() => navigateToDomain(domain)}
    />
  );
}
