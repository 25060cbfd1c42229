import Compass from 'lucide-react-native/icons/compass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { type ColoredIcon, DOMAIN_ICONS } from '@/components/icons';
import type { IndexArea } from '@/lib/content/taxonomy';

export const AREA_ICONS: Record<IndexArea, ColoredIcon> = {
  move: DOMAIN_ICONS.walking,
  heart: DOMAIN_ICONS.endurance,
  recover: DOMAIN_ICONS.recovery,
  mind: DOMAIN_ICONS.mind,
  connect: DOMAIN_ICONS.connection,
  protect: { icon: ShieldCheck, color: 'balance' },
  live: { icon: Compass, color: 'strength' },
};
