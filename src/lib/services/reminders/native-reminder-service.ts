import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { WeekdayIndex } from '@/lib/domain/calendar';

import { REMINDER_TEXT, type ReminderPermission, type ReminderService } from './reminder-service';

/** Scheduling under an existing identifier replaces that notification. */
const REMINDER_ID = 'weekly-check-in';
const CHANNEL_ID = 'check-in-reminder';

/** expo-notifications counts from Sunday as 1. */
function toTriggerWeekday(day: WeekdayIndex): number {
  return ((day + 1) % 7) + 1;
}

/** Android 13 reports the status "denied" before the first prompt, so `canAskAgain` decides. */
function toReminderPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Check-in reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function subscribeToTaps(listener: () => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response?.notification.request.identifier !== REMINDER_ID) return;
    Notifications.clearLastNotificationResponse();
    listener();
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativeReminderService(): ReminderService {
  let latestRequestId = 0;

  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    schedule: async (day, { hour, minute }) => {
      const requestId = ++latestRequestId;
      await createChannel();
      // A later schedule or cancel call has superseded this one.
      if (requestId !== latestRequestId) return;
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { ...REMINDER_TEXT, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          weekday: toTriggerWeekday(day),
          hour,
          minute,
        },
      });
    },
    cancel: () => {
      latestRequestId += 1;
      return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    },
    permissionState: async () => toReminderPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android shows the prompt only after a channel exists.
      await createChannel();
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toReminderPermission(await Notifications.requestPermissionsAsync(request));
    },
    subscribeToTaps,
  };
}
