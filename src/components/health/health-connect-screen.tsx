import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import type { HealthMetric } from '@/lib/content/taxonomy';
import { connectHealthStore } from '@/lib/state/commands/health';
import { useAppState, useRuntime } from '@/lib/state/context';
import { useHealthAvailability } from '@/lib/state/use-health';

import { HealthAccessNotice } from './health-access-notice';
import { HealthMetricList } from './health-metric-list';
import { ReadOnlyNotice } from './read-only-notice';

const METRIC_PURPOSES: Record<HealthMetric, string> = {
  steps: 'For walking and endurance',
  walkSpeed: 'For walking',
  sleepMin: 'For recovery',
  restingHr: 'For recovery',
  flights: 'For everyday activity',
};

interface HealthConnectScreenProps extends Pick<ScreenProps, 'step' | 'onBack'> {
  /** Adds a button that continues without a connection. */
  onSkip?: () => void;
}

/** Shown while `settings.healthConnection` is "disconnected" or "denied". */
export function HealthConnectScreen({
  onSkip,
  ...screenProps
}: HealthConnectScreenProps): ReactNode {
  const runtime = useRuntime();
  const isDenied = useAppState((state) => state.settings.healthConnection === 'denied');
  const availability = useHealthAvailability();
  const scrollRef = useRef<ScrollView>(null);
  const connection = useMutation({
    mutationFn: () => connectHealthStore(runtime),
    // At large text sizes, the notice about the outcome is several screens above the button.
    onSettled: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
  });
  const isAvailable = availability === 'available';
  const isBlocked = isDenied || !isAvailable;

  const connectButton = isAvailable ? (
    <Button
      variant={isDenied ? 'text' : 'primary'}
      label={isDenied ? 'Ask me again' : 'Connect'}
      isBusy={connection.isPending}
      onPress={connection.mutate}
    />
  ) : undefined;
  const footer = onSkip ? (
    <>
      {isBlocked && <Button label="Continue without it" onPress={onSkip} />}
      {connectButton}
      {!isBlocked && <Button variant="text" label="Skip" onPress={onSkip} />}
    </>
  ) : (
    connectButton
  );

  return (
    <Screen
      {...screenProps}
      title="Add your health data?"
      subtitle={`It’s optional. If you allow it, Spryway reads five things from ${runtime.services.health.storeName}.`}
      footer={footer}
      scrollRef={scrollRef}
    >
      <HealthAccessNotice availability={availability} />
      {connection.isError && (
        <Notice
          isAnnounced
          color="AtRisk"
          title="We couldn’t connect"
          message="Please try again. Spryway also works without it."
        />
      )}
      <HealthMetricList descriptions={METRIC_PURPOSES} />
      <ReadOnlyNotice />
    </Screen>
  );
}
