import { accountRoutes } from './accountRoutes';
import { equipmentRoutes } from './equipmentRoutes';
import { hazardRoutes } from './hazardRoutes';
import { importRoutes } from './importRoutes';
import { jhaRoutes } from './jhaRoutes';
import { reportRoutes } from './reportRoutes';
import { syncRoutes } from './syncRoutes';

/** Every screen above the tabs, by route name. Each feature adds one line. */
export const memberRoutes = {
  ...accountRoutes,
  ...importRoutes,

  ...equipmentRoutes,

  ...hazardRoutes,
  ...jhaRoutes,
  ...reportRoutes,

  ...syncRoutes,
};
