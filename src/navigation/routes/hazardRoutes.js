import { ControlActionScreen } from '../../screens/controlActions/ControlActionScreen';
import { HazardDetailScreen } from '../../screens/hazards/HazardDetailScreen';
import { HazardFormScreen } from '../../screens/hazards/HazardFormScreen';
import { HazardListScreen } from '../../screens/hazards/HazardListScreen';
import { withOlderRecord } from '../withOlderRecord';

export const hazardRoutes = {
  HazardList: HazardListScreen,
  HazardDetail: withOlderRecord('hazard', HazardDetailScreen),
  HazardForm: HazardFormScreen,
  ControlActionDetail: ControlActionScreen,
};
