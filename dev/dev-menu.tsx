import { addDays } from 'date-fns/addDays';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useAppState, useRuntime } from '@/lib/state/context';
import { refreshAppState } from '@/lib/state/runtime';

import type { DevSetup } from './dev-services';
import { getFakeModes, listModalFakes, setFakeModes } from './fake-modes';
import { loadSampleUser } from './samples/load-sample-user';
import { resetInstall } from './samples/reset-install';
import { SAMPLE_USERS, type SampleUser } from './samples/sample-users';

const CLOCK_STEPS = [
  { value: -7, label: '−1 week' },
  { value: 1, label: '+1 day' },
  { value: 7, label: '+1 week' },
  { value: 28, label: '+4 weeks' },
  { value: 365, label: '+1 year' },
  { value: 0, label: 'Real time' },
];
/** Lets the loading state render before the synchronous load blocks the thread. */
const RENDER_DELAY_MS = 50;

function DevMenuSheet({
  setup: { services, persistState },
  onClose,
}: {
  setup: DevSetup;
  onClose: () => void;
}): ReactNode {
  const runtime = useRuntime();
  const today = useAppState((state) => state.today);
  const [modes, setModes] = useState(() => getFakeModes(services));
  const [isLoading, setIsLoading] = useState(false);

  function loadSample(sample: SampleUser | null): void {
    setIsLoading(true);
    setTimeout(() => {
      if (sample) loadSampleUser(runtime, services, sample);
      else resetInstall(runtime, services, false);
      onClose();
    }, RENDER_DELAY_MS);
  }

  function moveClock(dayCount: number): void {
    services.clock.setNow(dayCount === 0 ? new Date() : addDays(services.clock.getNow(), dayCount));
    refreshAppState(runtime);
  }

  function changeMode(name: string, mode: string): void {
    setFakeModes(services, { [name]: mode });
    setModes(getFakeModes(services));
    void persistState();
  }

  return (
    <Sheet title="Dev menu" onClose={onClose}>
      {isLoading && <LoadingState message="Replaying the history through the real commands" />}
      <Section title="Load a sample user">
        <Button variant="outline" label="Fresh install" onPress={() => loadSample(null)} />
        {Object.values(SAMPLE_USERS).map((sample) => (
          <Button
            key={sample.label}
            variant="tonal"
            label={sample.label}
            onPress={() => loadSample(sample)}
          />
        ))}
      </Section>
      <Section title="Move the clock" detail={today}>
        <SegmentedControl
          label="Clock step"
          options={CLOCK_STEPS}
          value={undefined}
          onChange={moveClock}
        />
      </Section>
      {listModalFakes(services).map(([name, fake]) => (
        <Section key={name} title={`Fake: ${name}`}>
          <SegmentedControl
            label={name}
            options={fake.modes.map((mode) => ({ value: mode, label: mode }))}
            value={modes[name]}
            onChange={(mode) => changeMode(name, mode)}
          />
        </Section>
      ))}
    </Sheet>
  );
}

/** A tab in the right gutter, where no control of the app is, that opens the dev menu. */
export function DevMenu({ setup }: { setup: DevSetup }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text allowFontScaling={false} style={styles.tabText}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
      {isOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <DevMenuSheet setup={setup} onClose={() => setIsOpen(false)} />
        </SafeAreaProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 15,
    paddingVertical: 8,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: '#444',
  },
  tabText: { color: '#FFF', fontSize: 10, textAlign: 'center' },
});
