import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { useServices } from '@/lib/state/context';
import { useHealthAvailability, useHealthImport } from '@/lib/state/use-health';

import { HealthAccessNotice } from './health-access-notice';
import { HealthImportNotice } from './health-import-notice';
import { HealthSettingsButton } from './health-settings-button';
import { LatestDataList } from './latest-data-list';
import { ReadOnlyNotice } from './read-only-notice';

type HealthStatusScreenProps = Pick<ScreenProps, 'step' | 'onBack' | 'footer' | 'children'>;

/** Shown while `settings.healthConnection` is "connected". */
export function HealthStatusScreen({
  children,
  ...screenProps
}: HealthStatusScreenProps): ReactNode {
  const { storeName } = useServices().health;
  const availability = useHealthAvailability();
  const { data: result, isPending, isError, mutate: startImport } = useHealthImport();

  return (
    <Screen
      {...screenProps}
      title="Your health data"
      subtitle={`Connected to ${storeName}. It updates each time you open Spryway.`}
    >
      <HealthAccessNotice availability={availability} />
      {isError && (
        <Notice
          isAnnounced
          color="AtRisk"
          title="We couldn’t update your data"
          message="What you already have is safe. Tap Update now to try again."
        />
      )}
      {result && <HealthImportNotice result={result} />}
      <LatestDataList readableMetrics={result?.readableMetrics} isImporting={isPending} />
      {availability === 'available' && (
        <>
          <Button
            variant="tonal"
            icon={RefreshCw}
            label="Update now"
            isBusy={isPending}
            onPress={startImport}
          />
          <HealthSettingsButton />
        </>
      )}
      <ReadOnlyNotice />
      {children}
    </Screen>
  );
}
