import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { ErrorText } from '@/components/ui/error-text';
import { OptionCard } from '@/components/ui/option-card';
import { Sheet } from '@/components/ui/sheet';
import { WEEKDAY_INDEXES, WEEKDAY_NAMES, type WeekdayIndex } from '@/lib/domain/calendar';
import { toggleItem } from '@/lib/domain/collections';
import { savePlanWeekdays } from '@/lib/state/commands/plan';
import { useAppState } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

/** Each choice is saved at once, so closing the sheet loses nothing. */
export function PlanDaysSheet({ onClose }: { onClose: () => void }): ReactNode {
  const planWeekdays = useAppState((state) => state.settings.planWeekdays);
  const saveWeekdays = useCommand(savePlanWeekdays);
  const [rejectedWeekday, setRejectedWeekday] = useState<WeekdayIndex | null>(null);

  function toggleWeekday(weekday: WeekdayIndex): void {
    const weekdays = toggleItem(planWeekdays, weekday);
    setRejectedWeekday(weekdays.length === 0 ? weekday : null);
    if (weekdays.length > 0) saveWeekdays(weekdays);
  }

  return (
    <Sheet title="Which days suit you?" onClose={onClose}>
      {WEEKDAY_INDEXES.map((weekday) => (
        <Column key={weekday} gap="sm">
          <OptionCard
            role="checkbox"
            title={WEEKDAY_NAMES[weekday]}
            isSelected={planWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
          {weekday === rejectedWeekday && <ErrorText message="Keep at least one day." />}
        </Column>
      ))}
      <Button label="See my plan" onPress={onClose} />
    </Sheet>
  );
}
