import { hazardRoutes } from './hazardRoutes';
import { syncRoutes } from './syncRoutes';

/** Every screen above the tabs, by route name. Each feature adds one line. */
export const memberRoutes = {
  ...hazardRoutes,

  ...syncRoutes,
};
