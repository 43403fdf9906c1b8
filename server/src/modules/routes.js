import { authRoutes } from './auth/authRoutes.js';
import { healthRoutes } from './health/healthRoutes.js';
import { organizationRoutes } from './organizations/organizationRoutes.js';
import { syncRoutes } from './sync/syncRoutes.js';

export const ROUTES = [
  // Platform
  healthRoutes,
  syncRoutes,

  // Accounts
  authRoutes,
  organizationRoutes,

  // Reports

  // Analysis

  // Files
];
