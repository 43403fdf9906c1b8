import { createPrivateAudience, isInAudience } from '../audience.js';
import { addDaysToInstant } from '../dates.js';
import { ENTITIES } from '../entities/index.js';
import { RETENTION_DAYS } from '../limits.js';

// A phone can hold a record without its parent, such as an action on an incident it may not see.
const MISSING_PARENT_SCOPE = { audience: createPrivateAudience(null), isClosed: false };

function getParentScope(parent, getRecord) {
  const parentRecord = getRecord(parent.entity, parent.id);
  return parentRecord ? getScope(parent.entity, parentRecord, getRecord) : MISSING_PARENT_SCOPE;
}

/** Returns who can see `record`, whether it is closed, and the parent that both can depend on. */
export function getScope(entity, record, getRecord) {
  const definition = ENTITIES[entity];
  const parent = definition.getParent(record);
  const parentScope = parent && getParentScope(parent, getRecord);
  return {
    parent,
    audience: definition.getAudience(record, parentScope?.audience),
    isClosed: definition.isClosed(record, parentScope?.isClosed ?? false),
  };
}

export const canSeeRecord = (member, entity, record, getRecord) =>
  isInAudience(member, getScope(entity, record, getRecord).audience);

/** Closed records that last changed before the returned instant are left off phones. */
export const getRetentionStart = (now) => addDaysToInstant(now, -RETENTION_DAYS);
