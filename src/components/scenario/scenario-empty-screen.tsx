import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { InputStepButton } from '@/components/abilities/input-step-button';
import { SafetyBanner } from '@/components/safety/safety-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { listMissingSteps } from '@/lib/domain/input-steps';
import { useUser } from '@/lib/state/context';

/** Shown while no goal has enough data for a projection. */
export function ScenarioEmptyScreen(): ReactNode {
  const { records, evaluation } = useUser();
  const [step] = records.goals.flatMap((goal) => listMissingSteps(goal, evaluation.domains));
  return (
    <Screen footer={step && <InputStepButton step={step} />}>
      <SafetyBanner />
      <EmptyState
        icon={Sparkles}
        title="First, your starting point"
        message="Once we know where a goal is heading, we can show how a new habit could change that."
      />
    </Screen>
  );
}
