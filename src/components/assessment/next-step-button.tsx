import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { findNextAssessmentStep } from '@/lib/domain/checks/assessment';
import { useUser } from '@/lib/state/context';

import { ASSESSMENT_STEP_DETAILS } from './assessment-steps';

/** Opens the next pending step of the first assessment, or its results. */
export function NextStepButton({ method }: { method: 'navigate' | 'replace' }): ReactNode {
  const step = findNextAssessmentStep(useUser());
  const details = step && ASSESSMENT_STEP_DETAILS[step];
  return (
    <Button
      label={details ? `Next: ${details.title.toLowerCase()}` : 'See your results'}
      onPress={() => router[method](details?.path ?? '/assessment/results')}
    />
  );
}
