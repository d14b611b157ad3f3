import type { Routes } from '../http/api';

export const communityRoutes: Routes = () => undefined;
