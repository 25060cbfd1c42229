import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HealthConnectScreen } from '@/components/health/health-connect-screen';
import { completeSetup } from '@/lib/state/commands/setup';
import { useCommand } from '@/lib/state/use-command';

export default function HealthSetupScreen(): ReactNode {
  const finishSetup = useCommand(completeSetup);
  return (
    <HealthConnectScreen
      step={{ number: 3, count: 3 }}
      onBack={() => router.dismissTo('/setup/goals')}
      onDone={() => finishSetup()}
    />
  );
}
