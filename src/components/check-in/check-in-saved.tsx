import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { CompletionIllustration } from '@/components/illustrations/completion-illustration';
import { ReminderOffer } from '@/components/reminders/reminder-offer';
import { LowMoodCard } from '@/components/safety/low-mood-card';
import { Button } from '@/components/ui/button';
import { navigateBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Title } from '@/components/ui/title';

export function CheckInSaved(): ReactNode {
  return (
    <Screen footer={<Button label="Done" onPress={navigateBack} />}>
      <CompletionIllustration icon={Check} color="Strong" />
      <Title centered>Check-in saved</Title>
      <Text color="textSecondary" centered>
        Your scores are up to date. You can change these answers until Sunday night.
      </Text>
      <LowMoodCard />
      <ReminderOffer />
    </Screen>
  );
}
