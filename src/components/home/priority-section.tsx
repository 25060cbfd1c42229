import type { ReactNode } from 'react';

import { DOMAIN_ICONS } from '@/components/icons';
import { ListCard } from '@/components/ui/list-card';
import { navigateToDomain } from '@/components/ui/navigation';
import { Section } from '@/components/ui/section';
import { getActionDomain } from '@/lib/content/actions/action-library';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import {
  describePriority,
  type FocusReason,
  getFocusReason,
} from '@/lib/domain/explanations/action-text';
import { useUser } from '@/lib/state/context';

const FOCUS_SUBTITLES: Partial<Record<FocusReason, string>> = {
  selected: 'You chose it for this week',
  rotation: 'It gets a turn this week',
};

/** The domain of the action with rank 1. Renders nothing during a pause. */
export function PrioritySection(): ReactNode {
  const user = useUser();
  const { actions, records, safety } = user;
  const [firstAction] = actions;
  if (!firstAction || safety.isPaused) return null;

  const domain = getActionDomain(firstAction.actionKey);
  return (
    <Section title="What matters most now">
      <ListCard
        {...DOMAIN_ICONS[domain]}
        title={DOMAIN_LABELS[domain]}
        subtitle={
          FOCUS_SUBTITLES[getFocusReason(firstAction, user)] ??
          describePriority(domain, records.goals)
        }
        onPress={() => navigateToDomain(domain)}
      />
    </Section>
  );
}
