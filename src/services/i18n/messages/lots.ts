import type { Catalogue } from '../catalogue';

export const lots = {} satisfies Catalogue;
