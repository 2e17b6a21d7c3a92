import type { Route } from './http/route.js';
import { authRoutes } from './modules/auth/routes.js';
import { backupRoutes } from './modules/backups/routes.js';
import { deletionRoutes } from './modules/deletion/routes.js';
import { deviceRoutes } from './modules/devices/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { photoRoutes } from './modules/photos/routes.js';
import { planRoutes } from './modules/plans/routes.js';
import { reservationRoutes } from './modules/reservations/routes.js';
import { shopRoutes } from './modules/shops/routes.js';
import { syncRoutes } from './modules/sync/routes.js';
import { teamRoutes } from './modules/team/routes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...backupRoutes,
  ...deletionRoutes,
  ...deviceRoutes,
  ...healthRoutes,
  ...photoRoutes,
  ...planRoutes,
  ...reservationRoutes,
  ...shopRoutes,
  ...syncRoutes,
  ...teamRoutes,
];
