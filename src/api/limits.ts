/** Bounds that the form, the command line and the server all enforce. */
export const LIMITS = {
  firstYear: 1990,
  engineCc: { min: 50, max: 8000 },
  motorKw: { min: 1, max: 2000 },
  loanYears: { min: 1, max: 9 },
  /** Any one amount, in any currency. */
  maxAmount: '999999999999',
  maxDutyRatePct: 1000,
  /** A make, a model or the name of a cost. */
  nameLength: 80,
  namedCosts: 20,
  companyNameLength: 80,
  watchlistNameLength: 40,
  passwordLength: { min: 8, max: 200 },
  syncBatch: 200,
  imageBytes: 5 * 1024 * 1024,
  termsBytes: 10 * 1024 * 1024,
} as const;
