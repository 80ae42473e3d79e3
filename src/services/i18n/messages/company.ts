import type { Catalogue } from '../catalogue';

export const company = {} satisfies Catalogue;
