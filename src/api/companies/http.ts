import type { Send } from '../transport';

export type CompaniesApi = Record<string, never>;

export const companiesOverHttp = (_send: Send): CompaniesApi => ({});
