import type { Tone } from '@/lib/services/cues/cue-service';
import type { HapticPattern } from '@/lib/services/device/device-services';

export const LEAD_IN_SECONDS = 5;

export interface TimerCue {
  tone?: Tone;
  haptic?: HapticPattern;
  speech?: string;
}

/** Returns the cue at whole `second` of a trial. The seconds of the lead-in are negative. */
export function getTimerCue(
  second: number,
  durationSeconds: number,
  isStopwatch: boolean,
): TimerCue {
  if (second === -LEAD_IN_SECONDS) return { speech: 'Get ready.' };
  if (second < -3) return {};
  if (second < 0) return { tone: 'tick', haptic: 'selection' };
  if (second === 0) return { tone: 'start', haptic: 'impact', speech: 'Go.' };
  if (second >= durationSeconds)
    return { tone: 'end', haptic: 'success', speech: 'Stop. Time is up.' };
  if (isStopwatch) return second % 15 === 0 ? { speech: `${second} seconds.` } : {};
  // No number is spoken during a countdown, because the user may be counting stands.
  return second === durationSeconds / 2 ? { speech: 'Halfway.' } : {};
}
