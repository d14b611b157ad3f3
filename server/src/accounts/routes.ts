import type { Routes } from '../http/api';

export const accountRoutes: Routes = () => undefined;
