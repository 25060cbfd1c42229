import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { useServices } from '@/lib/state/context';
import {
  useIsRequestingReminderPermission,
  useReminderStatus,
  useRequestReminderPermission,
} from '@/lib/state/use-reminder';

/** Explains why the phone's reminder does not match the setting. Otherwise renders nothing. */
export function ReminderNotice(): ReactNode {
  const { openAppSettings } = useServices();
  const { data: status, isError, refetch } = useReminderStatus();
  const requestPermission = useRequestReminderPermission();
  const isRequestingPermission = useIsRequestingReminderPermission();

  if (isError) {
    return (
      <Notice
        isAnnounced
        color="AtRisk"
        title="We couldn’t update your reminder"
        message="Your choice is saved, but your phone didn’t accept it."
      >
        <Button variant="outline" label="Try again" onPress={() => void refetch()} />
      </Notice>
    );
  }
  if (isRequestingPermission || (status !== 'denied' && status !== 'undetermined')) return null;
  return (
    <Notice
      isAnnounced
      icon={BellOff}
      color="AtRisk"
      title="Your phone is blocking reminders"
      message="Allow alerts from Spryway to get this one. Home still shows when your check-in is due."
    >
      {status === 'denied' ? (
        <Button
          variant="outline"
          label="Open system settings"
          onPress={() => ignoreRejection(openAppSettings())}
        />
      ) : (
        <Button variant="outline" label="Allow reminders" onPress={requestPermission} />
      )}
    </Notice>
  );
}
