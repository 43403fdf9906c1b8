import { randomUUID } from 'node:crypto';
import { createSample } from '../support/sampleRecords.js';
import {
  ADMINS,
  ALL_MEMBERS,
  ALL_SUPERVISORS,
  NOBODY,
  SITE_MEMBERS,
  SITE_SUPERVISORS,
} from './actors.js';

const AUTHOR = ['author'];
const AUTHOR_AND_SUPERVISORS = [...AUTHOR, ...SITE_SUPERVISORS];

const changeText = (field) => () => ({ [field]: randomUUID() });
const findOwnMember = async ({ author }) =>
  (await author.listRecords('member')).find(({ id }) => id === author.member.id);

const SUBMITTED_RECORD = {
  read: SITE_MEMBERS,
  create: SITE_MEMBERS,
  update: NOBODY,
  delete: ADMINS,
};
const ADMIN_WRITES = { create: ADMINS, update: ADMINS, delete: ADMINS };
const SUPERVISOR_WRITES = {
  create: SITE_SUPERVISORS,
  update: SITE_SUPERVISORS,
  delete: SITE_SUPERVISORS,
};
const SERVER_OWNED = { create: NOBODY, delete: NOBODY };

/**
 * Who may read, create, update and delete each entity. An entity's first row covers all four; a
 * row with a `variant` covers the operations that it lists.
 *
 * `buildChange` returns the update's payload, `buildValues` overrides values of the sample record,
 * and `getRecord` replaces the sample.
 */
