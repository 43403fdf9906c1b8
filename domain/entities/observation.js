import { coordinateFields, oneOf, photoKeys, reference, text } from '../fields.js';
import { LIMITS } from '../limits.js';
import { getTaskCompletionEffects, getTaskLinkIds, taskLinkField } from '../taskLinks.js';
import { defineEntity, onlyAddsPhotos } from './defineEntity.js';

export const OBSERVATION_KINDS = ['safe', 'at_risk'];
export const OBSERVATION_CATEGORIES = [
  'housekeeping',
  'ppe',
  'working_at_height',
  'lifting',
  'electrical',
  'vehicles',
  'tools_and_machinery',
  'chemicals',
  'fire',
  'procedures',
  'other',
];

export const observation = defineEntity({
  fields: {
    siteId: reference('site'),
    kind: oneOf(OBSERVATION_KINDS),
    category: oneOf(OBSERVATION_CATEGORIES),
    note: text(LIMITS.paragraphLength),
    photoKeys: photoKeys(),
    ...coordinateFields(),
    taskLink: taskLinkField,
  },
  authorField: 'authorId',
  acceptsLateReports: true,
  getRelatedIds: getTaskLinkIds,
  getEffects: getTaskCompletionEffects,
  isClosed: () => true,
  canWrite: (change) =>
    !change.previous || (change.previous.authorId === change.member.id && onlyAddsPhotos(change)),
});
