import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PrivacySection } from '@/components/privacy/privacy-section';
import { PrivacySummaryCard } from '@/components/privacy/privacy-summary-card';
import { CONTROL_TOPICS, STORAGE_TOPICS } from '@/components/privacy/privacy-topics';
import { Screen } from '@/components/ui/screen';
import { TwoPanes } from '@/components/ui/two-panes';
import { useAppState } from '@/lib/state/context';

/** Outside both route groups, because Health Connect can open it before setup is complete. */
export default function PrivacyScreen(): ReactNode {
  const isSetupComplete = useAppState((state) => state.user !== null);

  function closeScreen(): void {
    if (router.canGoBack()) router.back();
    else router.replace(isSetupComplete ? '/' : '/welcome');
  }

  return (
    <Screen title="Privacy" onBack={closeScreen}>
      <PrivacySummaryCard />
      <TwoPanes
        start={<PrivacySection title="What is stored" topics={STORAGE_TOPICS} />}
        end={<PrivacySection title="You are in control" topics={CONTROL_TOPICS} />}
      />
    </Screen>
  );
}
