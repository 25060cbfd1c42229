import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { getActionIcon } from '@/components/icons';
import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { getAction } from '@/lib/content/actions/action-library';
import type { PeriodReport } from '@/lib/domain/reports/period-report';
import { formatActionEffort } from '@/lib/domain/reports/report-text';

/** Lists only the actions that the user logged or finished, never the ones left undone. */
export function LoggedActionsSection({ report }: { report: PeriodReport }): ReactNode {
  const { effort, period } = report;
  if (effort.actions.length === 0) return null;
  return (
    <Section title="What you did">
      {effort.actions.map((actionEffort) => {
        const action = getAction(actionEffort.actionKey);
        return (
          <ListCard
            key={action.key}
            {...getActionIcon(action)}
            title={action.title}
            subtitle={formatActionEffort(actionEffort, period.kind)}
            trailing={
              actionEffort.completedWeekCount > 0 && <Icon icon={CircleCheck} color="Strong" />
            }
          />
        );
      })}
    </Section>
  );
}
