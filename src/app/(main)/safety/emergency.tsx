import type { ReactNode } from 'react';

import { CallButton } from '@/components/safety/call-button';
import { EmergencySignsList } from '@/components/safety/emergency-signs-list';
import { Button } from '@/components/ui/button';
import { navigateHome } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/screen';
import { useUser } from '@/lib/state/context';

export default function EmergencyScreen(): ReactNode {
  const { activeEvents } = useUser().safety;
  return (
    <Screen
      title="When to get help right away"
      subtitle="Call now if any of these is true."
      footer={<Button variant="outline" label="None of these is true" onPress={navigateHome} />}
    >
      <CallButton line="emergency" />
      <EmergencySignsList reportedTriggers={activeEvents.map(({ trigger }) => trigger).reverse()} />
    </Screen>
  );
}
