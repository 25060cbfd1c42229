import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import type { ReminderSchedule } from '@/lib/domain/entities';
import { useServices } from '@/lib/state/context';

import { formatReminderTime } from './reminder-text';
import { WeekdayPicker } from './weekday-picker';

interface ReminderScheduleFieldsProps {
  schedule: ReminderSchedule;
  onChange: (schedule: ReminderSchedule) => void;
}

export function ReminderScheduleFields({
  schedule,
  onChange,
}: ReminderScheduleFieldsProps): ReactNode {
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Section title="Day">
        <WeekdayPicker
          value={schedule.weekday}
          onChange={(weekday) => onChange({ ...schedule, weekday })}
        />
      </Section>
      <Section title="Time">
        <ListCard
          icon={Clock}
          color="recovery"
          title={formatReminderTime(schedule)}
          subtitle={isPickerOpen ? 'Tap here when done' : 'Change the time'}
          trailing={<Icon icon={isPickerOpen ? ChevronUp : ChevronDown} />}
          highlighted={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        {isPickerOpen && (
          <TimePicker
            value={schedule}
            onChange={(time) => onChange({ ...schedule, ...time })}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Section>
    </>
  );
}
