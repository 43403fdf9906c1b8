import { HazardDetailScreen } from '../../screens/hazards/HazardDetailScreen';
import { HazardFormScreen } from '../../screens/hazards/HazardFormScreen';
import { HazardListScreen } from '../../screens/hazards/HazardListScreen';

export const hazardRoutes = {
  HazardList: HazardListScreen,
  HazardDetail: HazardDetailScreen,
  HazardForm: HazardFormScreen,
};
