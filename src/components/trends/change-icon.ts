import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { ColoredIcon } from '@/components/icons';
import type { HealthChange } from '@/lib/domain/trends/detect-changes';

/** A decline is amber: red is reserved for safety and deletion. */
export function getChangeIcon({
  direction,
  isImprovement,
}: Pick<HealthChange, 'direction' | 'isImprovement'>): ColoredIcon {
  return {
    icon: direction === 'up' ? TrendingUp : TrendingDown,
    color: isImprovement ? 'Strong' : 'AtRisk',
  };
}
