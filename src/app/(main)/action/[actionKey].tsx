import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { ActionDetail } from '@/components/actions/action-detail';
import { SafetyBanner } from '@/components/safety/safety-banner';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateHome } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/screen';
import { ACTIONS } from '@/lib/content/actions/action-library';
import { isActionAllowed } from '@/lib/domain/safety/eligibility';
import { useUser } from '@/lib/state/context';

export default function ActionScreen(): ReactNode {
  const { actionKey, swapped } = useLocalSearchParams();
  const { eligibility, safety } = useUser();
  const definition = ACTIONS.find(({ key }) => key === actionKey);
  if (!definition) return <NotFoundScreen />;
  if (isActionAllowed(definition, eligibility))
    return (
      <ActionDetail key={definition.key} definition={definition} isSwap={swapped === 'true'} />
    );

  return (
    <Screen
      footer={<Button variant="tonal" label="See what to do this week" onPress={navigateHome} />}
    >
      {safety.isPaused ? (
        <SafetyBanner />
      ) : (
        <EmptyState
          icon={ShieldCheck}
          title="Not this one for now"
          message="We only show exercise that fits your checks, your aches and your safety answers."
        />
      )}
    </Screen>
  );
}
