import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { clickControls, type Scene } from '@test/layout/scene';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';

/** Picks the backup fixture, or its first `byteCount` bytes. */
async function pickBackupFile(page: Page, buttonName: string, byteCount?: number) {
  const buffer = readFileSync(BACKUP_PATH).subarray(0, byteCount);
  const fileChooser = page.waitForEvent('filechooser');
  await clickControls(page, buttonName);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await page.getByRole('dialog').waitFor();
}

async function clickAndWaitForText(page: Page, buttonName: string, text: string) {
  await clickControls(page, buttonName);
  await page.getByText(text).waitFor();
}

export const scenes: Scene[] = [
  { name: 'export', sample: 'recentPro', path: '/export' },
  {
    name: 'export-failed',
    sample: 'recentPro',
    path: '/export',
    options: { files: 'fail' },
    prepare: (page) => clickAndWaitForText(page, 'Export as CSV', 'We couldn’t make the file'),
  },
  { name: 'backup', sample: 'free', path: '/settings/backup' },
  {
    name: 'backup-shared',
    sample: 'free',
    path: '/settings/backup',
    prepare: (page) => clickAndWaitForText(page, 'Save a backup', 'Check that it arrived'),
  },
  {
    name: 'replace-confirmation',
    sample: 'free',
    path: '/settings/backup',
    prepare: (page) => pickBackupFile(page, 'Restore from a backup'),
  },
  {
    name: 'restored',
    sample: 'free',
    path: '/settings/backup',
    prepare: async (page) => {
      await pickBackupFile(page, 'Restore from a backup');
      await clickAndWaitForText(page, 'Replace my data', 'Your data is back');
    },
  },
  { name: 'restore', path: '/restore' },
  {
    name: 'restore-truncated',
    path: '/restore',
    prepare: (page) => pickBackupFile(page, 'Choose a backup file', 500),
  },
];
