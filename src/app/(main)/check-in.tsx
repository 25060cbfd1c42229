import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { CheckInForm } from '@/components/check-in/check-in-form';
import { CheckInSaved } from '@/components/check-in/check-in-saved';

export default function CheckInScreen(): ReactNode {
  const [isSaved, setIsSaved] = useState(false);
  if (isSaved) return <CheckInSaved />;
  return (
    <CheckInForm
      onSaved={(hasSafetyEvent) =>
        hasSafetyEvent ? router.replace('/safety/emergency') : setIsSaved(true)
      }
    />
  );
}
