import type { ReactNode } from 'react';

import { STATUS_ICONS } from '@/components/icons';
import { Chip } from '@/components/ui/chip';
import { STATUS_LABELS } from '@/lib/content/labels';
import type { GoalStatus } from '@/lib/content/taxonomy';

export function StatusChip({ status }: { status: GoalStatus }): ReactNode {
  return <Chip {...STATUS_ICONS[status]} label={STATUS_LABELS[status]} />;
}
