import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { disconnectHealthStore } from '@/lib/state/commands/health';
import { useServices } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

export function DisconnectButton(): ReactNode {
  const { storeName } = useServices().health;
  const disconnectStore = useCommand(disconnectHealthStore);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="text"
        icon={Unlink}
        label="Disconnect"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Disconnect from ${storeName}?`}
          message="Spryway keeps what it has already read until you delete your data. You can connect again at any time."
          confirmLabel="Yes, disconnect"
          onConfirm={() => disconnectStore()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
