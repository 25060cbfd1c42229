import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { REMINDER_TEXT } from '@/lib/services/reminders/reminder-service';

export function ReminderPreview(): ReactNode {
  return (
    <Section title="What it says">
      <Notice icon={Bell} title={REMINDER_TEXT.title} message={REMINDER_TEXT.body} />
    </Section>
  );
}
