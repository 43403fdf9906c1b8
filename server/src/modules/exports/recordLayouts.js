/**
 * The CSV layout of each kind of safety record.
 *
 * `columns` maps a header to `(row, context) => cell`. A row is a record, unless `getRows` expands
 * one into several. `context` is `{ site, now, getMemberName, getRecord, children }`, where
 * `getRecord(id)` reads the `referenceFields` and gives undefined if the member may not see one.
 */
import { listSigners } from '../../../../domain/jhaCrew.js';
import {
  INCIDENT_CAUSE_LABELS,
  INCIDENT_TYPE_LABELS,
  INSPECTION_KIND_LABELS,
  OBSERVATION_CATEGORY_LABELS,
  OBSERVATION_KIND_LABELS,
} from '../../../../domain/labels.js';
import { computeRiskScore, getRiskBand } from '../../../../domain/risk.js';
import { getTaskStatus } from '../../../../domain/tasks.js';
import { formatSiteTime, getSiteDate } from '../siteTime.js';
import {
  readDate,
  readKey,
  readLinked,
  readMember,
  readSiteName,
  readTime,
  readValue,
} from './cellReaders.js';
import { formatKey, joinList } from './csvCells.js';

const countPhotos = (row) => row.photoKeys.length;

const RATING_COLUMNS = {
  Likelihood: readValue('likelihood'),
  Severity: readValue('severity'),
  'Risk score': computeRiskScore,
  Risk: (row) => formatKey(getRiskBand(computeRiskScore(row))),
};

const EQUIPMENT_COLUMNS = {
  Equipment: readLinked('equipmentId', 'name'),
  Tag: readLinked('equipmentId', 'tagCode'),
};

/** One row for each hazard of each step. A draft is not a record yet, and has none. */
function listJhaRows(jha, { site, children }) {
  if (jha.status === 'draft') return [];
  const signatures = joinList(
    listSigners(jha, children).map(
      ({ name, signedAt }) => `${name} (${formatSiteTime(site, signedAt)})`,
    ),
  );
  return jha.steps.flatMap(({ description, hazards }, index) =>
    hazards.map((hazard) => ({
      ...hazard,
      ...jha,
      signatures,
      stepNumber: index + 1,
      description,
    })),
  );
}

function listInspectionItems({ items }, result) {
  const matchingItems = items.filter((item) => item.result === result);
  return joinList(matchingItems.map(({ label, note }) => (note ? `${label}: ${note}` : label)));
}

const readChecklist =
  (getCell) =>
  (task, { getRecord }) => {
    const checklist = task.type === 'checklist' ? getRecord(task.linkedRecordId) : undefined;
    return checklist && getCell(checklist);
  };

const listChecklistItems = ({ items }, isChecked) =>
  joinList(items.filter(({ checked }) => checked === isChecked).map(({ label }) => label));

function formatInvestigationNotes(_incident, { site, children, getMemberName }) {
  return children
    .toSorted((left, right) => left.createdAt.localeCompare(right.createdAt))
    .map(
      ({ createdAt, authorId, text }) =>
        `${getMemberName(authorId)} (${formatSiteTime(site, createdAt)}): ${text}`,
    )
    .join('\n');
}

