import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileScreen } from '@/components/profile/profile-screen';

export default function ProfileSetupScreen(): ReactNode {
  return (
    <ProfileScreen
      title="A little about you"
      step={{ number: 1, count: 3 }}
      submitLabel="Continue"
      onBack={() => router.dismissTo('/welcome')}
      onSaved={() => router.navigate('/setup/goals')}
    />
  );
}
