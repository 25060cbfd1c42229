import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { UpgradeButton } from '@/components/billing/upgrade-button';
import { DOMAIN_ICONS } from '@/components/icons';
import { SafetyBanner } from '@/components/safety/safety-banner';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { OptionCard } from '@/components/ui/option-card';
import { Screen } from '@/components/ui/screen';
import {
  BEHAVIOR_CHANGE_KEYS,
  BEHAVIOR_CHANGES,
  type BehaviorChangeKey,
} from '@/lib/content/behavior-changes';
import { toggleItem } from '@/lib/domain/collections';
import { describePriority } from '@/lib/domain/explanations/action-text';
import { getChangeRestriction } from '@/lib/domain/scenario/change-restrictions';
import { runScenario } from '@/lib/state/commands/scenario';
import { useAppState, useUser } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

import { RestrictedChanges } from './restricted-changes';
import { TrialNotice } from './trial-notice';

const SUBMIT_LABEL = 'See what changes';

function SubmitButton({ changeKeys }: { changeKeys: BehaviorChangeKey[] }): ReactNode {
  const hasAccess = useAppState((state) => state.access.scenario);
  const executeScenario = useCommand(runScenario);
  const isPro = useAppState((state) => state.isPro);
  const { goals } = useUser().records;
  const [showsError, setShowsError] = useState(false);
  const helpsGoal = changeKeys.some((key) =>
    goals.some(({ linkedDomains }) => linkedDomains.includes(BEHAVIOR_CHANGES[key].domain)),
  );
  const isValid = isPro ? changeKeys.length > 0 : helpsGoal;
  if (!hasAccess) return <UpgradeButton feature="scenario" label={SUBMIT_LABEL} />;

  function submitScenario(): void {
    setShowsError(!isValid);
    if (isValid && executeScenario(changeKeys).ok)
      router.navigate(`/scenario/result?changes=${changeKeys.join(',')}`);
  }

  return (
    <>
      {showsError && !isValid && (
        <ErrorText
          message={
            changeKeys.length === 0
              ? 'Pick at least one habit.'
              : 'To make your free try count, add a habit that helps one of your goals.'
          }
        />
      )}
      <Button label={SUBMIT_LABEL} onPress={submitScenario} />
    </>
  );
}

export function ScenarioPicker(): ReactNode {
  const user = useUser();
  const [selectedKeys, setSelectedKeys] = useState<BehaviorChangeKey[]>([]);
  const availableKeys = BEHAVIOR_CHANGE_KEYS.filter((key) => !getChangeRestriction(key, user));
  const hasOptions = availableKeys.length > 0;
  const changeKeys = availableKeys.filter((key) => selectedKeys.includes(key));

  return (
    <Screen
      title="What if you tried…"
      subtitle={
        hasOptions
          ? 'Pick one or more habits to see where they could take you.'
          : 'We have no new habit to estimate for you right now.'
      }
      footer={hasOptions && <SubmitButton changeKeys={changeKeys} />}
    >
      <SafetyBanner />
      <TrialNotice />
      {availableKeys.map((key) => {
        const { title, domain } = BEHAVIOR_CHANGES[key];
        return (
          <OptionCard
            key={key}
            role="checkbox"
            {...DOMAIN_ICONS[domain]}
            title={title}
            subtitle={describePriority(domain, user.records.goals)}
            isSelected={selectedKeys.includes(key)}
            onPress={() => setSelectedKeys(toggleItem(selectedKeys, key))}
          />
        );
      })}
      <RestrictedChanges title="Other habits" changeKeys={BEHAVIOR_CHANGE_KEYS} />
    </Screen>
  );
}
