import {
  calendarDate,
  instant,
  integer,
  list,
  number,
  object,
  optional,
  reference,
  requiredText,
} from '../fields.js';
import { deriveId } from '../ids.js';
import { LIMITS } from '../limits.js';
import { defineEntity } from './defineEntity.js';

export const getRiskSnapshotId = (siteId, date) => deriveId(siteId, `riskSnapshot:${date}`);

/** A site's score and incident probability on one site date. Only the server writes it. */
export const riskSnapshot = defineEntity({
  derivedFields: {
    siteId: reference('site'),
    date: calendarDate(),
    computedAt: instant(),
    score: integer(0, 100),
    scoreInputs: object({
      openHazardCount: integer(0),
      openHazardScoreSum: integer(0),
      incidentCount: integer(0),
      atRiskObservationCount: integer(0),
      safeObservationCount: integer(0),
    }),
    // The site's workers on this date. It is the record of past exposure.
    headcount: optional(integer(1)),
    // The forecast stays null, or as it was at `predictedAt`, while the model fails.
    predictedAt: optional(instant()),
    probability: optional(number(0, 1)),
    typicalProbability: optional(number(0, 1)),
    factors: list(object({ name: requiredText(LIMITS.nameLength), weight: number() })),
  },
  isClosed: () => true,
  canDelete: () => false,
});
