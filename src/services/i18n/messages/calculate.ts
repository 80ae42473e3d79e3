import type { Catalogue } from '../catalogue';

export const calculate = {} satisfies Catalogue;
