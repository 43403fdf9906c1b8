import { assessmentRoutes } from './assessment/assessmentRoutes.js';
import { accountRoutes } from './account/accountRoutes.js';
import { auditRoutes } from './audit/auditRoutes.js';
import { authRoutes } from './auth/authRoutes.js';
import { exportRoutes } from './exports/exportRoutes.js';
import { healthRoutes } from './health/healthRoutes.js';
import { historyRoutes } from './history/historyRoutes.js';
import { importRoutes } from './imports/importRoutes.js';
import { incidentRoutes } from './incidents/incidentRoutes.js';
import { insightRoutes } from './insights/insightRoutes.js';
import { mediaRoutes } from './media/mediaRoutes.js';
import { deviceRoutes } from './notifications/deviceRoutes.js';
import { organizationRoutes } from './organizations/organizationRoutes.js';
import { passkeyRoutes } from './passkeys/passkeyRoutes.js';
import { predictionRoutes } from './prediction/predictionRoutes.js';
import { syncRoutes } from './sync/syncRoutes.js';

export const ROUTES = [
  // Platform
  healthRoutes,
  syncRoutes,
  historyRoutes,

  // Accounts
  authRoutes,
  deviceRoutes,
  passkeyRoutes,
  accountRoutes,
  organizationRoutes,
  auditRoutes,

  // Reports
  incidentRoutes,
  mediaRoutes,

  // Analysis
  assessmentRoutes,
  predictionRoutes,
  insightRoutes,

  // Files
  importRoutes,
  exportRoutes,
];
