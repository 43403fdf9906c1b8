import { accountRoutes } from './accountRoutes';
import { hazardRoutes } from './hazardRoutes';
import { jhaRoutes } from './jhaRoutes';
import { reportRoutes } from './reportRoutes';
import { syncRoutes } from './syncRoutes';

/** Every screen above the tabs, by route name. Each feature adds one line. */
export const memberRoutes = {
  ...accountRoutes,

  ...hazardRoutes,
  ...jhaRoutes,
  ...reportRoutes,

  ...syncRoutes,
};
