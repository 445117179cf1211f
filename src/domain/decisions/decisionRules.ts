import {z} from 'zod';
import {decisionSchema} from '../schemas';
import type {Decision, Disposition} from '../schemas';
import type {CreationContext, EntityLookup} from '../workspace/workspaceData';
import {isFinalDisposition, isOpenDecision} from './decisionStatus';
import {listEntityChanges} from './entityChanges';

export const OWNER_REQUIRED_MESSAGE = 'Enter an owner to accept, reject or defer.';

export function isOwnerMissing({
  disposition,
  owner,
}: {
  disposition: Disposition;
  owner: string;
}): boolean {
  return disposition !== 'proposed' && owner.trim() === '';
}

/** The fields that a user edits. Parsing trims `title` and `owner`. */
export const decisionFieldsSchema = decisionSchema
  .pick({rationale: true, entityType: true, entityId: true, disposition: true})
  .extend({
    title: z.string().trim().pipe(decisionSchema.shape.title),
    owner: z.string().trim().pipe(decisionSchema.shape.owner),
  })
  .refine(fields => !isOwnerMissing(fields), {path: ['owner'], message: OWNER_REQUIRED_MESSAGE});
export type DecisionFields = z.infer<typeof decisionFieldsSchema>;

/** A final `fields.disposition` sets `decidedAt` and stores the entity's changes. */
function buildDecision(
  identity: Pick<Decision, 'id' | 'workspaceId' | 'createdAt'>,
  fields: DecisionFields,
  lookup: EntityLookup,
  timestamp: string,
): Decision {
  const {title, rationale, entityType, entityId, disposition, owner} = fields;
  if (isOwnerMissing(fields)) {
    throw new Error(`owner is required: decisionId=${identity.id}, disposition=${disposition}`);
  }
  const isFinal = isFinalDisposition(disposition);
  const changes =
    isFinal && entityType !== null && entityId !== null
      ? listEntityChanges(entityType, entityId, lookup)
      : [];
  return {
    id: identity.id,
    workspaceId: identity.workspaceId,
    title,
    rationale,
    entityType,
    entityId,
    disposition,
    owner,
    createdAt: identity.createdAt,
    decidedAt: isFinal ? timestamp : null,
    decidedChanges: isFinal ? changes : null,
  };
}

export function createDecision(
  workspaceId: string,
  fields: DecisionFields,
  lookup: EntityLookup,
  {createId, timestamp}: CreationContext,
): Decision {
  const identity = {id: createId(), workspaceId, createdAt: timestamp};
  return buildDecision(identity, fields, lookup, timestamp);
}

/** An open `decision` can move to any disposition. Throws for an accepted or rejected one. */
export function updateDecision(
  decision: Decision,
  fields: DecisionFields,
  lookup: EntityLookup,
  timestamp: string,
): Decision {
  if (!isOpenDecision(decision)) {
    throw new Error(
      `decision is final: decisionId=${decision.id}, disposition=${decision.disposition}`,
    );
  }
  return buildDecision(decision, fields, lookup, timestamp);
}
