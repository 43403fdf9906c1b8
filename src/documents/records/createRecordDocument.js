import { RETENTION_DAYS } from '../../../domain/limits';
import { renderPhotos } from '../blocks';
import { createDocument } from '../createDocument';
import { html } from '../html';
import { buildHazardContent } from './buildHazardContent';
import { buildIncidentContent } from './buildIncidentContent';
import { buildInspectionContent } from './buildInspectionContent';
import { buildJhaContent } from './buildJhaContent';
import { buildObservationContent } from './buildObservationContent';

/** Each returns the options of `createDocument`. `childNoun` names what can be missing offline. */
const CONTENT_BUILDERS = {
  hazard: buildHazardContent,
  incident: buildIncidentContent,
  inspection: buildInspectionContent,
  jha: buildJhaContent,
  observation: buildObservationContent,
};

const renderIncompleteNotice = (childNoun) =>
  html`<p class="notice tone-warning">
    This PDF was made without the server, so ${childNoun} from over ${RETENTION_DAYS} days ago may
    be missing.
  </p>`;

/** `context` holds the related records, and is built by ShareRecordButton. */
export function createRecordDocument(entity, record, context) {
  const { imprint, photos, hasAllChildren } = context;
  const { body, childNoun, ...options } = CONTENT_BUILDERS[entity](record, context);
  const notice = childNoun && !hasAllChildren && renderIncompleteNotice(childNoun);
  return createDocument({ ...options, imprint, body: [notice, body, renderPhotos(photos)] });
}
