import { LIMITS } from '../../../domain/limits';
import { TASK_TYPE_OPTIONS, WEEKDAY_NAMES } from '../../config/tasks';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { SegmentedControl, TextField, WrappingTextField } from '../common';
import { EquipmentField } from '../equipment/EquipmentField';
import { MemberField } from '../pickers/MemberField';
import { SiteField } from '../pickers/SiteField';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
  accessibilityLabel: name,
}));

/** The fields that a task shares with its recurrence. `draft` comes from `useDraft`. */
export function TaskPlanFields({ draft, isSiteLocked, weekdayHint }) {
  const { values, setValues, bindField } = draft;
  const isSolo = useIsSoloOrganization();
  return (
    <>
      <WrappingTextField
        label="Title"
        placeholder="What needs doing?"
        maxLength={LIMITS.titleLength}
        {...bindField('title')}
      />
      <SegmentedControl
        minSegmentWidth={136}
        label="Type"
        options={TASK_TYPE_OPTIONS}
        {...bindField('type')}
      />
      <SiteField
        isDisabled={isSiteLocked}
        {...bindField('siteId')}
        onChange={(siteId) => setValues({ siteId, equipmentId: null })}
      />
      {values.type === 'inspection' && (
        <EquipmentField siteId={values.siteId} {...bindField('equipmentId')} />
      )}
      {values.type === 'checklist' && (
        <TextField
          multiline
          name="checklistItems"
          label="Items to check"
          hint="One item on each line"
          placeholder={'Kit is stocked\nEyewash is in date'}
          value={values.checklistItems.join('\n')}
          onChange={(text) => setValues({ checklistItems: text.split('\n') })}
        />
      )}
      {!isSolo && (
        <MemberField
          isClearable
          label="Assignee"
          placeholder="Anyone at the site"
          siteId={values.siteId}
          {...bindField('assigneeId')}
        />
      )}
      <SegmentedControl
        minSegmentWidth={67}
        label="Weekday"
        options={WEEKDAY_OPTIONS}
        hint={weekdayHint}
        {...bindField('weekday')}
      />
    </>
  );
}
