import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { FeatureCard } from '@/components/billing/feature-card';
import { ListCard } from '@/components/ui/list-card';
import { describeTodayPlan } from '@/lib/domain/plan/plan-text';
import { scheduleWeek } from '@/lib/domain/plan/schedule-week';
import { useAppState } from '@/lib/state/context';

import { useScheduleInput } from './use-schedule-input';

/** Links to the weekly plan. With Pro it also says what is planned for today. */
export function WeeklyPlanLink(): ReactNode {
  const hasAccess = useAppState((state) => state.access.weeklyPlan);
  const input = useScheduleInput();

  return hasAccess ? (
    <ListCard
      icon={CalendarDays}
      title="Today’s plan"
      subtitle={describeTodayPlan(scheduleWeek(input), input.today)}
      onPress={() => router.navigate('/plan')}
    />
  ) : (
    <FeatureCard
      feature="weeklyPlan"
      icon={CalendarDays}
      color="textSecondary"
      subtitle="Day by day"
      path="/plan"
    />
  );
}
