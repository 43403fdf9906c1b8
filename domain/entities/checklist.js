import { boolean, list, object, reference, requiredText, text } from '../fields.js';
import { LIMITS } from '../limits.js';
import { getTaskCompletionEffects, getTaskLinkIds, taskLinkField } from '../taskLinks.js';
import { defineEntity } from './defineEntity.js';

/** The submitted answers to a checklist task, with their own copy of its items. */
export const checklist = defineEntity({
  fields: {
    siteId: reference('site'),
    title: requiredText(LIMITS.titleLength),
    items: list(
      object({ label: requiredText(LIMITS.titleLength), checked: boolean() }),
      LIMITS.itemsPerTaskChecklist,
    ),
    note: text(LIMITS.paragraphLength),
    taskLink: taskLinkField,
  },
  authorField: 'authorId',
  acceptsLateReports: true,
  isClosed: () => true,
  getRelatedIds: getTaskLinkIds,
  canWrite: ({ previous }) => previous === null,
  validate({ next }) {
    if (next.items.length === 0) return [{ path: 'items', code: 'required' }];
    const isExplained = next.note !== '' || next.items.every((item) => item.checked);
    return isExplained ? [] : [{ path: 'note', code: 'unchecked_item_needs_note' }];
  },
  getEffects: getTaskCompletionEffects,
});
