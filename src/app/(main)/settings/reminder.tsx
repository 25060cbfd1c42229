import type { ReactNode } from 'react';

import { ReminderNotice } from '@/components/reminders/reminder-notice';
import { ReminderPreview } from '@/components/reminders/reminder-preview';
import { ReminderScheduleFields } from '@/components/reminders/reminder-schedule-fields';
import { ReminderSwitch } from '@/components/reminders/reminder-switch';
import { Screen } from '@/components/ui/screen';
import { saveReminder } from '@/lib/state/commands/reminder';
import { useAppState } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';
import { useEnableReminder } from '@/lib/state/use-reminder';

export default function ReminderSettingsScreen(): ReactNode {
  const reminder = useAppState((state) => state.settings.reminder);
  const setReminder = useCommand(saveReminder);
  const enableReminder = useEnableReminder();

  return (
    <Screen
      title="Check-in reminder"
      subtitle="One reminder a week, at a time that suits you. It never shows your health data."
    >
      <ReminderSwitch
        schedule={reminder}
        onToggle={reminder ? () => setReminder(null) : enableReminder}
      />
      <ReminderNotice />
      {reminder && <ReminderScheduleFields schedule={reminder} onChange={setReminder} />}
      <ReminderPreview />
    </Screen>
  );
}
