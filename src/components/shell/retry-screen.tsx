import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenFrame } from '@/components/ui/screen-frame';

interface RetryScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onRetry: () => void;
}

export function RetryScreen({ onRetry, ...content }: RetryScreenProps): ReactNode {
  return (
    <ScreenFrame footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState color="AtRisk" {...content} />
    </ScreenFrame>
  );
}
