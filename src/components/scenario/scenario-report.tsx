import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { UpgradeButton } from '@/components/billing/upgrade-button';
import { SafetyBanner } from '@/components/safety/safety-banner';
import { FallRiskNotice } from '@/components/trajectory/fall-risk-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { BehaviorChangeKey } from '@/lib/content/behavior-changes';
import { WELLNESS_NOTICE } from '@/lib/content/labels';
import { ESTIMATE_NOTICE } from '@/lib/domain/explanations/trajectory-text';
import { getChangeRestriction } from '@/lib/domain/scenario/change-restrictions';
import { simulateScenario } from '@/lib/domain/scenario/simulate-scenario';
import { useAppState, useUser } from '@/lib/state/context';

import { BehaviorChangeCard } from './behavior-change-card';
import { GoalComparisonCard } from './goal-comparison-card';
import { RestrictedChanges } from './restricted-changes';
import { ScenarioSummaryCard } from './scenario-summary-card';

const RESTART_LABEL = 'Try other habits';

function RestartButton(): ReactNode {
  const hasAccess = useAppState((state) => state.access.scenario);
  return hasAccess ? (
    <Button variant="tonal" label={RESTART_LABEL} onPress={() => router.dismissTo('/scenario')} />
  ) : (
    <UpgradeButton feature="scenario" label={RESTART_LABEL} />
  );
}

/** The result of `changeKeys`, computed from today's scores. */
export function ScenarioReport({ changeKeys }: { changeKeys: BehaviorChangeKey[] }): ReactNode {
  const user = useUser();
  const canSeeAllDecades = useAppState((state) => state.access.allDecades);
  const result = simulateScenario(changeKeys, user, canSeeAllDecades);
  const restrictedChanges = <RestrictedChanges title="Not counted" changeKeys={changeKeys} />;

  if (!result) {
    return (
      <Screen footer={!user.safety.isPaused && <RestartButton />}>
        <SafetyBanner />
        <EmptyState
          icon={Sparkles}
          title="Nothing to compare for now"
          message="A scenario needs recent results, and a new habit that you can start."
        />
        {restrictedChanges}
      </Screen>
    );
  }

  return (
    <Screen title="What could change" subtitle={ESTIMATE_NOTICE}>
      <ScenarioSummaryCard result={result} />
      <FallRiskNotice />
      <Section title="Your goals, if you keep it up">
        {result.goals.map((comparison) => (
          <GoalComparisonCard key={comparison.goal.id} {...comparison} />
        ))}
      </Section>
      <Section title="The research, and your first step">
        {changeKeys
          .filter((changeKey) => !getChangeRestriction(changeKey, user))
          .map((changeKey) => (
            <BehaviorChangeCard key={changeKey} changeKey={changeKey} />
          ))}
      </Section>
      {restrictedChanges}
      <Text variant="secondary">{`These are average results from studies, so yours may differ. ${WELLNESS_NOTICE}`}</Text>
      <RestartButton />
    </Screen>
  );
}
