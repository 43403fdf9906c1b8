import { ExportScreen } from '../../screens/records/ExportScreen';

export const exportRoutes = { Export: ExportScreen };
