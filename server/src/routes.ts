import type { Route } from './http/route.js';
import { healthRoutes } from './modules/health/routes.js';

export const routes: Route[] = [...healthRoutes];
