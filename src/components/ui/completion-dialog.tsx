import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect } from 'react';

import { CompletionIllustration } from '@/components/illustrations/completion-illustration';
import { useServices } from '@/lib/state/context';
import type { ColorToken } from '@/lib/theme/palettes';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { Title } from './title';

interface CompletionDialogProps {
  icon: LucideIcon;
  color: ColorToken;
  title: string;
  message: string;
  onClose: () => void;
}

/** Marks an achievement. It stays until the user dismisses it. */
export function CompletionDialog({
  icon,
  color,
  title,
  message,
  onClose,
}: CompletionDialogProps): ReactNode {
  const { playHaptic } = useServices();
  useEffect(() => playHaptic('success'), [playHaptic]);

  return (
    <Sheet
      title={title}
      header={<CompletionIllustration icon={icon} color={color} />}
      onClose={onClose}
    >
      <Title centered>{title}</Title>
      <Text color="textSecondary" centered>
        {message}
      </Text>
      <Button label="Continue" onPress={onClose} />
    </Sheet>
  );
}
