import type { Routes } from '../http/api';

export const orderRoutes: Routes = () => undefined;
