import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { HealthAvailability } from '@/lib/services/health/health-source';
import { useAppState, useServices } from '@/lib/state/context';

import { HealthSettingsButton } from './health-settings-button';

const FALLBACK_MESSAGE = 'Spryway still works with your checks and check-ins.';

/** Explains a missing store, an outdated store or a denied permission. Otherwise renders nothing. */
export function HealthAccessNotice({
  availability,
}: {
  availability: HealthAvailability;
}): ReactNode {
  const { storeName, permissionInstructions } = useServices().health;
  const isDenied = useAppState((state) => state.settings.healthConnection === 'denied');

  if (availability === 'unavailable')
    return (
      <Notice
        color="AtRisk"
        title={`${storeName} isn’t available on this device`}
        message={FALLBACK_MESSAGE}
      />
    );
  if (availability === 'updateRequired') {
    return (
      <Notice
        icon={Download}
        color="AtRisk"
        title={`${storeName} needs an update`}
        message="Install or update it for free, then come back here."
      >
        <HealthSettingsButton label={`Get ${storeName}`} />
      </Notice>
    );
  }
  if (!isDenied) return null;
  return (
    <Notice
      isAnnounced
      color="AtRisk"
      title="Access is turned off"
      message={`${FALLBACK_MESSAGE} You can allow access at any time. ${permissionInstructions}`}
    >
      <HealthSettingsButton />
    </Notice>
  );
}
