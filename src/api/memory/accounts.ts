/** The accounts that the in-memory backend and the test server start with: two organisations, each with both roles. */
export const ACCOUNTS = {
  admin: {
    organisation: 'First Motors',
    role: 'admin',
    email: 'admin@first.example',
    displayName: 'First Admin',
  },
  dealer: {
    organisation: 'First Motors',
    role: 'dealer',
    email: 'dealer@first.example',
    displayName: 'First Dealer',
  },
  otherAdmin: {
    organisation: 'Other Motors',
    role: 'admin',
    email: 'admin@other.example',
    displayName: 'Other Admin',
  },
  otherDealer: {
    organisation: 'Other Motors',
    role: 'dealer',
    email: 'dealer@other.example',
    displayName: 'Other Dealer',
  },
} as const;

export const PASSWORD = 'test-password';
