import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { createBackupFailure } from '@/lib/reports/backup/parse-backup';
import { pickBackup } from '@/lib/state/commands/backup';
import { useBulkCommand } from '@/lib/state/use-bulk-command';

import { BackupErrorSheet } from './backup-error-sheet';
import { RestoreSheet } from './restore-sheet';

interface RestoreBackupButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  onRestored?: () => void;
}

/** Opens the file picker, then the confirmation or the reason that the file cannot be restored. */
export function RestoreBackupButton({
  onRestored,
  ...buttonProps
}: RestoreBackupButtonProps): ReactNode {
  const pick = useBulkCommand(pickBackup);
  const result = pick.isError ? createBackupFailure('unreadable') : pick.data;

  function finishRestore(): void {
    pick.reset();
    onRestored?.();
  }

  return (
    <>
      <Button
        {...buttonProps}
        icon={FolderOpen}
        isBusy={pick.isPending}
        onPress={() => pick.mutate()}
      />
      {result?.ok === true && (
        <RestoreSheet backup={result.backup} onRestored={finishRestore} onCancel={pick.reset} />
      )}
      {result?.ok === false && <BackupErrorSheet error={result.error} onClose={pick.reset} />}
    </>
  );
}
