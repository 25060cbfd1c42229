import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { INPUT_STEP_LABELS, type InputStep } from '@/lib/domain/explanations/domain-text';
import { useAppState } from '@/lib/state/context';

export function getInputStepPath(step: InputStep): string {
  if (step === 'checkIn') return '/check-in';
  return step === 'health' ? '/settings/health' : `/checks/${step}`;
}

/** Opens the screen where the user supplies a missing input. */
export function InputStepButton({ step }: { step: InputStep }): ReactNode {
  const isHealthConnected = useAppState((state) => state.settings.healthConnection === 'connected');
  const label =
    step === 'health' && isHealthConnected ? 'Check your health data' : INPUT_STEP_LABELS[step];
  return (
    <Button variant="tonal" label={label} onPress={() => router.navigate(getInputStepPath(step))} />
  );
}
