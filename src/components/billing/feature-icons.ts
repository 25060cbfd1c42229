import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';

import type { ColoredIcon } from '@/components/icons';
import type { ProFeature } from '@/lib/content/taxonomy';

export const FEATURE_ICONS: Record<ProFeature, ColoredIcon> = {
  allDecades: { icon: Route, color: 'primary' },
  threeActions: { icon: ListChecks, color: 'walking' },
  index: { icon: ChartLine, color: 'balance' },
  healthTrends: { icon: HeartPulse, color: 'endurance' },
  weeklyPlan: { icon: CalendarDays, color: 'mind' },
  scenario: { icon: Sparkles, color: 'connection' },
  monthlyReport: { icon: CalendarRange, color: 'recovery' },
  doctorPdf: { icon: Stethoscope, color: 'strength' },
  familyCard: { icon: Users, color: 'connection' },
  export: { icon: Download, color: 'mind' },
  unlimitedCoach: { icon: MessageCircle, color: 'balance' },
};
