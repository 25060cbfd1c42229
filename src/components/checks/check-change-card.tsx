import { type ReactNode, useState } from 'react';

import { CompletionDialog } from '@/components/ui/completion-dialog';
import { ListCard } from '@/components/ui/list-card';
import { compareCheckResults } from '@/lib/domain/checks/check-rules';
import type { CheckResult } from '@/lib/domain/entities';
import { describeCheckChange, formatDatedResult } from '@/lib/domain/explanations/check-text';
import { useUser } from '@/lib/state/context';

import { CHECK_CHANGE_ICONS } from './check-change-icons';

interface CheckChangeCardProps {
  previous: CheckResult;
  current: CheckResult;
  /** `current` was saved a moment ago, so a real improvement opens the completion dialog. */
  isNew: boolean;
}

export function CheckChangeCard({ previous, current, isNew }: CheckChangeCardProps): ReactNode {
  const { units } = useUser().records.profile;
  const { direction } = compareCheckResults(previous, current);
  const [isDialogOpen, setIsDialogOpen] = useState(isNew && direction === 'improved');
  const description = describeCheckChange(previous, current, units);

  return (
    <>
      <ListCard
        {...CHECK_CHANGE_ICONS[direction]}
        title={description}
        subtitle={formatDatedResult(previous, units)}
      />
      {isDialogOpen && (
        <CompletionDialog
          {...CHECK_CHANGE_ICONS.improved}
          title="A real improvement"
          message={`${description}. That is more than the usual day-to-day change.`}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
