import {z} from 'zod';
import {MAX_DECISION_TITLE_LENGTH, MAX_NOTES_LENGTH} from '../limits';
import {changedEntityTypeSchema, changeSchema} from './change';
import {createTextSchema, idSchema, ownerSchema, timestampSchema} from './fields';

const dispositionSchema = z.enum(['proposed', 'accepted', 'rejected', 'deferred']);
export type Disposition = z.infer<typeof dispositionSchema>;

/** Null for an outcome from format version 1, which did not store the time. */
const outcomeTimeSchema = timestampSchema.nullable();

/** Why a decision no longer holds one of its changes. An outcome is permanent. */
const changeOutcomeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('applied'),
    occurredAt: outcomeTimeSchema,
    /** When the user marked a throttle as lifted. */
    liftedAt: timestampSchema.nullable(),
  }),
  z.object({
    kind: z.literal('superseded'),
    occurredAt: outcomeTimeSchema,
    /** The title of the later decision, which outlives it. */
    decisionTitle: z.string(),
  }),
  z.object({
    kind: z.enum(['outdated', 'withdrawn', 'entityRemoved']),
    occurredAt: outcomeTimeSchema,
  }),
]);
export type ChangeOutcome = z.infer<typeof changeOutcomeSchema>;

/** The decision holds `change` while `outcome` is null. At most one decision holds a change. */
const decisionEntrySchema = z.object({
  change: changeSchema,
  outcome: changeOutcomeSchema.nullable(),
});
export type DecisionEntry = z.infer<typeof decisionEntrySchema>;

/** The decision's changes when the user last edited a text. Null while the app drafts that text. */
const textBasisSchema = z.array(changeSchema).nullable();

export const decisionSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  title: createTextSchema('Title', MAX_DECISION_TITLE_LENGTH).min(1, 'Enter a title.'),
  titleBasis: textBasisSchema,
  rationale: createTextSchema('Rationale', MAX_NOTES_LENGTH),
  rationaleBasis: textBasisSchema,
  entityType: changedEntityTypeSchema.nullable(),
  /** `entityId` and `entityName` keep their values after the entity is deleted. */
  entityId: idSchema.nullable(),
  entityName: z.string().nullable(),
  disposition: dispositionSchema,
  owner: ownerSchema,
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  /** They follow the proposals until the decision is accepted or rejected. */
  entries: z.array(decisionEntrySchema),
});
export type Decision = z.infer<typeof decisionSchema>;
