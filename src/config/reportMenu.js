import { countSignatures } from '../../domain/jhaCrew';
import { INCIDENT_TYPE_LABELS, OBSERVATION_CATEGORY_LABELS } from '../../domain/labels';
import { formatCount } from '../utils/formatCount';
import { joinDetails } from '../utils/joinDetails';

/** The tiles that start a new record. */
export const NEW_REPORT_TILES = [
  {
    title: 'New JHA',
    description: 'Plan a job with your crew',
    icon: 'clipboard',
    tone: 'info',
    route: 'JhaStart',
  },
  {
    title: 'Observation',
    description: 'Safe or at-risk work you saw',
    icon: 'eye',
    tone: 'success',
    route: 'ObservationForm',
  },
  {
    title: 'Incident',
    description: 'Injury, near miss or damage',
    icon: 'medkit',
    tone: 'danger',
    route: 'IncidentForm',
  },
  {
    title: 'Hazard',
    description: 'Something that needs fixing',
    icon: 'warning',
    tone: 'warning',
    route: 'HazardForm',
  },
];

/** `badge` counts the records that pass `isCounted`, for members who have its `permission`. */
export const RECORD_LISTS = [
  {
    entity: 'jha',
    title: 'JHAs',
    icon: 'clipboard-outline',
    route: 'JhaList',
    badge: {
      isCounted: (jha) => jha.status === 'submitted',
      suffix: 'to review',
      tone: 'info',
      permission: 'reviewJha',
      isHiddenWhenSolo: true,
    },
  },
  { entity: 'observation', title: 'Observations', icon: 'eye-outline', route: 'ObservationList' },
  {
    entity: 'incident',
    title: 'Incidents',
    icon: 'medkit-outline',
    route: 'IncidentList',
    badge: {
      isCounted: (incident) => incident.status !== 'closed',
      suffix: 'active',
      tone: 'danger',
    },
  },
  {
    entity: 'hazard',
    title: 'Hazards',
    icon: 'warning-outline',
    route: 'HazardList',
    badge: { isCounted: (hazard) => hazard.status === 'open', suffix: 'open', tone: 'warning' },
  },
];

function describeJhaDraft({ steps = [], crew = [] }) {
  const signatures = crew.length > 0 && `${countSignatures(crew)} of ${crew.length} signed`;
  return joinDetails(formatCount(steps.length, 'step'), signatures);
}

/**
 * The kinds of draft that "Your drafts" lists. `route` receives `{ id }`. Without `describe`, a row
 * shows the label and the time of the last change.
 */
export const DRAFT_KINDS = {
  safetyTask: { label: 'Task', route: 'TaskForm', getTitle: (values) => values.title },
  checklist: { label: 'Checklist', route: 'ChecklistForm', getTitle: (values) => values.title },
  jha: {
    label: 'JHA',
    route: 'JhaForm',
    getTitle: (values) => values.jobTitle,
    describe: describeJhaDraft,
  },
  observation: {
    label: 'Observation',
    route: 'ObservationForm',
    getTitle: (values) => values.note?.trim() || OBSERVATION_CATEGORY_LABELS[values.category],
  },
  incident: {
    label: 'Incident',
    route: 'IncidentForm',
    getTitle: (values) => values.description?.trim() || INCIDENT_TYPE_LABELS[values.type],
  },
  injuryCase: {
    label: 'Injury case',
    route: 'InjuryCaseForm',
    getTitle: (values) => values.employeeName,
  },
  hazard: { label: 'Hazard', route: 'HazardForm', getTitle: (values) => values.title },
  inspection: {
    label: 'Inspection',
    route: 'InspectionForm',
    getTitle: (values) => values.equipmentName,
  },
  equipment: { label: 'Equipment', route: 'EquipmentForm', getTitle: (values) => values.name },
};
