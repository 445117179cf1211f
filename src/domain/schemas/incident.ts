import {z} from 'zod';
import {MAX_FORECAST_SECONDS, MAX_GROUP_HISTORY_COUNT, MAX_INCIDENT_NOTE_LENGTH} from '../limits';
import {createTextSchema, idSchema, timestampSchema} from './fields';
import {lagSchema} from './snapshot';

const countSchema = z.int().min(0);

/** One snapshot of a whole group. An optional field is omitted for 0 or false, to keep rows small. */
export const snapshotTotalsSchema = z.object({
  /** `getSnapshotTotalsId(entityId, index)`. */
  id: z.string().min(1),
  /** The group's record id. */
  entityId: idSchema,
  /** The number of earlier snapshots of the group, including deleted ones. */
  index: countSchema,
  capturedAt: timestampSchema,
  lag: lagSchema,
  consumers: countSchema.nullable(),
  /** True when the output lacks a topic or a partition, so that `lag` is a minimum. */
  isPartial: z.boolean().optional(),
  /** Members of the previous snapshot that members with new ids have replaced. */
  replacedCount: countSchema.optional(),
  stalledCount: countSchema.optional(),
});
export type SnapshotTotals = z.infer<typeof snapshotTotalsSchema>;

export function getSnapshotTotalsId(groupRecordId: string, index: number): string {
  return `${groupRecordId}:${index}`;
}

/** The indexes of a group's stored totals, so that an import adds and deletes rows without a read. */
export const historyRangeSchema = z.object({
  firstIndex: countSchema,
  count: countSchema.max(MAX_GROUP_HISTORY_COUNT),
});

/** The total lag that a saved plan predicts, at equal steps from `startedAt` until it has drained. */
const forecastSchema = z.object({
  startedAt: timestampSchema,
  drainSeconds: z.number().positive().max(MAX_FORECAST_SECONDS),
  lags: z.array(z.number().min(0)).min(2),
});
export type Forecast = z.infer<typeof forecastSchema>;

const incidentEndSchema = z.object({
  endedAt: timestampSchema,
  reason: z.enum(['recovered', 'endedByUser', 'timeout']),
});
export type IncidentEnd = z.infer<typeof incidentEndSchema>;

export const incidentSchema = z.object({
  /** The time of its first snapshot. */
  startedAt: timestampSchema,
  lastSnapshotAt: timestampSchema,
  targetAt: timestampSchema,
  forecast: forecastSchema.nullable(),
  /** A timeout is not stored. `findIncidentEnd` derives it. */
  end: incidentEndSchema.nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

export const incidentNoteSchema = createTextSchema('Note', MAX_INCIDENT_NOTE_LENGTH).min(
  1,
  'Enter a note.',
);

const ENTRY_SHAPE = {id: idSchema, entityId: idSchema, occurredAt: timestampSchema};

/** An action of the user on the timeline of the group `entityId`. */
export const incidentEntrySchema = z.discriminatedUnion('kind', [
  z.object({...ENTRY_SHAPE, kind: z.literal('note'), text: incidentNoteSchema}),
  z.object({
    ...ENTRY_SHAPE,
    kind: z.literal('plan'),
    /** The plan's changes. */
    text: z.string(),
    catchUpAt: timestampSchema.nullable(),
  }),
  z.object({
    ...ENTRY_SHAPE,
    kind: z.literal('target'),
    previousTargetAt: timestampSchema,
    targetAt: timestampSchema,
  }),
]);
export type IncidentEntry = z.infer<typeof incidentEntrySchema>;
export type IncidentNote = Extract<IncidentEntry, {kind: 'note'}>;
