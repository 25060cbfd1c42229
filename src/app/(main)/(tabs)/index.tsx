import type { ReactNode } from 'react';

import { ActionsSection } from '@/components/home/actions-section';
import { FollowUpCards } from '@/components/home/follow-up-cards';
import { OutlookCard } from '@/components/home/outlook-card';
import { PrimaryPrompt } from '@/components/home/primary-prompt';
import { PrioritySection } from '@/components/home/priority-section';
import { ReportSafetyButton } from '@/components/safety/report-safety-button';
import { SafetyBanner } from '@/components/safety/safety-banner';
import { TabScreen } from '@/components/ui/tab-screen';
import { TwoPanes } from '@/components/ui/two-panes';
import { formatDate } from '@/lib/domain/format';
import { useAppState, useUser } from '@/lib/state/context';
import { useTheme } from '@/lib/theme/theme';

export default function HomeScreen(): ReactNode {
  const today = useAppState((state) => state.today);
  const dayPeriod = useAppState((state) => state.dayPeriod);
  const { isLargeText } = useTheme();
  const { isPaused } = useUser().safety;

  return (
    <TabScreen title={`Good ${dayPeriod}`} subtitle={formatDate(today, 'weekdayMonthDay')}>
      {/* Under the actions, it would be several screens down at large text sizes. */}
      {isLargeText && <ReportSafetyButton />}
      {isPaused ? (
        <TwoPanes
          start={
            <>
              <SafetyBanner />
              <ActionsSection />
              {!isLargeText && <ReportSafetyButton />}
            </>
          }
          end={
            <>
              <PrimaryPrompt />
              <OutlookCard />
              <FollowUpCards />
            </>
          }
        />
      ) : (
        <TwoPanes
          start={
            <>
              <PrimaryPrompt />
              <OutlookCard />
              <PrioritySection />
            </>
          }
          end={
            <>
              <ActionsSection />
              {!isLargeText && <ReportSafetyButton />}
              <SafetyBanner />
              <FollowUpCards />
            </>
          }
        />
      )}
    </TabScreen>
  );
}
