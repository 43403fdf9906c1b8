import { RETENTION_DAYS } from '../../../domain/limits';
import { renderPhotos } from '../blocks';
import { createDocument } from '../createDocument';
import { html } from '../html';
import { describeHazard } from './describeHazard';
import { describeIncident } from './describeIncident';
import { describeInspection } from './describeInspection';
import { describeJha } from './describeJha';
import { describeObservation } from './describeObservation';

/** Each returns the options of `createDocument`. `childNoun` names what can be missing offline. */
const DESCRIBERS = {
  hazard: describeHazard,
  incident: describeIncident,
  inspection: describeInspection,
  jha: describeJha,
  observation: describeObservation,
};

const renderIncompleteNotice = (childNoun) =>
  html`<p class="notice tone-warning">
    This PDF was made without the server, so ${childNoun} from over ${RETENTION_DAYS} days ago may
    be missing.
  </p>`;

/** `context` holds the related records, and is built by ShareRecordButton. */
export function createRecordDocument(entity, record, context) {
  const { imprint, photos, hasAllChildren } = context;
  const { body, childNoun, ...options } = DESCRIBERS[entity](record, context);
  const notice = childNoun && !hasAllChildren && renderIncompleteNotice(childNoun);
  return createDocument({ ...options, imprint, body: [notice, body, renderPhotos(photos)] });
}
