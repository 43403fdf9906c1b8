import { ImportScreen } from '../../screens/imports/ImportScreen';
import { requirePermission } from '../requirePermission';

export const importRoutes = {
  Import: requirePermission('importRecords', 'Import', ImportScreen),
};
