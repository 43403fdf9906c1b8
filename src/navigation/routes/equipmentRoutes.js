import { ChecklistTemplateFormScreen } from '../../screens/equipment/ChecklistTemplateFormScreen';
import { ChecklistTemplateListScreen } from '../../screens/equipment/ChecklistTemplateListScreen';
import { EquipmentDetailScreen } from '../../screens/equipment/EquipmentDetailScreen';
import { EquipmentFormScreen } from '../../screens/equipment/EquipmentFormScreen';
import { EquipmentLabelsScreen } from '../../screens/equipment/EquipmentLabelsScreen';
import { InspectionDetailScreen } from '../../screens/equipment/InspectionDetailScreen';
import { InspectionFormScreen } from '../../screens/equipment/InspectionFormScreen';
import { InspectionListScreen } from '../../screens/equipment/InspectionListScreen';
import { ScanTagScreen } from '../../screens/equipment/ScanTagScreen';
import { requirePermission } from '../requirePermission';
import { withOlderRecord } from '../withOlderRecord';

const requireAdmin = (title, screen) => requirePermission('manageEquipment', title, screen);

export const equipmentRoutes = {
  EquipmentDetail: EquipmentDetailScreen,
  EquipmentForm: requireAdmin('Equipment', EquipmentFormScreen),
  EquipmentLabels: EquipmentLabelsScreen,
  ScanTag: ScanTagScreen,
  InspectionForm: InspectionFormScreen,
  InspectionDetail: withOlderRecord('inspection', InspectionDetailScreen),
  InspectionList: InspectionListScreen,
  ChecklistTemplateList: requireAdmin('Checklists', ChecklistTemplateListScreen),
  ChecklistTemplateForm: requireAdmin('Checklist', ChecklistTemplateFormScreen),
};
