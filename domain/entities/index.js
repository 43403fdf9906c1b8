import { checklist } from './checklist.js';
import { checklistTemplate } from './checklistTemplate.js';
import { controlAction } from './controlAction.js';
import { equipment } from './equipment.js';
import { hazard } from './hazard.js';
import { incident } from './incident.js';
import { injuryCase } from './injuryCase.js';
import { inspection } from './inspection.js';
import { investigationNote } from './investigationNote.js';
import { invite } from './invite.js';
import { jha } from './jha.js';
import { jhaSignature } from './jhaSignature.js';
import { jhaTemplate } from './jhaTemplate.js';
import { member } from './member.js';
import { notification } from './notification.js';
import { observation } from './observation.js';
import { organization } from './organization.js';
import { riskSnapshot } from './riskSnapshot.js';
import { safetyTask } from './safetyTask.js';
import { site } from './site.js';
import { siteHours } from './siteHours.js';
import { taskRecurrence } from './taskRecurrence.js';

/** Every synced entity by wire name. An entity comes after those that its table references. */
export const ENTITIES = {
  organization,
  site,
  member,
  invite,

  equipment,
  inspection,
  checklistTemplate,

  jha,
  jhaSignature,
  jhaTemplate,

  hazard,
  observation,
  incident,
  investigationNote,
  controlAction,

  taskRecurrence,
  safetyTask,
  checklist,
  notification,

  injuryCase,
  siteHours,

  riskSnapshot,
};

export const ENTITY_NAMES = Object.keys(ENTITIES);
