import { useDispatch } from 'react-redux';
import { canInvestigateIncident } from '../../../domain/entities/incident';
import { LIMITS } from '../../../domain/limits';
import {
  Button,
  NoPermissionState,
  Screen,
  SelectField,
  showToast,
  TextField,
} from '../../components/common';
import { EquipmentField } from '../../components/equipment/EquipmentField';
import { DiscardDraftButton } from '../../components/records/DiscardDraftButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { INCIDENT_CAUSE_STYLES } from '../../config/incidents';
import { useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useMember } from '../../hooks/useMember';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { updateRecord } from '../../store/slices/recordsSlice';
import { compareTimes } from '../../utils/compare';
import { createOptions } from '../../utils/createOptions';
import { formatDate } from '../../utils/siteTime';

const CAUSE_OPTIONS = createOptions(INCIDENT_CAUSE_STYLES);

function JhaField({ siteId, value, ...selectProps }) {
  const options = useRecords('jha')
    .filter((jha) => jha.id === value || (jha.siteId === siteId && jha.status !== 'draft'))
    .sort((left, right) => compareTimes(right.date, left.date))
    .map((jha) => ({ value: jha.id, label: jha.jobTitle, description: formatDate(jha.date) }));
  return (
    <SelectField
      label="JHA for the job"
      icon="clipboard-outline"
      placeholder="Choose a JHA"
      isClearable
      options={options}
      value={value}
      {...selectProps}
    />
  );
}

function FindingsForm({ incident, onSaved }) {
  const { id, siteId, causes, causeSummary, jhaId, equipmentId } = incident;
  const dispatch = useDispatch();
  const form = useForm();
  const findings = { causes, causeSummary, jhaId, equipmentId };
  const draft = useDraft('incidentFindings', id, { ...findings, originalValues: findings });
  const { bindField } = draft;

  async function saveFindings() {
    const queueFindings = ({ originalValues, ...values }) =>
      dispatch(updateRecord('incident', id, values, { initialValues: originalValues }));
    if (!(await form.submit(() => draft.submit(queueFindings)))) return;
    onSaved();
    showToast({ title: 'Findings saved' });
  }

  return (
    <Screen
      title="Findings"
      right={draft.saveLabel}
      form={form}
      footer={<Button title="Save findings" onPress={saveFindings} />}
    >
      <SelectField
        label="Causes"
        placeholder="Choose all that apply"
        isMultiple
        options={CAUSE_OPTIONS}
        {...bindField('causes')}
      />
      <TextField
        label="Why it happened"
        placeholder="Keep asking why until you reach something that you can change."
        multiline
        maxLength={LIMITS.paragraphLength}
        {...bindField('causeSummary')}
      />
      <JhaField siteId={siteId} {...bindField('jhaId')} />
      <EquipmentField
        label="Equipment involved"
        isClearable
        siteId={siteId}
        {...bindField('equipmentId')}
      />
      <DiscardDraftButton draft={draft} title="Discard changes" />
    </Screen>
  );
}

export function IncidentFindingsScreen({ navigation, route }) {
  const incident = useRecord('incident', route.params.id);
  const member = useMember();
  if (!incident) return <MissingRecordScreen title="Findings" noun="incident" />;
  if (!canInvestigateIncident(member, incident)) {
    return (
      <Screen title="Findings">
        <NoPermissionState message="The site’s supervisors investigate incidents." />
      </Screen>
    );
  }
  return <FindingsForm incident={incident} onSaved={navigation.goBack} />;
}
