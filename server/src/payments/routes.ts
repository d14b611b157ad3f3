import type { Routes } from '../http/api';

export const paymentRoutes: Routes = () => undefined;
