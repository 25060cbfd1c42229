import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useScreenReaderEnabled } from '@/components/speech/use-screen-reader-enabled';
import type { Timestamp } from '@/lib/domain/calendar';
import { useAppState, useServices } from '@/lib/state/context';

import { getTimerCue, LEAD_IN_SECONDS } from './timer-cues';
import { TimerDial } from './timer-dial';

const POLL_INTERVAL_MS = 50;

interface TrialTimerProps {
  /** When the lead-in ends. */
  startTime: Timestamp;
  durationSeconds: number;
  /** Counts up instead of down. */
  isStopwatch: boolean;
  onTimeUp: () => void;
}

/** Shows the time, plays the cues and keeps the screen awake for as long as it is mounted. */
export function TrialTimer({
  startTime,
  durationSeconds,
  isStopwatch,
  onTimeUp,
}: TrialTimerProps): ReactNode {
  const { clock, cues, playHaptic, screenReader, setKeepAwake } = useServices();
  const spokenCuesEnabled = useAppState((state) => state.settings.spokenCuesEnabled);
  const isScreenReaderEnabled = useScreenReaderEnabled();
  const [second, setSecond] = useState(-LEAD_IN_SECONDS);

  const handleSecond = useEffectEvent((nextSecond: number) => {
    const { tone, haptic, speech } = getTimerCue(nextSecond, durationSeconds, isStopwatch);
    if (tone) cues.playTone(tone);
    if (haptic) playHaptic(haptic);
    if (speech && isScreenReaderEnabled) screenReader.announce(speech);
    else if (speech && spokenCuesEnabled) cues.speak(speech);
    setSecond(nextSecond);
    if (nextSecond === durationSeconds) onTimeUp();
  });

  useEffect(() => {
    let lastSecond: number | undefined;
    const interval = setInterval(() => {
      const nextSecond = Math.min(
        durationSeconds,
        Math.floor((clock.getNow().getTime() - startTime) / 1000),
      );
      if (nextSecond === lastSecond) return;
      lastSecond = nextSecond;
      handleSecond(nextSecond);
    }, POLL_INTERVAL_MS);
    setKeepAwake(true);
    return () => {
      clearInterval(interval);
      setKeepAwake(false);
      // The cue for "time is up" plays on after the timer unmounts.
      if (lastSecond !== durationSeconds) cues.stop();
    };
  }, [clock, cues, durationSeconds, setKeepAwake, startTime]);

  if (second < 0)
    return (
      <TimerDial
        seconds={-second}
        caption="to get ready"
        fraction={-second / LEAD_IN_SECONDS}
        color="OnTrack"
      />
    );
  const seconds = isStopwatch ? second : durationSeconds - second;
  return (
    <TimerDial
      seconds={seconds}
      caption={isStopwatch ? 'seconds' : 'seconds left'}
      fraction={seconds / durationSeconds}
      color="primary"
    />
  );
}
