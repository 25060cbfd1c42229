import type { ReactNode } from 'react';

import { ActionCard } from '@/components/actions/action-card';
import { Section } from '@/components/ui/section';
import { getAction } from '@/lib/content/actions/action-library';
import type { WeeklyAction } from '@/lib/domain/entities';
import { useUser } from '@/lib/state/context';

/** Counts days for a single action, and completed actions for several. */
function formatProgress(actions: readonly WeeklyAction[]): string {
  const [action, ...others] = actions;
  const doneCount = actions.filter(({ state }) => state === 'done').length;
  if (!action || doneCount === actions.length) return 'Done';
  if (others.length > 0) return `${doneCount} of ${actions.length} done`;
  return `${action.loggedWeekdays.length} of ${getAction(action.actionKey).daysPerWeek}`;
}

export function ActionsSection(): ReactNode {
  const { actions } = useUser();
  return (
    <Section title="What to do this week" detail={formatProgress(actions)}>
      {actions.map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
    </Section>
  );
}
