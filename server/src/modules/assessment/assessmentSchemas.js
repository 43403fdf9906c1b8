import { Type } from '@sinclair/typebox';
import { LIMITS } from '../../../../domain/limits.js';
import { CONTROL_LEVELS } from '../../risk-model/assessment/taxonomy/loadTaxonomy.js';
import { createEnumSchema, createNullableSchema } from '../schemas.js';

const idSchema = Type.String({ minLength: 1, maxLength: 64 });
const sentenceSchema = Type.String({ maxLength: LIMITS.sentenceLength });
const ratingSchema = createNullableSchema(Type.Integer({ minimum: 1, maximum: 5 }));

export const assessmentRequestSchema = Type.Object({
  jobTitle: Type.Optional(Type.String({ maxLength: LIMITS.titleLength })),
  hazards: Type.Array(
    Type.Object({ id: idSchema, text: sentenceSchema, stepId: Type.Optional(idSchema) }),
    { maxItems: LIMITS.stepsPerJha * LIMITS.hazardsPerStep },
  ),
  steps: Type.Optional(
    Type.Array(Type.Object({ id: idSchema, description: sentenceSchema }), {
      maxItems: LIMITS.stepsPerJha,
    }),
  ),
});

const controlSchema = Type.Object({
  text: sentenceSchema,
  level: createEnumSchema(CONTROL_LEVELS),
  citation: createNullableSchema(Type.String()),
});

const explanationSchema = Type.Object({
  types: Type.Array(Type.Object({ key: Type.String(), name: Type.String() })),
  similarRecordCount: Type.Integer({ minimum: 0 }),
  outcomes: Type.Array(
    Type.Object({ label: Type.String(), share: Type.Number({ minimum: 0, maximum: 1 }) }),
  ),
  severityReason: Type.String(),
  likelihoodReason: Type.String(),
});

export const assessmentSchema = Type.Object({
  hazards: Type.Array(
    Type.Object({
      id: idSchema,
      isRecognized: Type.Boolean(),
      likelihood: ratingSchema,
      severity: ratingSchema,
      controls: Type.Array(controlSchema, { maxItems: LIMITS.controlsPerHazard }),
      explanation: createNullableSchema(explanationSchema),
    }),
  ),
  missingHazards: Type.Array(Type.Object({ stepId: idSchema, text: sentenceSchema })),
});
