import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { RestoreBackupButton } from '@/components/backup/restore-backup-button';
import { TransferDiagram } from '@/components/backup/transfer-diagram';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextList } from '@/components/ui/text-list';

const RESTORE_STEPS = [
  'On your old phone, open Spryway’s Settings and tap Backup.',
  'Save a backup and send it to this phone.',
  'Choose that file here.',
];

/** A restore completes setup, so the root layout then replaces this screen with Home. */
export default function RestoreScreen(): ReactNode {
  return (
    <Screen
      title="Welcome back"
      subtitle="Bring your goals and history to this phone."
      footer={<RestoreBackupButton label="Choose a backup file" />}
    >
      <TransferDiagram />
      <Card>
        <TextList numbered items={RESTORE_STEPS} />
      </Card>
      <Notice
        icon={Sparkles}
        message="Spryway Pro isn’t part of a backup. You can restore a purchase later in Settings."
      />
    </Screen>
  );
}
