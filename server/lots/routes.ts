import type { Routes } from '../http/routes';

export const lotRoutes: Routes = async () => {};
