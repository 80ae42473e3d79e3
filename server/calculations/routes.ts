import type { Routes } from '../http/routes';

export const calculationRoutes: Routes = async () => {};
