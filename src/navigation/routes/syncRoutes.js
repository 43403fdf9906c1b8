import { SyncScreen } from '../../screens/sync/SyncScreen';

export const syncRoutes = { Sync: SyncScreen };
