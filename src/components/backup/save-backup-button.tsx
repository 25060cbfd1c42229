import FileCheck from 'lucide-react-native/icons/file-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Notice } from '@/components/ui/notice';
import { shareBackup } from '@/lib/state/commands/backup';
import { useBulkCommand } from '@/lib/state/use-bulk-command';

/** The share sheet does not report a cancellation, so the result never claims that the file is saved. */
export function SaveBackupButton(): ReactNode {
  const share = useBulkCommand(shareBackup);
  return (
    <>
      <Button
        icon={Share}
        label="Save a backup"
        isBusy={share.isPending}
        onPress={() => share.mutate()}
      />
      {share.isError && (
        <ErrorText message="We couldn’t make the backup. Check that your phone has free space, then try again." />
      )}
      {share.isSuccess && (
        <Notice
          isAnnounced
          icon={FileCheck}
          color="walking"
          title="Check that it arrived"
          message={`Look for ${share.data} where you saved or sent it.`}
        />
      )}
    </>
  );
}
