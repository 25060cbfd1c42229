import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { getActionIcon, METRIC_ICONS } from '@/components/icons';
import { ListCard } from '@/components/ui/list-card';
import { navigateToAction } from '@/components/ui/navigation';
import { Section } from '@/components/ui/section';
import { getAction } from '@/lib/content/actions/action-library';
import { CHECK_LABELS } from '@/lib/content/labels';
import { formatActionSchedule } from '@/lib/domain/explanations/action-text';
import { capitalizeText, formatList } from '@/lib/domain/format';
import { getNextSteps } from '@/lib/domain/reports/next-steps';
import { useAppState, useUser } from '@/lib/state/context';

export function NextStepsSection(): ReactNode {
  const user = useUser();
  const today = useAppState((state) => state.today);
  const { actionKeys, needsCheckIn, checkTypes } = getNextSteps(user, user.actions, today);
  const checkNames = checkTypes.map((type) => CHECK_LABELS[type].toLowerCase());

  return (
    <Section title="What’s next">
      {actionKeys.map(getAction).map((action) => (
        <ListCard
          key={action.key}
          highlighted
          {...getActionIcon(action)}
          title={action.title}
          subtitle={`This week: ${formatActionSchedule(action)}`}
          onPress={() => navigateToAction(action.key)}
        />
      ))}
      {needsCheckIn && (
        <ListCard
          icon={CalendarCheck}
          title="Weekly check-in"
          subtitle="About 2 minutes"
          onPress={() => router.navigate('/check-in')}
        />
      )}
      {checkNames.length > 0 && (
        <ListCard
          {...METRIC_ICONS.chairStand}
          title="Do an ability check"
          subtitle={capitalizeText(formatList(checkNames))}
          onPress={() => router.navigate('/checks')}
        />
      )}
      {actionKeys.length === 0 && !needsCheckIn && checkNames.length === 0 && (
        <ListCard
          icon={CircleCheck}
          color="Strong"
          title="You’re all caught up"
          subtitle="A new week starts on Monday."
        />
      )}
    </Section>
  );
}