export const RECORD_LAYOUTS = {
  jha: {
    childEntity: 'jhaSignature',
    getRows: listJhaRows,
    columns: {
      Date: readDate('date'),
      Site: readSiteName,
      Job: readValue('jobTitle'),
      'Step number': readValue('stepNumber'),
      Step: readValue('description'),
      Hazard: readValue('text'),
      ...RATING_COLUMNS,
      Controls: (row) => joinList(row.controls),
      'Written by': readMember('authorId'),
      'Signed by': readValue('signatures'),
      Status: readKey('status'),
      'Reviewed by': readMember('reviewerId'),
      Reviewed: readTime('reviewedAt'),
      'Review comment': readValue('reviewComment'),
      'JHA reference': readValue('id'),
    },
  },
  hazard: {
    referenceFields: ['equipmentId'],
    columns: {
      Reported: readTime('createdAt'),
      Site: readSiteName,
      Hazard: readValue('title'),
      ...RATING_COLUMNS,
      Status: readKey('status'),
      Owner: readMember('ownerId'),
      Due: readDate('dueDate'),
      Controlled: readTime('controlledAt'),
      'Control plan': readValue('controlPlan'),
      'Reported by': readMember('reporterId'),
      ...EQUIPMENT_COLUMNS,
      Photos: countPhotos,
    },
  },
  observation: {
    columns: {
      Observed: readTime('createdAt'),
      Site: readSiteName,
      Kind: (row) => OBSERVATION_KIND_LABELS[row.kind],
      Category: (row) => OBSERVATION_CATEGORY_LABELS[row.category],
      Note: readValue('note'),
      'Reported by': readMember('authorId'),
      Latitude: readValue('lat'),
      Longitude: readValue('lng'),
      Photos: countPhotos,
    },
  },
  incident: {
    childEntity: 'investigationNote',
    referenceFields: ['jhaId', 'equipmentId'],
    columns: {
      Occurred: readTime('occurredAt'),
      Site: readSiteName,
      Type: (row) => INCIDENT_TYPE_LABELS[row.type],
      Description: readValue('description'),
      'Someone hurt': readValue('injury'),
      'Severe outcomes': (row) => joinList((row.severeOutcomes ?? []).map(formatKey)),
      'People involved': (row) => joinList(row.peopleInvolved),
      Status: readKey('status'),
      Causes: (row) => joinList(row.causes.map((cause) => INCIDENT_CAUSE_LABELS[cause])),
      Findings: readValue('causeSummary'),
      'Investigation notes': formatInvestigationNotes,
      JHA: readLinked('jhaId', 'jobTitle'),
      ...EQUIPMENT_COLUMNS,
      'Reported by': readMember('reporterId'),
      Reported: readTime('createdAt'),
      Photos: countPhotos,
    },
  },
  inspection: {
    referenceFields: ['equipmentId'],
    columns: {
      Inspected: readTime('createdAt'),
      Site: readSiteName,
      ...EQUIPMENT_COLUMNS,
      Kind: (row) => INSPECTION_KIND_LABELS[row.kind],
      Result: readKey('result'),
      Inspector: readMember('inspectorId'),
      'Failed items': (row) => listInspectionItems(row, 'fail'),
      'Passed items': (row) => listInspectionItems(row, 'pass'),
      'Not applicable': (row) => listInspectionItems(row, 'na'),
      Note: readValue('note'),
      Photos: countPhotos,
    },
  },
  controlAction: {
    referenceFields: ['hazardId', 'incidentId'],
    columns: {
      Created: readTime('createdAt'),
      Site: readSiteName,
      Action: readValue('text'),
      Hazard: readLinked('hazardId', 'title'),
      Incident: readLinked('incidentId', 'description'),
      'Assigned to': readMember('assigneeId'),
      Due: readDate('dueDate'),
      Done: readValue('done'),
      Completed: readTime('doneAt'),
      'Completed by': readMember('doneBy'),
      'Created by': readMember('authorId'),
    },
  },
  safetyTask: {
    referenceFields: ['equipmentId', 'linkedRecordId'],
    columns: {
      Due: readDate('dueDate'),
      Site: readSiteName,
      Task: readValue('title'),
      Type: ({ type }) => (type === 'jha' ? 'JHA' : formatKey(type)),
      'Assigned to': readMember('assigneeId'),
      Status: (row, { site, now }) => formatKey(getTaskStatus(row, getSiteDate(site, now))),
      Completed: readTime('completedAt'),
      'Completed by': readMember('completedBy'),
      'Repeats weekly': readValue('repeatWeekly'),
      ...EQUIPMENT_COLUMNS,
      'Checklist items done': readChecklist((checklist) => listChecklistItems(checklist, true)),
      'Checklist items not done': readChecklist((checklist) =>
        listChecklistItems(checklist, false),
      ),
      'Checklist note': readChecklist(({ note }) => note),
    },
  },
};
