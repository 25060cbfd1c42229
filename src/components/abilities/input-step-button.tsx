import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { getInputStepPath } from '@/components/ui/navigation';
import { getInputStepLabel, type InputStep } from '@/lib/domain/input-steps';
import { useAppState } from '@/lib/state/context';

/** Opens the screen where the user supplies a missing input. */
export function InputStepButton({ step }: { step: InputStep }): ReactNode {
  const label = useAppState((state) => getInputStepLabel(step, state.settings.healthConnection));
  return (
    <Button variant="tonal" label={label} onPress={() => router.navigate(getInputStepPath(step))} />
  );
}
