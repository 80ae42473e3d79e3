import type { Amount, Owner } from '../../api/vocabulary';

// JPJ's fees, from jpj.gov.my/ms/kadar-bayaran-bagi-pelesenan-kenderaan. The page is undated, so they only prefill a cost.

export const OWNERSHIP_CLAIM_FEE: Amount = '50';

export function registrationFee(engineCc: number | undefined, owner: Owner | undefined): Amount {
  if (owner === 'company') return '500';
  return engineCc !== undefined && engineCc <= 1500 ? '150' : '300';
}
