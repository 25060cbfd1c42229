import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileScreen } from '@/components/profile/profile-screen';

export default function ProfileSettingsScreen(): ReactNode {
  return (
    <ProfileScreen
      title="Your profile"
      submitLabel="Save"
      onSaved={() => router.dismissTo('/settings')}
    />
  );
}
