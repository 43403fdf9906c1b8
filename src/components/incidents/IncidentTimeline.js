import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '../../../domain/limits';
import { useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useGetMemberName } from '../../hooks/useMembers';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { createRecord } from '../../store/slices/recordsSlice';
import { joinDetails } from '../../utils/joinDetails';
import { listIncidentEvents } from '../../utils/listIncidentEvents';
import { Button, Card, Sheet, TextField, TextLink, Timeline } from '../common';

function NoteSheet({ incidentId, onClose }) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const form = useForm({ text: 'Write the note' });
  // Keyed by the incident, so that closing the sheet keeps what was typed for the next time.
  const draft = useDraft('newInvestigationNote', incidentId, { text: '' });

  async function saveNote() {
    const queueNote = ({ text }) =>
      dispatch(createRecord('investigationNote', createId(), { incidentId, text }));
    if (await form.submit(() => draft.submit(queueNote))) onClose();
  }

  return (
    <Sheet
      title="New note"
      form={form}
      onClose={onClose}
      footer={<Button title="Save note" onPress={saveNote} />}
    >
      <TextField
        label="Note"
        placeholder="Who you spoke to, what you checked, what you found"
        hint="The reporter can read it, and it can’t be changed."
        multiline
        maxLength={LIMITS.paragraphLength}
        {...draft.bindField('text')}
      />
    </Sheet>
  );
}

export function IncidentTimeline({ incident, canAddNote }) {
  const notes = useRecords('investigationNote');
  const getMemberName = useGetMemberName();
  const formatSiteTime = useFormatSiteTime(incident.siteId);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const items = listIncidentEvents(incident, notes).map((event) => ({
    ...event,
    subtitle: joinDetails(getMemberName(event.by), formatSiteTime(event.at)),
  }));
  return (
    <Card
      title="Notes and history"
      right={
        canAddNote && <TextLink icon="add" title="Add note" onPress={() => setIsAddingNote(true)} />
      }
    >
      <Timeline items={items.reverse()} />
      {isAddingNote && (
        <NoteSheet incidentId={incident.id} onClose={() => setIsAddingNote(false)} />
      )}
    </Card>
  );
}
