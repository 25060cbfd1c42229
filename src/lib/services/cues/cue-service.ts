export type Tone = 'tick' | 'start' | 'end';

/** Speech and tones that stay audible in silent mode. Every call is best-effort. */
export interface CueService {
  /** Replaces any speech in progress. Calls `onEnd` when this speech ends for any reason. */
  speak: (text: string, onEnd?: () => void) => void;
  playTone: (tone: Tone) => void;
  /** Ends speech and tones. */
  stop: () => void;
}
