import type { ReactNode } from 'react';

import { DisconnectButton } from '@/components/health/disconnect-button';
import { HealthConnectScreen } from '@/components/health/health-connect-screen';
import { HealthStatusScreen } from '@/components/health/health-status-screen';
import { useAppState } from '@/lib/state/context';

export default function HealthSettingsScreen(): ReactNode {
  const isConnected = useAppState((state) => state.settings.healthConnection === 'connected');
  if (!isConnected) return <HealthConnectScreen />;
  return (
    <HealthStatusScreen>
      <DisconnectButton />
    </HealthStatusScreen>
  );
}
