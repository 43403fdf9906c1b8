import { getRiskBand } from '../../../domain/risk';
import { RISK_BAND_STYLES } from '../../config/risk';
import { formatDate } from '../../utils/siteTime';
import { renderBadge, renderSecondary, renderTable, renderText } from '../blocks';

export function renderRiskBadge(score) {
  const { label, tone } = RISK_BAND_STYLES[getRiskBand(score)];
  return renderBadge({ label: `${score} ${label}`, tone });
}

export const formatEquipment = (equipment) =>
  equipment && `${equipment.name} (tag ${equipment.tagCode})`;

export function renderActions({ actions, getMemberName, formatInstant }) {
  const renderStatus = ({ done, doneBy, doneAt }) =>
    done
      ? [
          renderBadge({ label: 'Done', tone: 'success' }),
          renderSecondary(getMemberName(doneBy)),
          renderSecondary(formatInstant(doneAt)),
        ]
      : renderBadge({ label: 'Open', tone: 'info' });
  return renderTable(
    { Action: 44, 'Assigned to': 18, Due: 15, Status: 23 },
    actions.map((action) => [
      renderText(action.text),
      action.assigneeId && getMemberName(action.assigneeId),
      action.dueDate && formatDate(action.dueDate),
      renderStatus(action),
    ]),
  );
}

/** `events` are `{ at, by, title }`. */
export const renderEvents = (events, { getMemberName, formatInstant }) =>
  renderTable(
    { When: 25, Who: 20, What: 55 },
    events.map(({ at, by, title }) => [formatInstant(at), getMemberName(by), renderText(title)]),
  );
