import type { Routes } from '../http/routes';

export const companyRoutes: Routes = async () => {};
