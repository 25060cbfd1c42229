import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { UpgradeButton } from '@/components/billing/upgrade-button';
import { FallRiskNotice } from '@/components/trajectory/fall-risk-notice';
import { GoalTrajectoryCard } from '@/components/trajectory/goal-trajectory-card';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import { TabScreen } from '@/components/ui/tab-screen';
import { TwoPanes } from '@/components/ui/two-panes';
import { ESTIMATE_NOTICE } from '@/lib/domain/explanations/trajectory-text';
import { getTrajectoryRows } from '@/lib/domain/scoring/trajectory';
import { useAppState, useUser } from '@/lib/state/context';

export default function TrajectoryScreen(): ReactNode {
  const { trajectories, age } = useUser().evaluation;
  const canSeeAllDecades = useAppState((state) => state.access.allDecades);
  const rows = getTrajectoryRows(
    trajectories.flatMap(({ projection }) => projection?.points ?? []),
    age,
    canSeeAllDecades,
  );
  const [firstCard, ...otherCards] = trajectories.map((trajectory) => (
    <GoalTrajectoryCard key={trajectory.goal.id} {...trajectory} />
  ));

  return (
    <TabScreen title="Trajectory" subtitle={ESTIMATE_NOTICE}>
      <FallRiskNotice />
      <TwoPanes
        start={
          <>
            {firstCard}
            {rows.some(({ point }) => point === null) && (
              <UpgradeButton feature="allDecades" label="See every decade" />
            )}
            <Button
              variant="outline"
              icon={Sparkles}
              label="What if I changed a habit?"
              onPress={() => router.navigate('/scenario')}
            />
          </>
        }
        end={
          <>
            {otherCards}
            <ListCard
              icon={Flag}
              title="Your goals"
              subtitle="Add, change or reorder"
              onPress={() => router.navigate('/settings/goals')}
            />
            <ListCard
              icon={BookOpen}
              color="recovery"
              title="How we estimate this"
              subtitle="Formulas and research"
              onPress={() => router.navigate('/sources')}
            />
          </>
        }
      />
    </TabScreen>
  );
}
