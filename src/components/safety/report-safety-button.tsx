import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

export function ReportSafetyButton(): ReactNode {
  return (
    <Button
      variant="text"
      icon={ShieldAlert}
      label="I fell or feel unwell"
      onPress={() => router.navigate('/safety/report')}
    />
  );
}
