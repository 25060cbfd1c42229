import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { isCheckInDue } from '@/lib/domain/check-in';
import { findNextAssessmentStep } from '@/lib/domain/checks/assessment';
import { useUser } from '@/lib/state/context';

/** Home's first banner: a due check-in, or else the unfinished first assessment. */
export function PrimaryPrompt(): ReactNode {
  const user = useUser();
  if (isCheckInDue(user)) {
    return (
      <ListCard
        highlighted
        icon={CalendarCheck}
        title="Your check-in is due"
        subtitle="Six questions, 2 minutes"
        onPress={() => router.navigate('/check-in')}
      />
    );
  }
  if (user.records.settings.assessmentCompletedAt !== null) return null;

  const nextStep = findNextAssessmentStep(user);
  const pendingSubtitle =
    nextStep === 'limitations' ? 'Start here. About 10 minutes' : 'Pick up where you left off';
  return (
    <ListCard
      highlighted
      icon={Compass}
      title="Your first assessment"
      subtitle={nextStep ? pendingSubtitle : 'Your results are ready'}
      onPress={() => router.navigate('/assessment')}
    />
  );
}
