import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { Text } from '@/components/ui/text';
import { Title } from '@/components/ui/title';
import { getCurrentTrial } from '@/lib/domain/checks/runner-state';
import { roundToDecimals } from '@/lib/domain/format';
import { useAppState, useServices } from '@/lib/state/context';
import { useLifecycleTransition } from '@/lib/state/use-lifecycle-transition';
import { useTheme } from '@/lib/theme/theme';

import type { RunnerStepProps } from './runner-step-props';
import { StopButton } from './stop-button';
import { LEAD_IN_SECONDS } from './timer-cues';
import { TrialIllustration } from './trial-illustration';
import { TrialTimer } from './trial-timer';

/** In a shorter window the illustration would push the timer out of view. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 800;

export function TimingStep({ state, dispatch, navigationBar }: RunnerStepProps): ReactNode {
  const { clock, MagicTapView } = useServices();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const spokenCuesEnabled = useAppState(({ settings }) => settings.spokenCuesEnabled);
  const [startTime] = useState(() => clock.getNow().getTime() + LEAD_IN_SECONDS * 1000);
  const { type } = state;
  const { title, instruction, durationSeconds } = getCurrentTrial(state);
  useLifecycleTransition('background', () => dispatch({ name: 'discard' }));

  /** A shortened chair stand has no valid count, so it is discarded. The lead-in has no result. */
  function endEarly(): void {
    const elapsedSeconds = roundToDecimals((clock.getNow().getTime() - startTime) / 1000, 1);
    if (type === 'chairStand') dispatch({ name: 'discard' });
    else if (elapsedSeconds < 0) return;
    else if (type === 'balance4') dispatch({ name: 'stageJudged', isPassed: false });
    else
      dispatch({ name: 'timerEnded', elapsedSeconds: Math.min(elapsedSeconds, durationSeconds) });
  }

  const timer = (
    <View style={styles.timer}>
      <TrialTimer
        startTime={startTime}
        durationSeconds={durationSeconds}
        isStopwatch={type === 'singleLeg'}
        onTimeUp={() => dispatch({ name: 'timerEnded', elapsedSeconds: durationSeconds })}
      />
    </View>
  );
  const footer = (
    <>
      {type === 'singleLeg' && (
        <Button label="My foot is down" onPress={endEarly} style={styles.largeButton} />
      )}
      {type === 'balance4' && (
        <Button
          variant="tonal"
          label="I moved or held on"
          onPress={endEarly}
          style={styles.largeButton}
        />
      )}
      <StopButton dispatch={dispatch} />
    </>
  );

  return (
    <MagicTapView onActivate={endEarly} style={styles.fill}>
      {isLargeText ? (
        // Only the essentials, so that the buttons stay within reach without scrolling.
        <ScreenFrame footer={footer}>
          <Title variant="headline" centered>
            {title}
          </Title>
          {timer}
        </ScreenFrame>
      ) : (
        <Screen {...navigationBar} title={title} subtitle={instruction} footer={footer}>
          {type === 'chairStand' && height >= ILLUSTRATION_MIN_WINDOW_HEIGHT && (
            <Card style={styles.illustration}>
              <TrialIllustration {...state} />
            </Card>
          )}
          {timer}
          <Row gap="sm" style={styles.cueStatus}>
            <Icon icon={spokenCuesEnabled ? Volume2 : VolumeX} />
            <Text color="textSecondary">{`Spoken cues are ${spokenCuesEnabled ? 'on' : 'off'}`}</Text>
          </Row>
        </Screen>
      )}
    </MagicTapView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  illustration: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  timer: { flexGrow: 1, justifyContent: 'center' },
  cueStatus: { justifyContent: 'center' },
  largeButton: { minHeight: 140 },
});
