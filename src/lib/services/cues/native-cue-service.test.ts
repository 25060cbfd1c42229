import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createNativeCueService } from './native-cue-service';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) };
const flushPromises = () => new Promise(setImmediate);

let cues;

beforeEach(() => {
  jest.clearAllMocks();
  createAudioPlayer.mockReturnValue(player);
  cues = createNativeCueService();
});

it.each([
  ['speak', 'Go.'],
  ['playTone', 'start'],
])('%s overrides the silent switch', (method, argument) => {
  cues[method](argument);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it('speaks only the latest of two overlapping cues', async () => {
  cues.speak('Get ready.');
  cues.speak('Go.');
  await flushPromises();
  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Go.']);
});

it('plays a tone', async () => {
  cues.playTone('tick');
  await flushPromises();
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('cancels the cues that have not started when it is stopped', async () => {
  cues.speak('Go.');
  cues.playTone('start');
  cues.stop();
  await flushPromises();
  expect([...Speech.speak.mock.calls, ...player.play.mock.calls]).toEqual([]);
});
