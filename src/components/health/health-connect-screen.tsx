import { useMutation, useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { METRIC_ICONS } from '@/components/icons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Notice } from '@/components/ui/notice';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { METRIC_LABELS } from '@/lib/content/labels';
import { HEALTH_METRICS } from '@/lib/content/taxonomy';
import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { connectHealthStore } from '@/lib/state/commands/health';
import { useAppState, useRuntime } from '@/lib/state/context';

interface HealthConnectScreenProps extends Pick<ScreenProps, 'step' | 'onBack'> {
  onDone: () => void;
}

export function HealthConnectScreen({
  onDone,
  ...screenProps
}: HealthConnectScreenProps): ReactNode {
  const runtime = useRuntime();
  const { health } = runtime.services;
  const isDenied = useAppState((state) => state.settings.healthConnection === 'denied');
  const availability =
    useQuery({ queryKey: ['healthAvailability'], queryFn: health.getAvailability }).data ??
    'available';
  const connect = useMutation({
    mutationFn: () => connectHealthStore(runtime),
    onSuccess: (isGranted) => {
      if (isGranted) onDone();
    },
  });

  const footer =
    availability === 'available' && !isDenied ? (
      <>
        <Button label="Connect" isBusy={connect.isPending} onPress={() => connect.mutate()} />
        <Button variant="text" label="Skip" onPress={onDone} />
      </>
    ) : (
      <Button label="Continue without it" onPress={onDone} />
    );

  return (
    <Screen
      {...screenProps}
      title="Add your health data?"
      subtitle={`It’s optional. With your permission, Spryway reads five things from ${health.storeName}.`}
      footer={footer}
    >
      {isDenied && (
        <Notice
          isAnnounced
          color="AtRisk"
          title="Permission wasn’t given"
          message="Spryway still works with your checks and check-ins. You can allow access at any time."
        >
          <Button
            variant="outline"
            label="Open system settings"
            onPress={() => ignoreRejection(health.openSettings())}
          />
        </Notice>
      )}
      {availability !== 'available' && (
        <Notice
          color="AtRisk"
          title={`${health.storeName} isn’t available`}
          message="Spryway still works with your checks and check-ins."
        />
      )}
      {connect.isError && (
        <Notice
          isAnnounced
          color="AtRisk"
          title="We couldn’t connect"
          message="Try again, or skip this and connect later in Settings."
        />
      )}
      <Card>
        {HEALTH_METRICS.map((metric) => (
          <CardHeader key={metric} {...METRIC_ICONS[metric]} title={METRIC_LABELS[metric]} />
        ))}
      </Card>
      <Notice
        icon={ShieldCheck}
        message="Spryway only reads. It never changes your health data, and nothing leaves this phone."
      />
    </Screen>
  );
}
