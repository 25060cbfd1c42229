import type { ScheduleInput } from '@/lib/domain/plan/schedule-week';
import { useUser, useWeekdayIndex } from '@/lib/state/context';

export function useScheduleInput(): ScheduleInput {
  const { actions, records, weekStart } = useUser();
  const today = useWeekdayIndex();
  return {
    actions,
    actionHistory: records.weeklyActions,
    planWeekdays: records.settings.planWeekdays,
    weekStart,
    today,
  };
}
