import type { ReactNode } from 'react';

import { navigateToDomain } from '@/components/abilities/domain-card';
import { DOMAIN_ICONS } from '@/components/icons';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import { getActionDomain } from '@/lib/domain/actions/rank-actions';
import { describePriority } from '@/lib/domain/explanations/action-text';
import { useUser } from '@/lib/state/context';

/** The second answer on Home. During a pause the safety banner takes its role. */
export function PrioritySection(): ReactNode {
  const { actions, records, safety } = useUser();
  const [firstAction] = actions;
  if (!firstAction || safety.isPaused) return null;

  const domain = getActionDomain(firstAction.actionKey);
  return (
    <Section title="What matters most now">
      <ListCard
        {...DOMAIN_ICONS[domain]}
        title={DOMAIN_LABELS[domain]}
        subtitle={describePriority(domain, records.goals)}
        onPress={() => navigateToDomain(domain)}
      />
    </Section>
  );
}
