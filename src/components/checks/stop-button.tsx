import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

import type { RunnerStepProps } from './runner-step-props';

export function StopButton({ dispatch }: Pick<RunnerStepProps, 'dispatch'>): ReactNode {
  return (
    <Button
      variant="outline"
      icon={Square}
      label="Stop"
      accessibilityHint="Discards this attempt"
      onPress={() => dispatch({ name: 'discard' })}
    />
  );
}
