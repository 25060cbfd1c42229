import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { describeBackupError } from '@/lib/reports/backup/backup-error-text';
import type { BackupError } from '@/lib/reports/backup/parse-backup';

interface BackupErrorSheetProps {
  error: BackupError;
  onClose: () => void;
}

/** It has no button that reopens the picker, because iOS cannot present one while a modal closes. */
export function BackupErrorSheet({ error, onClose }: BackupErrorSheetProps): ReactNode {
  const { title, message } = describeBackupError(error);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Notice icon={ShieldCheck} color="walking" message="Nothing on this phone was changed." />
      <Button label="OK" onPress={onClose} />
    </Sheet>
  );
}
