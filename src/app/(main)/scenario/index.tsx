import type { ReactNode } from 'react';

import { ScenarioEmptyScreen } from '@/components/scenario/scenario-empty-screen';
import { ScenarioPicker } from '@/components/scenario/scenario-picker';
import { useUser } from '@/lib/state/context';

/** Open to every tier: it shows no result, and it leads back to the result of the free try. */
export default function ScenarioScreen(): ReactNode {
  const hasProjection = useUser().evaluation.trajectories.some(({ projection }) => projection);
  return hasProjection ? <ScenarioPicker /> : <ScenarioEmptyScreen />;
}
