import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactNode, useState } from 'react';

import type { ColoredIcon } from '@/components/icons';
import { CompletionDialog } from '@/components/ui/completion-dialog';
import { ListCard } from '@/components/ui/list-card';
import { type CheckChange, compareCheckResults } from '@/lib/domain/checks/check-rules';
import type { CheckResult } from '@/lib/domain/entities';
import { describeCheckChange, formatDatedResult } from '@/lib/domain/explanations/check-text';
import { useUser } from '@/lib/state/context';

export const CHANGE_ICONS: Record<CheckChange['direction'], ColoredIcon> = {
  improved: { icon: TrendingUp, color: 'Strong' },
  unchanged: { icon: Equal, color: 'OnTrack' },
  declined: { icon: TrendingDown, color: 'textSecondary' },
};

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
        {...CHANGE_ICONS[direction]}
        title={description}
        subtitle={formatDatedResult(previous, units)}
      />
      {isDialogOpen && (
        <CompletionDialog
          {...CHANGE_ICONS.improved}
          title="A real improvement"
          message={`${description}. That is more than the usual day-to-day change.`}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
