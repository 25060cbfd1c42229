import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** Hermes has no global `crypto`, so nanoid takes its random bytes from expo-crypto. */
export const createId = customRandom(urlAlphabet, 21, (size) =>
  getRandomValues(new Uint8Array(size)),
);
