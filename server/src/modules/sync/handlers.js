import { checklistTemplates, inspections } from '../../db/schema/equipment.js';
import { controlActions, hazards } from '../../db/schema/hazards.js';
import { incidents, investigationNotes } from '../../db/schema/incidents.js';
import { jhas, jhaSignatures, jhaTemplates } from '../../db/schema/jhas.js';
import { notifications } from '../../db/schema/notifications.js';
import { observations } from '../../db/schema/observations.js';
import { organizations } from '../../db/schema/organizations.js';
import { injuryCases, siteHours } from '../../db/schema/osha.js';
import { riskSnapshots } from '../../db/schema/riskSnapshots.js';
import { checklists, safetyTasks, taskRecurrences } from '../../db/schema/tasks.js';
import { auditChanges } from '../audit/auditListener.js';
import { equipmentHandler } from '../equipment/equipmentHandler.js';
import { updatePhotoAttachments } from '../media/photoAttachments.js';
import { inviteHandler } from '../members/inviteHandler.js';
import { memberHandler } from '../members/memberHandler.js';
import { createNotifications } from '../notifications/notificationListener.js';
import { siteHandler } from '../sites/siteHandler.js';

/**
 * The server's part of each synced entity.
 *
 * - `table`: where its records are stored.
 * - `verify(change, transaction)`, optional: a check of a pushed change that needs a query or a
 *   library. It throws an ApiError to reject the item.
 * - `onChanges(changes, transaction)`, optional: side effects, committed with the changes.
 */
export const HANDLERS = {
  organization: { table: organizations },
  site: siteHandler,
  member: memberHandler,
  invite: inviteHandler,

  equipment: equipmentHandler,
  inspection: { table: inspections },
  checklistTemplate: { table: checklistTemplates },

  jha: { table: jhas },
  jhaSignature: { table: jhaSignatures },
  jhaTemplate: { table: jhaTemplates },

  hazard: { table: hazards },
  observation: { table: observations },
  incident: { table: incidents },
  investigationNote: { table: investigationNotes },
  controlAction: { table: controlActions },

  taskRecurrence: { table: taskRecurrences },
  safetyTask: { table: safetyTasks },
  checklist: { table: checklists },
  notification: { table: notifications },

  injuryCase: { table: injuryCases },
  siteHours: { table: siteHours },

  riskSnapshot: { table: riskSnapshots },
};

/** Like `onChanges`, for side effects that concern several entities. */
export const CHANGE_LISTENERS = [auditChanges, updatePhotoAttachments, createNotifications];
