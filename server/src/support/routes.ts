import type { Routes } from '../http/api';

export const supportRoutes: Routes = () => undefined;
