import { optional, pastInstant, reference, requiredText } from '../fields.js';
import { isOnCrew } from '../jhaCrew.js';
import { LIMITS } from '../limits.js';
import { defineEntity } from './defineEntity.js';

/** The signature of someone who arrived after the JHA was submitted. It never changes. */
export const jhaSignature = defineEntity({
  fields: {
    jhaId: reference('jha'),
    memberId: optional(reference('member')),
    name: requiredText(LIMITS.nameLength),
    signedAt: pastInstant(),
  },
  authorField: 'signedInMemberId',
  acceptsLateReports: true,
  getParent: (record) => ({ entity: 'jha', id: record.jhaId }),
  canWrite: ({ previous, next, getRecord }) =>
    !previous && getRecord('jha', next.jhaId).status !== 'draft',
  validate: ({ next, getRecord }) =>
    isOnCrew(getRecord('jha', next.jhaId).crew, next)
      ? [{ path: 'name', code: 'already_signed' }]
      : [],
});
