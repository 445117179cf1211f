import {z} from 'zod';
import {MAX_DECISION_TITLE_LENGTH, MAX_NOTES_LENGTH} from '../limits';
import {createTextSchema, entityTypeSchema, idSchema, ownerSchema, timestampSchema} from './fields';

const dispositionSchema = z.enum(['proposed', 'accepted', 'rejected', 'deferred']);
export type Disposition = z.infer<typeof dispositionSchema>;

/** One field of one record whose proposed value differs from its current value. */
const changeSchema = z.object({
  entityType: entityTypeSchema,
  entityId: idSchema,
  field: z.enum(['partitions', 'replicationFactor', 'consumers', 'perConsumerRate', 'produceRate']),
  currentValue: z.number().nullable(),
  proposedValue: z.number(),
});
export type Change = z.infer<typeof changeSchema>;

export const decisionSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  title: createTextSchema('Title', MAX_DECISION_TITLE_LENGTH).min(1, 'Enter a title.'),
  rationale: createTextSchema('Rationale', MAX_NOTES_LENGTH),
  entityType: entityTypeSchema.nullable(),
  /** Keeps its value after the entity is deleted. */
  entityId: idSchema.nullable(),
  disposition: dispositionSchema,
  owner: ownerSchema,
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  /** The entity's changes at `decidedAt`; null until the decision is accepted or rejected. */
  decidedChanges: z.array(changeSchema).nullable(),
});
export type Decision = z.infer<typeof decisionSchema>;
