import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { InjuryCaseDetailScreen } from '../../screens/osha/InjuryCaseDetailScreen';
import { InjuryCaseFormScreen } from '../../screens/osha/InjuryCaseFormScreen';
import { OshaLogScreen } from '../../screens/osha/OshaLogScreen';
import { OshaSettingsScreen } from '../../screens/osha/OshaSettingsScreen';
import { SiteHoursScreen } from '../../screens/osha/SiteHoursScreen';
import { requirePermission } from '../requirePermission';

export const recordkeepingRoutes = {
  OshaLog: requirePermission('manageInjuryCases', 'OSHA log', OshaLogScreen),
  OshaSettings: requirePermission('manageOrganization', 'OSHA settings', OshaSettingsScreen),
  InjuryCaseForm: requirePermission('manageInjuryCases', 'Case', InjuryCaseFormScreen),
  InjuryCaseDetail: requirePermission('manageInjuryCases', 'Case', InjuryCaseDetailScreen),
  SiteHours: requirePermission('manageInjuryCases', 'Hours worked', SiteHoursScreen),
  AuditLog: requirePermission('viewAuditLog', 'Audit log', AuditLogScreen),
};
