import type { ReactNode } from 'react';

import { CHANGE_ICONS } from '@/components/checks/check-change-card';
import { METRIC_ICONS } from '@/components/icons';
import { ListCard } from '@/components/ui/list-card';
import { CHECK_LABELS } from '@/lib/content/labels';
import { compareCheckResults } from '@/lib/domain/checks/check-rules';
import {
  describeCheckChange,
  formatCheckValue,
  formatDatedResult,
} from '@/lib/domain/explanations/check-text';
import type { CheckComparison } from '@/lib/domain/reports/period-report';
import { useUser } from '@/lib/state/context';

export function CheckComparisonCard({ current, previous }: CheckComparison): ReactNode {
  const { units } = useUser().records.profile;
  const name = CHECK_LABELS[current.type];
  const value = formatCheckValue(current, units);
  const icon = METRIC_ICONS[current.type];

  if (current.unable) return <ListCard {...icon} title={name} subtitle={value} />;
  if (!previous)
    return <ListCard {...icon} title={name} subtitle={`${value}, your first result`} />;
  return (
    <ListCard
      {...CHANGE_ICONS[compareCheckResults(previous, current).direction]}
      title={name}
      subtitle={`${value}. ${describeCheckChange(previous, current, units)} (${formatDatedResult(previous, units)}).`}
    />
  );
}
