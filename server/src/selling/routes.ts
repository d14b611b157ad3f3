import type { Routes } from '../http/api';

export const sellingRoutes: Routes = () => undefined;
