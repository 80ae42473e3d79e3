import type { Routes } from '../http/routes';

export const watchlistRoutes: Routes = async () => {};
