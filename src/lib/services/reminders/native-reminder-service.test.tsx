import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppProviders } from '@/components/shell/app-providers';
import { saveReminder } from '@/lib/state/commands/reminder';
import { useReminderSync } from '@/lib/state/use-reminder';
import { createUser } from '@test/test-runtime';

import { createNativeReminderService } from './native-reminder-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications =
  jest.requireMock<Record<keyof typeof import('expo-notifications'), jest.Mock>>(
    'expo-notifications',
  );
const reminders = createNativeReminderService();
const EVENING = { hour: 20, minute: 0 };

/** By identifier. Like an Android alarm, each keeps the time zone in which it was scheduled. */
const alarms = new Map<string, object>();
let timeZone: string;

function buildResponse(identifier = 'weekly-check-in') {
  return { notification: { request: { identifier } } };
}

function emitResponse(response: object) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  alarms.clear();
  timeZone = 'America/New_York';
  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) => {
    alarms.set(identifier ?? `generated-${alarms.size}`, { ...trigger, timeZone });
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    alarms.delete(identifier);
  });
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

describe('schedule', () => {
  it.each([
    ['Monday', 0, 2],
    ['Saturday', 5, 7],
    ['Sunday', 6, 1],
  ] as const)('maps %s from index %d to weekday %d', async (_, day, weekday) => {
    await reminders.schedule(day, EVENING);
    expect([...alarms.values()]).toMatchObject([{ type: 'weekly', weekday, hour: 20, minute: 0 }]);
  });

  it('leaves exactly one reminder after a change from Monday to Sunday', async () => {
    await reminders.schedule(0, EVENING);
    await reminders.schedule(6, EVENING);
    expect([...alarms.values()]).toMatchObject([{ weekday: 1 }]);
  });

  it('runs again in the new time zone on foreground', async () => {
    const runtime = await createUser();
    saveReminder(runtime, { weekday: 0, hour: 9, minute: 0 });
    const services = { ...runtime.services, reminders };
    renderHook(useReminderSync, {
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await act(() => jest.advanceTimersByTimeAsync(1));

    timeZone = 'Europe/London';
    services.emitAppState(true);
    await act(() => jest.advanceTimersByTimeAsync(1));

    expect([...alarms.values()]).toMatchObject([
      { weekday: 2, hour: 9, timeZone: 'Europe/London' },
    ]);
  });
});

describe('cancel', () => {
  it('removes the scheduled reminder', async () => {
    await reminders.schedule(0, EVENING);
    await reminders.cancel();
    expect(alarms.size).toBe(0);
  });

  it('supersedes a pending schedule call', async () => {
    await Promise.all([reminders.schedule(0, EVENING), reminders.cancel()]);
    expect(alarms.size).toBe(0);
  });
});

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect(await reminders.permissionState()).toBe(expected);
  });

  it('creates a channel for the prompt on Android only', async () => {
    await reminders.requestPermission();
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  it('delivers the tap that launched the app once', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    reminders.subscribeToTaps(listener);
    reminders.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers each tap while the app runs', () => {
    reminders.subscribeToTaps(listener);
    emitResponse(buildResponse());
    emitResponse(buildResponse());
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a notification with another identifier', () => {
    reminders.subscribeToTaps(listener);
    emitResponse(buildResponse('other'));
    expect(listener).not.toHaveBeenCalled();
  });
});
