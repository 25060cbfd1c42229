import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HealthConnectScreen } from '@/components/health/health-connect-screen';
import { HealthStatusScreen } from '@/components/health/health-status-screen';
import { Button } from '@/components/ui/button';
import { completeSetup } from '@/lib/state/commands/setup';
import { useAppState } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

export default function HealthSetupScreen(): ReactNode {
  const isConnected = useAppState((state) => state.settings.healthConnection === 'connected');
  const finishSetup = useCommand(completeSetup);
  const navigationProps = {
    step: { number: 3, count: 3 },
    onBack: () => router.dismissTo('/setup/goals'),
  };

  return isConnected ? (
    <HealthStatusScreen
      {...navigationProps}
      footer={<Button label="Continue" onPress={finishSetup} />}
    />
  ) : (
    <HealthConnectScreen {...navigationProps} onSkip={finishSetup} />
  );
}
