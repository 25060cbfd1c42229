import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import { saveReminder } from '@/lib/state/commands/reminder';
import type { FakeReminders } from '@dev/fakeReminders';
import { restoreBackupText, saveBackupText } from '@test/backup-commands';
import { advanceTime, pressButton, pressControl, renderApp, setAppActive } from '@test/render-app';
import {
  createAssessedUser,
  createEmptyRuntime,
  createUser,
  type TestRuntime,
} from '@test/test-runtime';

const MONDAY_EVENING = { weekday: 0, hour: 20, minute: 0 } as const;

/** Opens the settings screen with a reminder set to `MONDAY_EVENING`. */
async function openSettings(mode: FakeReminders['mode'] = 'granted') {
  const runtime = await createUser();
  const { reminders } = runtime.services;
  reminders.mode = mode;
  saveReminder(runtime, MONDAY_EVENING);
  return { ...(await renderApp(runtime, '/settings/reminder')), reminders };
}

function launchByTap(runtime: TestRuntime) {
  runtime.services.reminders.emitTap();
  return renderApp(runtime);
}

describe('the reminder in Settings', () => {
  it('follows a change of day', async () => {
    const { reminders } = await openSettings();
    await pressControl('radio', 'Sunday');
    expect(reminders.scheduledReminder).toEqual({ weekday: 6, hour: 20, minute: 0 });
  });

  it('follows a change of time', async () => {
    const { reminders } = await openSettings();
    await pressButton('8:00 PM. Change the time');
    await pressButton('Decrease hour');
    expect(reminders.scheduledReminder).toEqual({ weekday: 0, hour: 19, minute: 0 });
  });

  it('is canceled by the switch', async () => {
    const { reminders } = await openSettings();
    await pressControl('switch', 'Remind me. Mondays at 8:00 PM');
    expect(reminders.scheduledReminder).toBeNull();
  });

  it('is canceled by Delete all data', async () => {
    const { reminders, runtime } = await openSettings();
    await act(async () => deleteAllData(runtime));
    await advanceTime(1);
    expect(reminders.scheduledReminder).toBeNull();
  });

  it('is scheduled by restoring a backup', async () => {
    const { reminders, runtime } = await openSettings();
    const backupText = await saveBackupText(runtime);
    await pressControl('switch', /^Remind me/);
    await act(() => restoreBackupText(runtime, backupText));
    await advanceTime(1);
    expect(reminders.scheduledReminder).toEqual(MONDAY_EVENING);
  });

  it('links to system settings when the permission is denied', async () => {
    const { services } = await openSettings('denied');
    await pressButton('Open system settings');
    expect(services.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('is scheduled on return when the permission was granted in system settings', async () => {
    const { reminders, services } = await openSettings('denied');
    reminders.mode = 'granted';
    await setAppActive(services, true);
    expect(reminders.scheduledReminder).toEqual(MONDAY_EVENING);
  });

  it('shows no prompt until the user asks', async () => {
    const { reminders } = await openSettings('undetermined');
    expect(reminders.calls).not.toContain('requestPermission');
  });

  it('is scheduled after the prompt is accepted', async () => {
    const { reminders } = await openSettings('undetermined');
    await pressButton('Allow reminders');
    expect(reminders.scheduledReminder).toEqual(MONDAY_EVENING);
  });

  it.each(['error', 'hang'] as const)('can be retried after mode %s', async (mode) => {
    const { reminders } = await openSettings(mode);
    await advanceTime(10_001);
    reminders.mode = 'granted';
    await pressButton('Try again');
    expect(reminders.scheduledReminder).toEqual(MONDAY_EVENING);
  });
});

describe('the reminder offer', () => {
  it('is absent before the first check-in', async () => {
    await renderApp(await createUser());
    expect(screen.queryByText('Want a reminder?')).toBeNull();
  });

  it('schedules 10:00 on the current weekday when accepted', async () => {
    const { services } = await renderApp(await createAssessedUser());
    services.reminders.mode = 'undetermined';
    await pressButton('Remind me');
    expect(services.reminders.scheduledReminder).toEqual({ weekday: 3, hour: 10, minute: 0 });
  });

  it('disappears when declined', async () => {
    await renderApp(await createAssessedUser());
    await pressButton('No thanks');
    expect(screen.queryByText('Want a reminder?')).toBeNull();
  });
});

describe('a tap on the reminder', () => {
  it('opens the check-in while the app runs', async () => {
    const { services, getPathname } = await renderApp(await createUser());
    act(() => services.reminders.emitTap());
    await advanceTime(1);
    expect(getPathname()).toBe('/check-in');
  });

  it('opens the check-in from a cold start', async () => {
    const { getPathname } = await launchByTap(await createUser());
    expect(getPathname()).toBe('/check-in');
  });

  it('leaves Home under the check-in after a cold start', async () => {
    await launchByTap(await createUser());
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });

  it('is ignored before setup', async () => {
    const navigate = jest.spyOn(router, 'navigate');
    await launchByTap(await createEmptyRuntime());
    expect(navigate).not.toHaveBeenCalled();
  });
});
