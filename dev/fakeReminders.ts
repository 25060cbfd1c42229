import type { ReminderSchedule } from '@/lib/domain/entities';
import type {
  ReminderPermission,
  ReminderService,
} from '@/lib/services/reminders/reminder-service';

import { createPendingPromise, type ModalFake } from './fake-modes';

/** "undetermined" becomes "granted" when the prompt is shown. */
const MODES = ['granted', 'undetermined', 'denied', 'error', 'hang'] as const;

type ReminderCall = 'schedule' | 'cancel' | 'requestPermission';

export interface FakeReminders extends ReminderService, ModalFake<(typeof MODES)[number]> {
  calls: ReminderCall[];
  scheduledReminder: ReminderSchedule | null;
  /** Without a subscriber, the tap is delivered to the next one, as after a cold start. */
  emitTap: () => void;
}

export function createFakeReminders(): FakeReminders {
  let tapListener: (() => void) | null = null;
  let hasPendingTap = false;

  function getPermission(): Promise<ReminderPermission> {
    if (fake.mode === 'hang') return createPendingPromise();
    if (fake.mode === 'error') return Promise.reject(new Error('reminders mode is "error"'));
    return Promise.resolve(fake.mode);
  }

  /** Rejects or hangs in those modes. */
  function recordCall(call: ReminderCall): Promise<ReminderPermission> {
    fake.calls.push(call);
    return getPermission();
  }

  const fake: FakeReminders = {
    modes: MODES,
    mode: 'granted',
    calls: [],
    scheduledReminder: null,
    schedule: async (weekday, time) => {
      await recordCall('schedule');
      fake.scheduledReminder = { weekday, ...time };
    },
    cancel: async () => {
      await recordCall('cancel');
      fake.scheduledReminder = null;
    },
    permissionState: getPermission,
    requestPermission: () => {
      if (fake.mode === 'undetermined') fake.mode = 'granted';
      return recordCall('requestPermission');
    },
    subscribeToTaps: (listener) => {
      tapListener = listener;
      if (hasPendingTap) fake.emitTap();
      return () => {
        tapListener = null;
      };
    },
    emitTap: () => {
      hasPendingTap = tapListener === null;
      tapListener?.();
    },
  };
  return fake;
}
