import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DomainActionSection } from '@/components/abilities/domain-action-section';
import { InputCard } from '@/components/abilities/input-card';
import { ScoreCard } from '@/components/abilities/score-card';
import { ExplainResultCard } from '@/components/coach/explain-result-card';
import { DOMAIN_ICONS } from '@/components/icons';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { DOMAIN_DEFINITIONS } from '@/lib/content/domains';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import { DOMAINS } from '@/lib/content/taxonomy';
import { isOneOf } from '@/lib/domain/collections';
import { describeDomain } from '@/lib/domain/explanations/domain-text';
import { useUser } from '@/lib/state/context';

export default function DomainScreen(): ReactNode {
  const { domain } = useLocalSearchParams();
  const { evaluation, records } = useUser();
  if (!isOneOf(DOMAINS, domain)) return <NotFoundScreen />;

  const { description, inputs } = DOMAIN_DEFINITIONS[domain];
  return (
    <Screen title={DOMAIN_LABELS[domain]} subtitle={description}>
      <ScoreCard
        {...DOMAIN_ICONS[domain]}
        title="Your score"
        score={evaluation.domains[domain]}
        reason={describeDomain(domain, evaluation, records.profile)}
      />
      <ExplainResultCard domain={domain} />
      <DomainActionSection domain={domain} />
      <Section title="What goes into your score">
        {inputs.map(({ metric }) => (
          <InputCard key={metric} metric={metric} />
        ))}
      </Section>
    </Screen>
  );
}
