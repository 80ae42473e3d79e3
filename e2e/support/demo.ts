export const PASSWORD = 'demo-password-for-tests';

export const ACCOUNTS = { admin: 'admin@demo.example', dealer: 'dealer@demo.example' };

/** A demo account by its role, or any other account. */
export type Who = keyof typeof ACCOUNTS | { email: string; password: string };

export function credentials(who: Who): { email: string; password: string } {
  return typeof who === 'string' ? { email: ACCOUNTS[who], password: PASSWORD } : who;
}
