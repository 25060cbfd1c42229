import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { describeHealthComparison, formatHealthChangeTitle } from '@/lib/domain/trends/change-text';
import { useUser } from '@/lib/state/context';

import { getChangeIcon } from './change-icon';
import { useHealthChanges } from './use-health-changes';

/** The most important change in health data. Renders nothing without one, or without Pro. */
export function HealthChangeCard(): ReactNode {
  const { units } = useUser().records.profile;
  const [change] = useHealthChanges();
  if (!change) return null;

  return (
    <ListCard
      highlighted
      {...getChangeIcon(change)}
      title={formatHealthChangeTitle(change)}
      subtitle={describeHealthComparison(change, units)}
      onPress={() => router.navigate('/trends')}
    />
  );
}
