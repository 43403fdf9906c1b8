import { LIMITS } from '../../../domain/limits';
import { useRecord } from '../../hooks/useRecords';
import { Button, DateField, Screen, WrappingTextField } from '../common';
import { SiteField } from '../pickers/SiteField';
import { DeleteDraftLink } from './DeleteDraftLink';
import { findProblemMessage } from './stages';

export function JobStage({ draft, today, problems, onNext, screenProps }) {
  const { values, bindField } = draft;
  const record = useRecord('jha', draft.id);
  const isDeletable = record ? record.status === 'draft' : draft.saveState !== 'unsaved';
  return (
    <Screen {...screenProps} footer={<Button title="Next: steps" onPress={onNext} />}>
      <WrappingTextField
        label="Job title"
        placeholder="What is the job?"
        maxLength={LIMITS.titleLength}
        autoFocus={values.jobTitle === ''}
        returnKeyType="next"
        onSubmitEditing={() => onNext()}
        error={findProblemMessage(problems, 'jobTitle')}
        {...bindField('jobTitle')}
      />
      <SiteField error={findProblemMessage(problems, 'siteId')} {...bindField('siteId')} />
      <DateField
        label="Date"
        hint={values.date < today && 'This date has passed. Change it if the job is today.'}
        {...bindField('date')}
      />
      {isDeletable && <DeleteDraftLink id={draft.id} />}
    </Screen>
  );
}
