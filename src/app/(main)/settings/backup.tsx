import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';

import { RestoreBackupButton } from '@/components/backup/restore-backup-button';
import { SaveBackupButton } from '@/components/backup/save-backup-button';
import { TransferDiagram } from '@/components/backup/transfer-diagram';
import { UnencryptedFileNotice } from '@/components/export/unencrypted-file-notice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateHome } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TextList } from '@/components/ui/text-list';

const TRANSFER_STEPS = [
  'Save a backup to your files, or send it to yourself.',
  'Install Spryway on your new phone.',
  'On its first screen, tap “Restore from a backup”.',
];

export default function BackupScreen(): ReactNode {
  const [isRestored, setIsRestored] = useState(false);

  if (isRestored) {
    return (
      // The key resets the scroll position.
      <Screen key="restored" footer={<Button label="Go to Home" onPress={navigateHome} />}>
        <EmptyState
          icon={CircleCheck}
          color="walking"
          title="Your data is back"
          message="Your goals, results and history are restored on this phone."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Backup" subtitle="Your data lives only on this phone, until you save a copy.">
      <TransferDiagram />
      <UnencryptedFileNotice />
      <SaveBackupButton />
      <RestoreBackupButton
        variant="outline"
        label="Restore from a backup"
        onRestored={() => setIsRestored(true)}
      />
      <Section title="Moving to a new phone">
        <Card>
          <TextList numbered items={TRANSFER_STEPS} />
        </Card>
      </Section>
    </Screen>
  );
}