export const ENTITY_TABLE = [
  {
    entity: 'organization',
    ...SERVER_OWNED,
    read: ALL_MEMBERS,
    update: ADMINS,
    buildChange: changeText('name'),
  },

  {
    entity: 'site',
    ...ADMIN_WRITES,
    read: ADMINS,
    delete: NOBODY,
    buildChange: changeText('name'),
  },
  {
    entity: 'site',
    variant: 'that has members',
    getRecord: ({ site }) => site,
    read: SITE_MEMBERS,
  },

  {
    entity: 'member',
    ...SERVER_OWNED,
    read: ALL_MEMBERS,
    update: ADMINS,
    buildChange: () => ({ role: 'supervisor' }),
  },
  {
    entity: 'member',
    variant: "by the author's name",
    getRecord: findOwnMember,
    update: [...AUTHOR, ...ADMINS],
    buildChange: changeText('displayName'),
  },
  {
    entity: 'member',
    variant: "by the author's sites",
    getRecord: findOwnMember,
    update: ADMINS,
    buildChange: () => ({ siteIds: null }),
  },
  {
    entity: 'member',
    variant: "by the author's role",
    getRecord: findOwnMember,
    update: ADMINS,
    buildChange: () => ({ role: 'admin' }),
  },
  {
    entity: 'member',
    variant: 'by its sign-in address',
    update: NOBODY,
    buildChange: () => ({ email: 'other@example.com' }),
  },

  { entity: 'invite', ...ADMIN_WRITES, read: ADMINS, buildChange: () => ({ role: 'admin' }) },

  { entity: 'equipment', ...ADMIN_WRITES, read: SITE_MEMBERS, buildChange: changeText('name') },
  { entity: 'inspection', ...SUBMITTED_RECORD, buildChange: changeText('note') },
  {
    entity: 'checklistTemplate',
    ...ADMIN_WRITES,
    read: ALL_MEMBERS,
    buildChange: () => ({ items: ['Horn works'] }),
  },

  { entity: 'jha', ...SUBMITTED_RECORD, buildChange: changeText('jobTitle') },
  {
    entity: 'jha',
    variant: 'as a draft',
    buildValues: () => ({ status: 'draft' }),
    read: AUTHOR,
    create: SITE_MEMBERS,
    update: AUTHOR,
    delete: AUTHOR,
    buildChange: changeText('jobTitle'),
  },
  {
    entity: 'jha',
    variant: 'by a review',
    update: SITE_SUPERVISORS,
    buildChange: () => ({ status: 'reviewed' }),
  },
  { entity: 'jhaSignature', ...SUBMITTED_RECORD, buildChange: changeText('name') },
  {
    entity: 'jhaTemplate',
    read: ALL_MEMBERS,
    create: ALL_SUPERVISORS,
    update: ALL_SUPERVISORS,
    delete: ALL_SUPERVISORS,
    buildChange: changeText('name'),
  },

  {
    entity: 'hazard',
    ...SUBMITTED_RECORD,
    update: AUTHOR_AND_SUPERVISORS,
    buildChange: changeText('controlPlan'),
  },
  {
    entity: 'hazard',
    variant: 'by its owner field',
    update: SITE_SUPERVISORS,
    buildChange: ({ worker }) => ({ ownerId: worker.member.id }),
  },
  {
    entity: 'hazard',
    variant: "by its status, when it is the worker's",
    buildValues: ({ worker }) => ({ ownerId: worker.member.id }),
    update: ['worker', ...SITE_SUPERVISORS],
    buildChange: () => ({ status: 'controlled' }),
  },
  {
    entity: 'hazard',
    variant: 'by reopening it',
    buildValues: ({ author }) => ({ ownerId: author.member.id, status: 'closed' }),
    update: SITE_SUPERVISORS,
    buildChange: () => ({ status: 'open' }),
  },

  { entity: 'observation', ...SUBMITTED_RECORD, buildChange: changeText('note') },

  {
    entity: 'incident',
    ...SUBMITTED_RECORD,
    read: AUTHOR_AND_SUPERVISORS,
    update: SITE_SUPERVISORS,
    buildChange: () => ({ status: 'closed' }),
  },
  {
    entity: 'incident',
    variant: 'that is already closed',
    buildValues: () => ({ status: 'closed' }),
    create: SITE_SUPERVISORS,
  },
  {
    entity: 'investigationNote',
    ...SUBMITTED_RECORD,
    read: AUTHOR_AND_SUPERVISORS,
    create: SITE_SUPERVISORS,
    buildChange: changeText('text'),
  },

  {
    entity: 'controlAction',
    read: SITE_MEMBERS,
    create: AUTHOR_AND_SUPERVISORS,
    update: AUTHOR_AND_SUPERVISORS,
    delete: AUTHOR_AND_SUPERVISORS,
    buildChange: changeText('text'),
  },
  {
    entity: 'controlAction',
    variant: 'of an incident, assigned to the worker',
    buildValues: async (team) => ({
      hazardId: null,
      incidentId: (await createSample('incident', team)).id,
      assigneeId: team.worker.member.id,
    }),
    ...SUPERVISOR_WRITES,
    read: SITE_MEMBERS,
    update: ['worker', ...SITE_SUPERVISORS],
    buildChange: () => ({ done: true }),
  },
  {
    entity: 'controlAction',
    variant: "whose hazard has moved away from its assignee's site",
    async getRecord(team) {
      const { admin, site, otherSite, otherSiteSupervisor } = team;
      const hazard = await createSample('hazard', { author: admin, site: otherSite });
      const values = { hazardId: hazard.id, assigneeId: otherSiteSupervisor.member.id };
      const action = await createSample('controlAction', { ...team, supervisor: admin }, values);
      await admin.update('hazard', hazard, { siteId: site.id });
      return action;
    },
    read: ALL_MEMBERS,
    update: SITE_SUPERVISORS,
    delete: SITE_SUPERVISORS,
    buildChange: changeText('text'),
  },

  {
    entity: 'taskRecurrence',
    ...SERVER_OWNED,
    read: SITE_MEMBERS,
    update: SITE_SUPERVISORS,
    buildChange: changeText('title'),
  },
  {
    entity: 'safetyTask',
    ...SUPERVISOR_WRITES,
    read: SITE_MEMBERS,
    buildChange: changeText('title'),
  },
  {
    entity: 'safetyTask',
    variant: 'by its status, with no linked record',
    buildValues: ({ worker }) => ({ assigneeId: worker.member.id }),
    update: NOBODY,
    buildChange: () => ({ status: 'done' }),
  },
  { entity: 'checklist', ...SUBMITTED_RECORD, buildChange: changeText('note') },
  {
    entity: 'notification',
    ...SERVER_OWNED,
    read: AUTHOR,
    update: AUTHOR,
    buildChange: () => ({ read: true }),
  },

  { entity: 'injuryCase', ...ADMIN_WRITES, read: ADMINS, buildChange: changeText('description') },
  {
    entity: 'siteHours',
    ...ADMIN_WRITES,
    read: ADMINS,
    delete: NOBODY,
    buildChange: () => ({ hours: 1700 }),
  },

  {
    entity: 'riskSnapshot',
    ...SERVER_OWNED,
    read: SITE_MEMBERS,
    update: NOBODY,
    buildChange: () => ({ score: 99 }),
  },
];
