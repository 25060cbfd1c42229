import type { ReactNode } from 'react';

import { CheckIllustration } from '@/components/illustrations/check-illustration';
import { FootPositionIllustration } from '@/components/illustrations/foot-position-illustration';
import type { RunnerState } from '@/lib/domain/checks/runner-state';

export function TrialIllustration({
  type,
  trialIndex,
}: Pick<RunnerState, 'type' | 'trialIndex'>): ReactNode {
  return type === 'balance4' ? (
    <FootPositionIllustration stageIndex={trialIndex} />
  ) : (
    <CheckIllustration scene={type} />
  );
}
