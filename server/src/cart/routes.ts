import type { Routes } from '../http/api';

export const cartRoutes: Routes = () => undefined;
