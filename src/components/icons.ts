import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import Brain from 'lucide-react-native/icons/brain';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import HandGrab from 'lucide-react-native/icons/hand-grab';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import Plane from 'lucide-react-native/icons/plane';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { type ActionDefinition, DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import type { Domain, GoalPresetKey, GoalStatus, NormMetric } from '@/lib/content/taxonomy';
import type { ColorToken } from '@/lib/theme/palettes';

/** An icon with its color, to spread into `IconTile`, `CardHeader` or `ListCard`. */
export interface ColoredIcon {
  icon: LucideIcon;
  color: ColorToken;
}

export const DOMAIN_ICONS: Record<Domain, ColoredIcon> = {
  strength: { icon: Dumbbell, color: 'strength' },
  balance: { icon: Scale, color: 'balance' },
  walking: { icon: Footprints, color: 'walking' },
  endurance: { icon: HeartPulse, color: 'endurance' },
  recovery: { icon: Moon, color: 'recovery' },
  mind: { icon: Brain, color: 'mind' },
  connection: { icon: Users, color: 'connection' },
};

export const STATUS_ICONS: Record<GoalStatus, ColoredIcon> = {
  Strong: { icon: Star, color: 'Strong' },
  OnTrack: { icon: CircleCheck, color: 'OnTrack' },
  AtRisk: { icon: TriangleAlert, color: 'AtRisk' },
};

export const METRIC_ICONS: Record<NormMetric, ColoredIcon> = {
  chairStand: { icon: Armchair, color: 'strength' },
  grip: { icon: HandGrab, color: 'strength' },
  strengthSessions: DOMAIN_ICONS.strength,
  balance4: DOMAIN_ICONS.balance,
  singleLeg: { icon: Timer, color: 'balance' },
  steps: DOMAIN_ICONS.walking,
  walkSpeed: { icon: Gauge, color: 'walking' },
  activityDays: { icon: Activity, color: 'endurance' },
  flights: { icon: ChartNoAxesColumnIncreasing, color: 'strength' },
  restingHr: { icon: Heart, color: 'endurance' },
  sleepQuality: DOMAIN_ICONS.recovery,
  sleepMin: { icon: Bed, color: 'recovery' },
  mood: { icon: Sun, color: 'mind' },
  social: DOMAIN_ICONS.connection,
};

const GOAL_ICONS: Record<GoalPresetKey | 'custom', ColoredIcon> = {
  walk: DOMAIN_ICONS.walking,
  stairs: { icon: ChartNoAxesColumnIncreasing, color: 'endurance' },
  travel: { icon: Plane, color: 'mind' },
  groceries: { icon: ShoppingBag, color: 'strength' },
  floor: { icon: ArrowUpFromLine, color: 'recovery' },
  grandchildren: { icon: Baby, color: 'connection' },
  independence: { icon: House, color: 'balance' },
  custom: { icon: Flag, color: 'primary' },
};

export function getGoalIcon(presetKey: GoalPresetKey | null): ColoredIcon {
  return GOAL_ICONS[presetKey ?? 'custom'];
}

export function getActionIcon({ key, domains }: ActionDefinition): ColoredIcon {
  return key === DOCTOR_ACTION_KEY
    ? { icon: Stethoscope, color: domains[0] }
    : DOMAIN_ICONS[domains[0]];
}
