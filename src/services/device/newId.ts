import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** Hermes has no `crypto`, so nanoid is given the system's random bytes. */
export const newId: () => string = customRandom(urlAlphabet, 21, getRandomBytes);
