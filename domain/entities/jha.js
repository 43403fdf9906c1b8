import { addAudienceMember, createPrivateAudience, createSiteAudience } from '../audience.js';
import {
  boolean,
  calendarDate,
  instant,
  integer,
  list,
  object,
  oneOf,
  optional,
  pastInstant,
  rating,
  reference,
  requiredText,
  text,
  uuid,
  withDefault,
} from '../fields.js';
import { findJhaProblems } from '../jhaProblems.js';
import { LIMITS } from '../limits.js';
import { hasPermission } from '../permissions.js';
import { getTaskCompletionEffects, getTaskLinkIds, taskLinkField } from '../taskLinks.js';
import { changesOnly, defineEntity } from './defineEntity.js';

export const JHA_STATUSES = ['draft', 'submitted', 'reviewed'];

const LOCAL_ID_LENGTH = 64;

// Text and ratings may be empty here because a draft is incomplete; `findJhaProblems` requires them.
const stepHazardField = object({
  id: requiredText(LOCAL_ID_LENGTH),
  text: text(LIMITS.sentenceLength),
  likelihood: optional(rating()),
  severity: optional(rating()),
  controls: list(text(LIMITS.sentenceLength), LIMITS.controlsPerHazard),
  aiSuggested: boolean(),
});

export const jhaStepsField = list(
  object({
    id: requiredText(LOCAL_ID_LENGTH),
    order: withDefault(integer(0, LIMITS.stepsPerJha), 0),
    description: text(LIMITS.sentenceLength),
    hazards: list(stepHazardField, LIMITS.hazardsPerStep),
  }),
  LIMITS.stepsPerJha,
);

const crewEntryField = object({
  memberId: optional(reference('member')),
  name: requiredText(LIMITS.nameLength),
  signedAt: optional(pastInstant()),
  signedInMemberId: optional(uuid()),
});

const isDraft = (record) => record.status === 'draft';

export const jha = defineEntity({
  fields: {
    siteId: reference('site'),
    jobTitle: text(LIMITS.titleLength),
    date: calendarDate(),
    status: withDefault(oneOf(JHA_STATUSES), 'draft'),
    crew: list(crewEntryField, LIMITS.crewPerJha),
    steps: jhaStepsField,
    aiAssessedAt: optional(pastInstant()),
    reviewComment: text(LIMITS.paragraphLength),
    taskLink: taskLinkField,
  },
  derivedFields: { reviewerId: optional(uuid()), reviewedAt: optional(instant()) },
  immutableFields: ['siteId', 'jobTitle', 'date', 'crew', 'steps', 'aiAssessedAt'],
  authorField: 'authorId',
  acceptsLateReports: true,
  getRelatedIds: getTaskLinkIds,
  getEffects: getTaskCompletionEffects,
  isDraft,
  getAudience: (record) =>
    isDraft(record)
      ? createPrivateAudience(record.authorId)
      : addAudienceMember(createSiteAudience(record.siteId), record.authorId),
  isClosed: (record) => !isDraft(record),
  derive({ member, next, performedAt }) {
    // Only its author can open a draft, so the author was signed in for every signature.
    const crew = next.crew.map((entry) => ({
      ...entry,
      signedInMemberId: entry.signedAt ? next.authorId : null,
    }));
    const isNewReview = next.status === 'reviewed' && !next.reviewedAt;
    return isNewReview ? { crew, reviewerId: member.id, reviewedAt: performedAt } : { crew };
  },
  canWrite(change) {
    const { member, previous, next } = change;
    if (!previous || isDraft(previous)) return next.status !== 'reviewed' && !next.reviewComment;
    return (
      hasPermission(member, 'reviewJha') &&
      next.status === 'reviewed' &&
      changesOnly(change, ['status', 'reviewComment'])
    );
  },
  validate: ({ next }) => (isDraft(next) ? [] : findJhaProblems(next)),
});
