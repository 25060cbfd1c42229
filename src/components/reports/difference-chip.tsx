import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { formatDifference } from '@/lib/domain/reports/report-text';

interface DifferenceChipProps {
  difference: number;
  /** Highlights an increase. A decrease is always neutral. */
  isHigherBetter: boolean;
}

export function DifferenceChip({ difference, isHigherBetter }: DifferenceChipProps): ReactNode {
  const label = formatDifference(difference);
  if (difference > 0)
    return <Chip icon={ArrowUp} label={label} color={isHigherBetter ? 'Strong' : undefined} />;
  return <Chip icon={difference < 0 ? ArrowDown : Equal} label={label} />;
}
