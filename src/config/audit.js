import { joinDetails } from '../utils/joinDetails';
import { formatDate } from '../utils/siteTime';
import { getEntityDisplay, getRecordTitle } from './entities';
import { CLASSIFICATION_STYLES } from './osha';
import { ROLE_LABELS } from './roles';

function describeClassChange({ from, to }) {
  const { label } = CLASSIFICATION_STYLES[to.classification];
  if (!from || from.classification === to.classification) return label;
  return `From ${CLASSIFICATION_STYLES[from.classification].label} to ${label}`;
}

/** `describe(entry)` returns a row's `title` and `summary`, and the `values` that it opens. */
export const AUDIT_ACTION_STYLES = {
  record_deleted: {
    label: 'Deletions',
    icon: 'trash',
    tone: 'danger',
    describe: ({ entity, details: { reason, record } }) => ({
      title: `${getEntityDisplay(entity).label} deleted: ${getRecordTitle(entity, record)}`,
      summary: `Reason: ${reason}`,
      values: record,
    }),
  },
  role_changed: {
    label: 'Roles',
    icon: 'key',
    tone: 'warning',
    describe: ({ details: { displayName, from, to } }) => ({
      title: `Role changed: ${displayName}`,
      summary: `From ${ROLE_LABELS[from]} to ${ROLE_LABELS[to]}`,
    }),
  },
  records_exported: {
    label: 'Exports',
    icon: 'download',
    tone: 'success',
    describe: ({ entity, details: { siteName, from, to } }) => ({
      title: `${getEntityDisplay(entity).label} records exported`,
      summary: joinDetails(
        siteName ?? 'All sites',
        from && `From ${formatDate(from)}`,
        to && `Until ${formatDate(to)}`,
      ),
    }),
  },
  case_saved: {
    label: 'Injury cases',
    icon: 'reader',
    tone: 'info',
    describe: ({ details }) => ({
      title: `Case ${details.from ? 'changed' : 'added'}: ${details.employeeName}`,
      summary: describeClassChange(details),
      values: details.to,
      previousValues: details.from,
    }),
  },
};
