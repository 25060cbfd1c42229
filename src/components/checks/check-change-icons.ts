import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { ColoredIcon } from '@/components/icons';
import type { CheckChange } from '@/lib/domain/checks/check-rules';

export const CHECK_CHANGE_ICONS: Record<CheckChange['direction'], ColoredIcon> = {
  improved: { icon: TrendingUp, color: 'Strong' },
  unchanged: { icon: Equal, color: 'OnTrack' },
  declined: { icon: TrendingDown, color: 'textSecondary' },
};
