import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';

import { SafetyBanner } from '@/components/safety/safety-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListCard } from '@/components/ui/list-card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { addLocalDays, WEEKDAY_INDEXES } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format';
import {
  describePlanProgress,
  formatWeekdays,
  getPlanShortfall,
} from '@/lib/domain/plan/plan-text';
import { listDaySessions, scheduleWeek } from '@/lib/domain/plan/schedule-week';

import { PlanDayCard } from './plan-day-card';
import { PlanDaysSheet } from './plan-days-sheet';
import { useScheduleInput } from './use-schedule-input';
import { WeekGrid } from './week-grid';

export function WeeklyPlan(): ReactNode {
  const input = useScheduleInput();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { today, weekStart, planWeekdays } = input;
  const schedules = scheduleWeek(input);
  const shortfall = getPlanShortfall(input);
  const days = WEEKDAY_INDEXES.map((weekday) => ({
    weekday,
    sessions: listDaySessions(schedules, weekday),
  }));
  const dayGroups = [
    { title: 'Coming up', days: days.slice(today + 1) },
    {
      title: 'Earlier this week',
      days: days.slice(0, today).filter(({ sessions }) => sessions.length > 0),
    },
  ].filter((group) => group.days.length > 0);

  return (
    <Screen
      title="Weekly plan"
      subtitle={`${formatDate(weekStart, 'monthDay')} to ${formatDate(addLocalDays(weekStart, 6), 'monthDay')}`}
    >
      <SafetyBanner />
      <Card>
        <Text variant="cardTitle">{describePlanProgress(schedules)}</Text>
        <WeekGrid schedules={schedules} today={today} />
      </Card>
      <PlanDayCard weekday={today} sessions={listDaySessions(schedules, today)} />
      {shortfall && (
        <Notice icon={CalendarClock} title={shortfall.title} message={shortfall.message}>
          {shortfall.needsMoreDays && (
            <Button variant="tonal" label="Add a day" onPress={() => setIsSheetOpen(true)} />
          )}
        </Notice>
      )}
      <ListCard
        icon={CalendarDays}
        title="Your days"
        subtitle={formatWeekdays(planWeekdays)}
        onPress={() => setIsSheetOpen(true)}
      />
      {dayGroups.map((group) => (
        <Section key={group.title} title={group.title}>
          {group.days.map((day) => (
            <PlanDayCard key={day.weekday} {...day} />
          ))}
        </Section>
      ))}
      {isSheetOpen && <PlanDaysSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
