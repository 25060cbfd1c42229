import { screen } from '@testing-library/react-native';

import type { PickedFile } from '@/lib/services/files/file-service';
import { createPickedFile } from '@dev/fake-files';
import fixture from '@test/fixtures/backup-v1.json';
import { advanceTime, pressButton, renderApp } from '@test/render-app';
import { createAssessedUser, readAllTables } from '@test/test-runtime';
import { createTestServices } from '@test/test-services';

const BACKUP_TEXT = JSON.stringify(fixture);
const BACKUP_FILE = createPickedFile(BACKUP_TEXT);

/** Opens the screen for a user born in 1940, with `pickedFile` as the picker's result. */
async function openBackup(pickedFile: PickedFile | null = BACKUP_FILE) {
  const app = await renderApp(
    await createAssessedUser({ profile: { birthYear: 1940 } }),
    '/settings/backup',
  );
  app.services.files.nextPickedFile = pickedFile;
  return app;
}

/** A bulk command starts in one timer task and reports its result in another. */
async function runButtonCommand(name: string) {
  await pressButton(name);
  await advanceTime(10);
}

describe('saving', () => {
  it('warns that the file is not encrypted', async () => {
    await openBackup();

    expect(screen.getByText(/health data and is not encrypted/)).toBeOnTheScreen();
  });

  it('names the file after the share sheet closes', async () => {
    await openBackup();

    await runButtonCommand('Save a backup');

    expect(screen.getByText(/Spryway-backup-2027-01-14/)).toBeOnTheScreen();
  });

  it('shows an error when the file cannot be written', async () => {
    const { services } = await openBackup();
    services.files.mode = 'fail';

    await runButtonCommand('Save a backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t make the backup/);
  });
});

describe('restoring from Settings', () => {
  it('summarizes the backup', async () => {
    await openBackup();

    await runButtonCommand('Restore from a backup');

    expect(
      screen.getByLabelText(/^Goals: 3\. Check results: 4\. Check-ins: 1\./),
    ).toBeOnTheScreen();
  });

  it('says what it replaces', async () => {
    await openBackup();

    await runButtonCommand('Restore from a backup');

    expect(
      screen.getByText(/your profile, 1 goal, 2 check results and 1 check-in/),
    ).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    const { runtime } = await openBackup();
    const expectedTables = readAllTables(runtime);

    await runButtonCommand('Restore from a backup');
    await runButtonCommand('Cancel');

    expect(readAllTables(runtime)).toEqual(expectedTables);
  });

  it('confirms a completed restore', async () => {
    await openBackup();

    await runButtonCommand('Restore from a backup');
    await runButtonCommand('Replace my data');

    expect(screen.getByRole('heading', { name: 'Your data is back' })).toBeOnTheScreen();
  });

  it('replaces the data on confirmation', async () => {
    const { runtime } = await openBackup();

    await runButtonCommand('Restore from a backup');
    await runButtonCommand('Replace my data');

    expect(runtime.store.getState().profile?.birthYear).toBe(1955);
  });

  it('shows an error when the transaction fails', async () => {
    const { services } = await openBackup();
    await runButtonCommand('Restore from a backup');
    services.storage.mode = 'failToSave';

    await runButtonCommand('Replace my data');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });

  it('shows no sheet when the user cancels the picker', async () => {
    await openBackup(null);

    await runButtonCommand('Restore from a backup');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it.each([
    ['That backup is incomplete', createPickedFile(BACKUP_TEXT.slice(0, 900))],
    ['That file is empty', createPickedFile('')],
    ['That isn’t a Spryway backup', createPickedFile('Shopping list')],
    ['That’s an export, not a backup', createPickedFile('{"format":"spryway-export"}')],
    ['Update Spryway first', createPickedFile(JSON.stringify({ ...fixture, version: 2 }))],
    ['problem in its check-ins', createPickedFile(BACKUP_TEXT.replace('"mood":4', '"mood":9'))],
    ['can’t be over 50 MB', { ...BACKUP_FILE, sizeBytes: 60_000_000 }],
    [
      'We couldn’t open that file',
      { sizeBytes: 1, readText: () => Promise.reject(new Error('EIO')) },
    ],
  ])('says "%s"', async (expectedText, file) => {
    await openBackup(file);

    await runButtonCommand('Restore from a backup');

    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });
});

describe('restoring from Welcome', () => {
  it('skips setup and opens Home', async () => {
    const { services, getPathname } = await renderApp({ services: await createTestServices() });
    services.files.nextPickedFile = BACKUP_FILE;

    await pressButton('Restore from a backup');
    await runButtonCommand('Choose a backup file');
    await runButtonCommand('Restore my data');

    expect(getPathname()).toBe('/');
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });
});
