/**
 * How each entity is named and opened wherever records of several kinds are listed together.
 * A route receives `{ id }`. `pendingHint` is shown while the record is waiting to be sent.
 */
const ENTITY_DISPLAY = {
  checklist: { label: 'Task checklist', icon: 'list' },

  checklistTemplate: {
    label: 'Checklist',
    icon: 'list',
    getTitle: (record) => record.category,
  },

  controlAction: {
    label: 'Action',
    icon: 'checkmark-circle',
    getTitle: (record) => record.text,
    detailRoute: 'ControlActionDetail',
  },

  equipment: {
    label: 'Equipment',
    icon: 'construct',
    detailRoute: 'EquipmentDetail',
    editRoute: 'EquipmentForm',
  },

  hazard: {
    label: 'Hazard',
    icon: 'warning',
    tone: 'high',
    getTitle: (record) => record.title,
    detailRoute: 'HazardDetail',
    editRoute: 'HazardForm',
  },

  incident: {
    label: 'Incident',
    icon: 'medkit',
    tone: 'danger',
    getTitle: (record) => record.description,
    pendingHint: 'Not sent yet. Tell your supervisor.',
    detailRoute: 'IncidentDetail',
    editRoute: 'IncidentForm',
  },

  injuryCase: {
    label: 'Injury case',
    icon: 'reader',
    getTitle: (record) => record.employeeName,
    detailRoute: 'InjuryCaseDetail',
    editRoute: 'InjuryCaseForm',
  },

  inspection: {
    label: 'Inspection',
    icon: 'shield-checkmark',
    getTitle: (record) => (record.result === 'fail' ? 'Failed inspection' : 'Passed inspection'),
    detailRoute: 'InspectionDetail',
  },

  investigationNote: { label: 'Investigation note', getTitle: (record) => record.text },

  invite: {
    label: 'Invite',
    icon: 'mail',
    getTitle: (record) => record.email,
    detailRoute: 'InviteDetail',
  },

  jha: {
    label: 'JHA',
    icon: 'clipboard',
    getTitle: (record) => record.jobTitle,
    detailRoute: 'JhaDetail',
    editRoute: 'JhaForm',
  },
  jhaSignature: { label: 'JHA signature', icon: 'create' },
  jhaTemplate: { label: 'JHA template', icon: 'copy' },

  member: {
    label: 'Member',
    icon: 'person',
    getTitle: (record) => record.displayName,
    detailRoute: 'MemberDetail',
  },

  notification: { label: 'Notification', icon: 'notifications' },

  observation: {
    label: 'Observation',
    icon: 'eye',
    tone: 'success',
    getTitle: (record) => (record.kind === 'safe' ? 'Safe observation' : 'At-risk observation'),
    detailRoute: 'ObservationDetail',
    editRoute: 'ObservationForm',
  },

  organization: { label: 'Organization', icon: 'business' },

  safetyTask: { label: 'Task', icon: 'checkbox', detailRoute: 'TaskDetail', editRoute: 'TaskForm' },
  taskRecurrence: {
    label: 'Weekly task',
    icon: 'repeat',
    detailRoute: 'TaskDetail',
    editRoute: 'TaskForm',
  },

  site: { label: 'Site', icon: 'location', editRoute: 'SiteForm' },
  siteHours: { label: 'Hours worked', icon: 'time' },
};

const DEFAULT_DISPLAY = {
  label: 'Record',
  icon: 'document-text',
  tone: 'info',
  getTitle: (record) => record.name ?? record.title,
};

export const getEntityDisplay = (entity) => ({ ...DEFAULT_DISPLAY, ...ENTITY_DISPLAY[entity] });

/** Returns the record's own title, or its entity's label if it has none or is null. */
export function getRecordTitle(entity, record) {
  const { label, getTitle } = getEntityDisplay(entity);
  return (record && getTitle(record)) || label;
}
