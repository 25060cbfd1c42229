import type { ReactNode } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <Button
        variant={isDestructive ? 'critical' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button variant="outline" label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
