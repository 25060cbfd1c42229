import Bandage from 'lucide-react-native/icons/bandage';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { type ColoredIcon, METRIC_ICONS } from '@/components/icons';
import type { AssessmentStep } from '@/lib/domain/entities';

export const ASSESSMENT_STEP_DETAILS: Record<
  AssessmentStep,
  ColoredIcon & { title: string; subtitle: string; path: string }
> = {
  limitations: {
    icon: Bandage,
    color: 'mind',
    title: 'Aches and aids',
    subtitle: 'One question',
    path: '/limitations',
  },
  checkIn: {
    icon: CalendarCheck,
    color: 'primary',
    title: 'Weekly check-in',
    subtitle: 'Six questions',
    path: '/check-in',
  },
  chairStand: {
    ...METRIC_ICONS.chairStand,
    title: 'Chair stand',
    subtitle: 'You need a firm chair',
    path: '/checks/chairStand?flow=assessment',
  },
  balance4: {
    ...METRIC_ICONS.balance4,
    title: 'Balance check',
    subtitle: 'You need a counter',
    path: '/checks/balance4?flow=assessment',
  },
};
