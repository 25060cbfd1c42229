import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import type { AppState } from '@/lib/state/app-state';
import { saveReminder } from '@/lib/state/commands/reminder';
import { useAppState } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';
import { useEnableReminder } from '@/lib/state/use-reminder';

function shouldOfferReminder({ settings, user }: AppState): boolean {
  return !settings.reminderOfferAnswered && user !== null && user.records.checkIns.length > 0;
}

/** Renders nothing before the first check-in, or once the user has answered. */
export function ReminderOffer(): ReactNode {
  const isOffered = useAppState(shouldOfferReminder);
  const enableReminder = useEnableReminder();
  const setReminder = useCommand(saveReminder);
  if (!isOffered) return null;

  function acceptOffer(): void {
    if (enableReminder()) router.navigate('/settings/reminder');
  }

  return (
    <Card tint="connection">
      <CardHeader
        icon={Bell}
        color="connection"
        title="Want a reminder?"
        subtitle="One a week, for your check-in. You pick the day and time."
      />
      <Button variant="tonal" label="Remind me" onPress={acceptOffer} />
      <Button variant="text" label="No thanks" onPress={() => setReminder(null)} />
    </Card>
  );
}
