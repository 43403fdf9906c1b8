import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createGuestEntry, isOnCrew } from '../../../domain/jhaCrew';
import { isSameText } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { useMember } from '../../hooks/useMember';
import { useServices } from '../../hooks/useServices';
import { createRecord } from '../../store/slices/recordsSlice';
import { matchesSearch } from '../../utils/matchesSearch';
import { Button, CheckboxRow, Chip, ChipRow, Field, Sheet, showToast, TextField } from '../common';
import { useSiteEntries } from './useSiteEntries';

const MAX_OFFERED_COUNT = 6;

export function LateSignatureSheet({ jha, signers, onClose }) {
  const dispatch = useDispatch();
  const { clock, createId } = useServices();
  const member = useMember();
  const form = useForm({ name: 'Enter your name', isConfirmed: 'Tick the box to sign' });
  // A member may have signed under a typed name.
  const unsignedEntries = useSiteEntries(jha.siteId).filter(
    (entry) => !isOnCrew(signers, entry) && !isOnCrew(signers, createGuestEntry(entry.name)),
  );
  const [id] = useState(createId);
  const { values, hasChanges, setValues, bindField } = useFormValues({
    name: unsignedEntries.find((entry) => entry.memberId === member.id)?.name ?? '',
    isConfirmed: false,
  });
  const { name, isConfirmed } = values;
  const memberEntry = unsignedEntries.find((entry) => isSameText(entry.name, name));
  const offeredEntries = memberEntry
    ? []
    : unsignedEntries.filter((entry) => matchesSearch(name, entry.name));

  async function addSignature() {
    const hasSigned = !memberEntry && signers.some((signer) => isSameText(signer.name, name));
    const problems = [
      !name.trim() && { path: 'name', code: 'required' },
      hasSigned && { path: 'name', code: 'already_signed' },
      !isConfirmed && { path: 'isConfirmed', code: 'required' },
    ];
    if (form.showProblems(problems.filter(Boolean))) return;
    const entry = memberEntry ?? createGuestEntry(name);
    const signature = { ...entry, jhaId: jha.id, signedAt: clock.now().toISOString() };
    if (!(await form.submit(() => dispatch(createRecord('jhaSignature', id, signature))))) return;
    onClose();
    showToast({ title: `${entry.name} signed` });
  }

  return (
    <Sheet
      title="Sign as a late arrival"
      form={form}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={<Button title="Sign" onPress={addSignature} />}
    >
      <TextField
        label="Your name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        {...bindField('name')}
      />
      {offeredEntries.length > 0 && (
        <ChipRow wrap>
          {offeredEntries.slice(0, MAX_OFFERED_COUNT).map((entry) => (
            <Chip
              key={entry.memberId}
              label={entry.name}
              onPress={() => {
                form.clearError('name');
                setValues({ name: entry.name });
              }}
            />
          ))}
        </ChipRow>
      )}
      <Field name="isConfirmed">
        <CheckboxRow
          isTrailing
          tone="success"
          title="I have read the steps, hazards and controls"
          isChecked={isConfirmed}
          onChange={(isChecked) => {
            form.clearError('isConfirmed');
            setValues({ isConfirmed: isChecked });
          }}
        />
      </Field>
    </Sheet>
  );
}
