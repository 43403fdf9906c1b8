import { Type } from '@sinclair/typebox';
import { LIMITS } from '../../../../domain/limits.js';
import {
  JOB_TYPES,
  MAX_CREW_SIZE,
  SHIFTS,
  WEATHER_CONDITIONS,
} from '../../../../domain/prediction.js';
import { RISK_BANDS } from '../../../../domain/risk.js';
import { createEnumSchema, createNullableSchema, uuidSchema } from '../schemas.js';

const fractionSchema = Type.Number({ minimum: 0, maximum: 1 });

export const predictionRequestSchema = Type.Object({
  siteId: uuidSchema,
  jobType: createEnumSchema(JOB_TYPES),
  crewSize: Type.Integer({ minimum: 1, maximum: MAX_CREW_SIZE }),
  weather: createEnumSchema(WEATHER_CONDITIONS),
  shift: createEnumSchema(SHIFTS),
  hasNewWorkers: Type.Boolean(),
});

const factorSchema = Type.Object({
  key: Type.Optional(Type.String()),
  name: Type.String({ minLength: 1, maxLength: LIMITS.nameLength }),
  weight: Type.Number({ description: 'Relative change of the injury rate: 0.3 is +30%' }),
});

/** A model must give `probability` and `factors`; the rest explains them. */
export const predictionSchema = Type.Object({
  probability: fractionSchema,
  factors: Type.Array(factorSchema, { maxItems: 20 }),
  interval: Type.Optional(Type.Object({ low: fractionSchema, high: fractionSchema })),
  comparison: Type.Optional(
    Type.Object({
      baseRate: Type.Number({ description: 'Recordable injuries per 100 workers and year' }),
      typicalProbability: fractionSchema,
      ratio: Type.Number({ minimum: 0 }),
      band: createEnumSchema(RISK_BANDS),
    }),
  ),
  bestChange: Type.Optional(
    createNullableSchema(Type.Object({ factorKey: Type.String(), reduction: fractionSchema })),
  ),
});
