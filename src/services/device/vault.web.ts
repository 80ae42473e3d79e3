import type { Vault } from './Device';
import { storage } from './storage';

const KEY = 'token';

/** A browser has no secure store. The content security policy keeps other scripts away from this one. */
export const vault: Vault = {
  read: async () => (await storage.read<string>([KEY]))[0] ?? null,
  write: (token) => storage.write({ [KEY]: token }),
  clear: () => storage.remove([KEY]),
};
