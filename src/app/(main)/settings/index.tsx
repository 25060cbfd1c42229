import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Bandage from 'lucide-react-native/icons/bandage';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { DeleteDataButton } from '@/components/settings/delete-data-button';
import { DisplaySection } from '@/components/settings/display-section';
import { ListCard } from '@/components/ui/list-card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { LIMITATION_LABELS, WELLNESS_NOTICE } from '@/lib/content/labels';
import { WEEKDAY_NAMES } from '@/lib/domain/calendar';
import type { HealthConnectionState } from '@/lib/domain/entities';
import { formatCount } from '@/lib/domain/format';
import { useAppState, useUser } from '@/lib/state/context';

const HEALTH_CONNECTION_LABELS: Record<HealthConnectionState, string> = {
  connected: 'Connected',
  disconnected: 'Not connected',
  denied: 'Permission not given',
};

export default function SettingsScreen(): ReactNode {
  const { records, eligibility } = useUser();
  const isPro = useAppState((state) => state.isPro);
  const { reminder, healthConnection } = records.settings;
  const limitationsText = eligibility.limitations
    .map((limitation) => LIMITATION_LABELS[limitation])
    .join(', ');

  return (
    <Screen title="Settings">
      <Section title="About you">
        <ListCard
          icon={UserRound}
          color="balance"
          title="Profile"
          subtitle={`Born in ${records.profile.birthYear}`}
          onPress={() => router.navigate('/settings/profile')}
        />
        <ListCard
          icon={Flag}
          title="Goals"
          subtitle={formatCount(records.goals.length, 'goal')}
          onPress={() => router.navigate('/settings/goals')}
        />
        <ListCard
          icon={Bandage}
          color="mind"
          title="Aches and aids"
          subtitle={limitationsText || 'None'}
          onPress={() => router.navigate('/limitations')}
        />
      </Section>
      <Section title="This phone">
        <ListCard
          icon={HeartPulse}
          color="endurance"
          title="Health data"
          subtitle={HEALTH_CONNECTION_LABELS[healthConnection]}
          onPress={() => router.navigate('/settings/health')}
        />
        <ListCard
          icon={Bell}
          color="connection"
          title="Check-in reminder"
          subtitle={reminder ? `Every ${WEEKDAY_NAMES[reminder.weekday]}` : 'Off'}
          onPress={() => router.navigate('/settings/reminder')}
        />
        <ListCard
          icon={Sparkles}
          title="Subscription"
          subtitle={isPro ? 'Spryway Pro' : 'Free plan'}
          onPress={() => router.navigate('/settings/subscription')}
        />
      </Section>
      <DisplaySection />
      <Section title="Your data">
        <ListCard
          icon={ShieldCheck}
          color="walking"
          title="Privacy"
          subtitle="What is stored, and where"
          onPress={() => router.navigate('/privacy')}
        />
        <ListCard
          icon={Archive}
          color="mind"
          title="Backup"
          subtitle="Move to a new phone"
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListCard
          icon={BookOpen}
          color="recovery"
          title="Sources"
          subtitle="Formulas and research"
          onPress={() => router.navigate('/sources')}
        />
        <DeleteDataButton />
      </Section>
      <Text variant="secondary" centered>
        {WELLNESS_NOTICE}
      </Text>
    </Screen>
  );
}
