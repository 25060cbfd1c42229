import type { ReactNode } from 'react';
import { sum } from 'simple-statistics';

import { ActionCard } from '@/components/actions/action-card';
import { Section } from '@/components/ui/section';
import { getAction } from '@/lib/content/actions/action-library';
import type { WeeklyAction } from '@/lib/domain/entities';
import { useUser } from '@/lib/state/context';

function formatProgress(actions: readonly WeeklyAction[]): string {
  if (actions.every(({ state }) => state === 'done')) return 'Done';
  const loggedCount = sum(actions.map(({ loggedWeekdays }) => loggedWeekdays.length));
  const targetCount = sum(
    actions.map(({ actionKey, state, loggedWeekdays }) =>
      state === 'done' ? loggedWeekdays.length : getAction(actionKey).daysPerWeek,
    ),
  );
  return `${loggedCount} of ${targetCount} done`;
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
