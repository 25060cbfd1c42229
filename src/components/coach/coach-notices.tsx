import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { UpgradeButton } from '@/components/billing/upgrade-button';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { ListCard } from '@/components/ui/list-card';
import { navigateToAction } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { addLocalDays } from '@/lib/domain/calendar';
import { FREE_WEEKLY_MESSAGE_COUNT } from '@/lib/domain/coach/quota';
import { formatDate } from '@/lib/domain/format';
import { useUser } from '@/lib/state/context';

export function CoachIntroduction(): ReactNode {
  return (
    <Card tint="primary">
      <CardHeader
        icon={MessageCircleHeart}
        title="What’s on your mind?"
        subtitle="It stays on this phone"
      />
      <Text>
        I answer from your own goals and results, and show you the research. I’m not a doctor, so I
        don’t give medical advice.
      </Text>
    </Card>
  );
}

/** Earlier replies can name an exercise, so the pause is stated under them. */
export function PauseNotice(): ReactNode {
  if (!useUser().safety.isPaused) return null;
  return (
    <ListCard
      highlighted
      icon={ShieldAlert}
      color="critical"
      title="Exercise is paused"
      subtitle="See what to tell your doctor"
      onPress={() => navigateToAction(DOCTOR_ACTION_KEY)}
    />
  );
}

export function QuotaNotice(): ReactNode {
  const resetDate = formatDate(addLocalDays(useUser().weekStart, 7), 'weekdayMonthDay');
  return (
    <Notice
      icon={CalendarClock}
      title="That’s all for this week"
      message={`You get ${FREE_WEEKLY_MESSAGE_COUNT} more questions on ${resetDate}. With Spryway Pro, there is no limit.`}
    >
      <UpgradeButton feature="unlimitedCoach" label="Get unlimited questions" />
    </Notice>
  );
}
