import type { BandTerms } from '../../api/bands/shapes';

/** Invented fees that a new organisation starts with, for its admin to replace. */
// prettier-ignore
export const STARTER_BANDS: readonly BandTerms[] = [
  { market: 'JP', minPrice: '0', maxPrice: '2000000', freight: '120000', insurance: '0', dutyRatePct: '30', localTaxes: true },
  { market: 'JP', minPrice: '2000000', maxPrice: '5000000', freight: '150000', insurance: '0', dutyRatePct: '30', localTaxes: true },
  { market: 'JP', minPrice: '5000000', maxPrice: '100000000', freight: '200000', insurance: '30000', dutyRatePct: '30', localTaxes: true },
  { market: 'UK', minPrice: '0', maxPrice: '15000', freight: '1200', insurance: '0', dutyRatePct: '30', localTaxes: true },
  { market: 'UK', minPrice: '15000', maxPrice: '50000', freight: '1500', insurance: '0', dutyRatePct: '30', localTaxes: true },
  { market: 'UK', minPrice: '50000', maxPrice: '1000000', freight: '2200', insurance: '400', dutyRatePct: '30', localTaxes: true },
];
