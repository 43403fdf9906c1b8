import { accountRoutes } from './accountRoutes';
import { analysisRoutes } from './analysisRoutes';
import { equipmentRoutes } from './equipmentRoutes';
import { exportRoutes } from './exportRoutes';
import { hazardRoutes } from './hazardRoutes';
import { importRoutes } from './importRoutes';
import { jhaRoutes } from './jhaRoutes';
import { notificationRoutes } from './notificationRoutes';
import { recordkeepingRoutes } from './recordkeepingRoutes';
import { reportRoutes } from './reportRoutes';
import { syncRoutes } from './syncRoutes';
import { taskRoutes } from './taskRoutes';

/** Every screen above the tabs, by route name. */
export const memberRoutes = {
  ...accountRoutes,
  ...analysisRoutes,
  ...equipmentRoutes,
  ...exportRoutes,
  ...hazardRoutes,
  ...importRoutes,
  ...jhaRoutes,
  ...notificationRoutes,
  ...recordkeepingRoutes,
  ...reportRoutes,
  ...syncRoutes,
  ...taskRoutes,
};
