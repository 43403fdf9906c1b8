import { JhaDetailScreen } from '../../screens/jha/JhaDetailScreen';
import { JhaFormScreen } from '../../screens/jha/JhaFormScreen';
import { JhaListScreen } from '../../screens/jha/JhaListScreen';
import { JhaStartScreen } from '../../screens/jha/JhaStartScreen';
import { withOlderRecord } from '../withOlderRecord';

export const jhaRoutes = {
  JhaList: JhaListScreen,
  JhaStart: JhaStartScreen,
  JhaForm: JhaFormScreen,
  JhaDetail: withOlderRecord('jha', JhaDetailScreen),
};
