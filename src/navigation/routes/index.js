import { hazardRoutes } from './hazardRoutes';

/** Every screen above the tabs, by route name. Each feature adds one line. */
export const memberRoutes = {
  ...hazardRoutes,
};
