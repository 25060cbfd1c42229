import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProGate } from '@/components/billing/pro-gate';
import { ScenarioReport } from '@/components/scenario/scenario-report';
import { parseChangeKeys } from '@/lib/domain/scenario/simulate-scenario';
import { useAppState } from '@/lib/state/context';

export default function ScenarioResultScreen(): ReactNode {
  const { changes = '' } = useLocalSearchParams();
  const isPro = useAppState((state) => state.isPro);
  const trialKeys = useAppState((state) => state.settings.trialScenarioKeys);
  // Only Pro reads the URL, so that a deep link cannot alter the free try.
  const requestedKeys = isPro && changes ? String(changes).split(',') : trialKeys;
  const changeKeys = parseChangeKeys(requestedKeys ?? []);

  if (changeKeys.length > 0) return <ScenarioReport changeKeys={changeKeys} />;
  return (
    <ProGate feature="scenario">
      <Redirect href="/scenario" />
    </ProGate>
  );
}
