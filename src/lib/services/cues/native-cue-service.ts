import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { ignoreRejection } from '@/lib/services/ignore-rejection';
import endTone from '@assets/sounds/end.wav';
import startTone from '@assets/sounds/start.wav';
import tickTone from '@assets/sounds/tick.wav';

import type { CueService, Tone } from './cue-service';

const TONE_ASSETS: Record<Tone, number> = { tick: tickTone, start: startTone, end: endTone };
const SPEECH_RATE = 0.92;

/** Speech uses the app's audio session, so this mode overrides the iOS silent switch for it too. */
function enableSilentModePlayback(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

export function createNativeCueService(): CueService {
  const players: Partial<Record<Tone, AudioPlayer>> = {};
  // Each call awaits the native side before it plays; the ids cancel calls that are still waiting.
  let latestSpeechId = 0;
  let latestToneId = 0;

  async function startSpeech(text: string, onEnd: () => void): Promise<void> {
    const speechId = ++latestSpeechId;
    await Promise.all([enableSilentModePlayback(), Speech.stop()]);
    if (speechId === latestSpeechId) {
      Speech.speak(text, {
        language: 'en-US',
        rate: SPEECH_RATE,
        onDone: onEnd,
        onStopped: onEnd,
        onError: onEnd,
      });
    } else {
      onEnd();
    }
  }

  async function startTone(tone: Tone): Promise<void> {
    const toneId = ++latestToneId;
    // Without keepAudioSessionActive, the end of a tone would cut off the speech that overlaps it.
    const player = (players[tone] ??= createAudioPlayer(TONE_ASSETS[tone], {
      keepAudioSessionActive: true,
    }));
    await Promise.all([enableSilentModePlayback(), player.seekTo(0)]);
    if (toneId === latestToneId) player.play();
  }

  return {
    speak: (text, onEnd = () => undefined) => {
      startSpeech(text, onEnd).catch(onEnd);
    },
    playTone: (tone) => ignoreRejection(startTone(tone)),
    stop: () => {
      latestSpeechId += 1;
      latestToneId += 1;
      ignoreRejection(Speech.stop());
      for (const player of Object.values(players)) player.pause();
    },
  };
}
