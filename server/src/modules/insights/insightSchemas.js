import { Type } from '@sinclair/typebox';
import { PERIOD_DAY_COUNTS } from '../../../../domain/insights.js';
import { createEnumSchema, createNullableSchema, uuidSchema } from '../schemas.js';

const dateSchema = createNullableSchema(Type.String({ format: 'date' }));
const scoreSchema = createNullableSchema(Type.Integer());
const valueSchema = createNullableSchema(Type.Number());
const onTimeSchema = Type.Object({ onTimeCount: Type.Integer(), dueCount: Type.Integer() });

const createMetricSchema = (description) =>
  Type.Object({ value: valueSchema, previousValue: valueSchema }, { description });

export const insightsQuerySchema = Type.Object({
  period: Type.String({ enum: Object.keys(PERIOD_DAY_COUNTS), default: 'month' }),
  siteId: Type.Optional(uuidSchema),
});

export const insightsSchema = Type.Object({
  startDate: dateSchema,
  endDate: dateSchema,
  metrics: Type.Object({
    tasksOnTime: createMetricSchema('Share of the tasks due'),
    daysToControl: createMetricSchema('Mean days from report to control'),
    overdueActions: createMetricSchema('Count at the end of the period'),
    inspectionsCurrent: createMetricSchema('Share of equipment at the end of the period'),
    peopleReporting: createMetricSchema('Share of active members'),
    jhasReviewed: createMetricSchema('Share of submitted JHAs'),
  }),
  sites: Type.Array(
    Type.Object({
      id: uuidSchema,
      name: Type.String(),
      score: scoreSchema,
      previousScore: scoreSchema,
    }),
  ),
  members: Type.Array(
    Type.Object({
      id: uuidSchema,
      displayName: Type.String(),
      tasks: onTimeSchema,
      actions: onTimeSchema,
      jhaCount: Type.Integer(),
      inspectionCount: Type.Integer(),
      observationCount: Type.Integer(),
    }),
  ),
  themes: Type.Array(
    Type.Object({
      kind: createEnumSchema(['category', 'hazard']),
      key: Type.String({ description: 'An observation category or a hazard type' }),
      name: createNullableSchema(Type.String({ description: "A hazard type's name" })),
      count: Type.Integer(),
      total: Type.Integer(),
      siteId: uuidSchema,
      countAtSite: Type.Integer(),
    }),
  ),
});
