import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { ReachedGoalCard } from '@/components/goals/reached-goal-card';
import { WeeklyPlanLink } from '@/components/plan/weekly-plan-link';
import { ReminderOffer } from '@/components/reminders/reminder-offer';
import { LowMoodCard } from '@/components/safety/low-mood-card';
import { FallRiskNotice } from '@/components/trajectory/fall-risk-notice';
import { HealthChangeCard } from '@/components/trends/health-change-card';
import { ListCard } from '@/components/ui/list-card';
import { CHECK_LABELS } from '@/lib/content/labels';
import { parseLocalDate } from '@/lib/domain/calendar';
import { findCurrentCheckIn, isCheckInDue } from '@/lib/domain/check-in';
import { listDueChecks } from '@/lib/domain/checks/check-rules';
import { capitalizeText, formatList } from '@/lib/domain/format';
import { useAppState, useUser } from '@/lib/state/context';

/** The secondary notices and prompts at the end of Home. */
export function FollowUpCards(): ReactNode {
  const user = useUser();
  const today = useAppState((state) => state.today);
  const { goals } = user.records;
  const dueLabels = listDueChecks(user, parseLocalDate(today)).map((type) =>
    CHECK_LABELS[type].toLowerCase(),
  );
  const isCheckInDone = findCurrentCheckIn(user) !== undefined;

  return (
    <>
      <LowMoodCard />
      {!user.safety.isPaused && <FallRiskNotice />}
      <HealthChangeCard />
      {dueLabels.length > 0 && (
        <ListCard
          highlighted
          icon={RotateCcw}
          title="Time for a retest"
          subtitle={capitalizeText(formatList(dueLabels))}
          onPress={() => router.navigate('/checks')}
        />
      )}
      {goals
        .filter(({ targetAge }) => targetAge <= user.evaluation.age)
        .map((goal) => (
          <ReachedGoalCard key={goal.id} goal={goal} />
        ))}
      <ReminderOffer />
      {!isCheckInDue(user) && (
        <ListCard
          icon={CalendarCheck}
          title="Weekly check-in"
          subtitle={isCheckInDone ? 'Done. Change your answers' : 'Due now. About 2 minutes'}
          onPress={() => router.navigate('/check-in')}
        />
      )}
      <WeeklyPlanLink />
    </>
  );
}
