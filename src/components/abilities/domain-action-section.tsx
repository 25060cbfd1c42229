import type { ReactNode } from 'react';

import { getActionIcon } from '@/components/icons';
import { ListCard } from '@/components/ui/list-card';
import { navigateToAction } from '@/components/ui/navigation';
import { Section } from '@/components/ui/section';
import { getAction } from '@/lib/content/actions/action-library';
import type { Domain } from '@/lib/content/taxonomy';
import { formatActionSchedule } from '@/lib/domain/explanations/action-text';
import { useUser } from '@/lib/state/context';

/** Links to this week's action for `domain`, or to the action that ranks above it. */
export function DomainActionSection({ domain }: { domain: Domain }): ReactNode {
  const definitions = useUser().actions.map(({ actionKey }) => getAction(actionKey));
  const domainAction = definitions.find(({ domains }) => domains.includes(domain));
  const action = domainAction ?? definitions[0];
  if (!action) return null;

  return (
    <Section title={domainAction ? 'What helps this week' : 'What comes first this week'}>
      <ListCard
        highlighted
        {...getActionIcon(action)}
        title={action.title}
        subtitle={formatActionSchedule(action)}
        onPress={() => navigateToAction(action.key)}
      />
    </Section>
  );
}
