import {z} from 'zod';
import {decisionSchema} from '../schemas';
import type {Change, ChangeOutcome, Decision, DecisionEntry, Disposition} from '../schemas';
import type {CreationContext, EntityLookup} from '../workspace/workspaceData';
import {findActiveThrottle} from './changeStatus';
import type {DecisionLookup} from './decisionLookup';
import {resolveDecisionScope} from './decisionScope';
import {isFinalDisposition, isOpenDecision, listHeldChanges} from './decisionStatus';
import {findEntity, findEntityName} from './entities';
import type {EntityLink} from './entities';
import {hasSameKey} from './entityChanges';
import {listTextDifferences} from './textDifferences';

export const OWNER_REQUIRED_MESSAGE = 'Enter an owner to accept, reject or defer.';

export function isOwnerMissing({
  disposition,
  owner,
}: Pick<Decision, 'disposition' | 'owner'>): boolean {
  return disposition !== 'proposed' && owner.trim() === '';
}

/** The fields that a user edits. Parsing trims `title` and `owner`. */
export const decisionFieldsSchema = decisionSchema
  .pick({
    titleBasis: true,
    rationale: true,
    rationaleBasis: true,
    entityType: true,
    entityId: true,
    disposition: true,
  })
  .extend({
    title: z.string().trim().pipe(decisionSchema.shape.title),
    owner: z.string().trim().pipe(decisionSchema.shape.owner),
  })
  .refine(fields => !isOwnerMissing(fields), {path: ['owner'], message: OWNER_REQUIRED_MESSAGE});
export type DecisionFields = z.infer<typeof decisionFieldsSchema>;

export type DraftedText = Pick<Decision, 'title' | 'rationale'>;

export type DecisionContext = CreationContext & {
  workspaceId: string;
  lookup: DecisionLookup;
  /** Words `changes` of the existing entity `link`. */
  draftText: (link: EntityLink, changes: readonly Change[], lookup: DecisionLookup) => DraftedText;
};

/** Returns null without an entity, and for a decision with only past changes, which keeps its text. */
export function findDraftedText(
  link: EntityLink,
  entries: DecisionEntry[],
  {lookup, draftText}: Pick<DecisionContext, 'lookup' | 'draftText'>,
): DraftedText | null {
  const changes = listHeldChanges({entries});
  return findEntity(link, lookup) === undefined || (entries.length > 0 && changes.length === 0)
    ? null
    : draftText(link, changes, lookup);
}

/** Replaces each text that the user has not edited. Returns `decision` itself when none differs. */
export function applyDraftedText<Row extends DecisionFields>(
  decision: Row,
  draft: DraftedText | null,
): Row {
  if (draft === null) {
    return decision;
  }
  const title = decision.titleBasis === null ? draft.title : decision.title;
  const rationale = decision.rationaleBasis === null ? draft.rationale : decision.rationale;
  return title === decision.title && rationale === decision.rationale
    ? decision
    : {...decision, title, rationale};
}

export function redraftText(decision: Decision, context: DecisionContext): Decision {
  return decision.titleBasis === null || decision.rationaleBasis === null
    ? applyDraftedText(decision, findDraftedText(decision, decision.entries, context))
    : decision;
}

function supersedeChanges(decision: Decision, successor: Decision, timestamp: string): Decision {
  const changes = listHeldChanges(successor);
  const outcome: ChangeOutcome = {
    kind: 'superseded',
    occurredAt: timestamp,
    decisionTitle: successor.title,
  };
  const entries = decision.entries.map(entry =>
    entry.outcome === null && changes.some(change => hasSameKey(change, entry.change))
      ? {change: entry.change, outcome}
      : entry,
  );
  return {...decision, entries};
}

export type DecisionEdit = {
  /** An open decision. Omit it to create one. */
  storedDecision?: Decision;
  fields: DecisionFields;
  /** The ids of the decisions whose changes the user chose to decide again. */
  supersededIds?: readonly string[];
};

/** Returns the edited decision, followed by each decision that it supersedes. */
export function applyDecisionEdit(
  {storedDecision, fields, supersededIds = []}: DecisionEdit,
  context: DecisionContext,
): [Decision, ...Decision[]] {
  const {lookup, timestamp} = context;
  const id = storedDecision?.id ?? context.createId();
  if (storedDecision && !isOpenDecision(storedDecision)) {
    throw new Error(
      `decision is final: decisionId=${id}, disposition=${storedDecision.disposition}`,
    );
  }
  if (isOwnerMissing(fields)) {
    throw new Error(`owner is required: decisionId=${id}, disposition=${fields.disposition}`);
  }
  const scope = resolveDecisionScope({storedDecision, link: fields, supersededIds}, lookup);
  const storedName =
    storedDecision?.entityId === fields.entityId ? storedDecision.entityName : null;
  const decision = redraftText(
    {
      id,
      workspaceId: context.workspaceId,
      title: fields.title,
      titleBasis: fields.titleBasis,
      rationale: fields.rationale,
      rationaleBasis: fields.rationaleBasis,
      entityType: fields.entityType,
      entityId: fields.entityId,
      entityName: findEntityName(fields, lookup) ?? storedName,
      disposition: fields.disposition,
      owner: fields.owner,
      createdAt: storedDecision?.createdAt ?? timestamp,
      decidedAt: isFinalDisposition(fields.disposition) ? timestamp : null,
      entries: scope.entries,
    },
    context,
  );
  const supersededDecisions = scope.conflicts
    .filter(conflict => supersededIds.includes(conflict.decision.id))
    .map(conflict => supersedeChanges(conflict.decision, decision, timestamp));
  return [decision, ...supersededDecisions];
}

/** Returns the fields of a proposed decision on `link`, whose text is left to be drafted. */
export function createProposedFields(link: EntityLink, lookup: EntityLookup): DecisionFields {
  const entity = findEntity(link, lookup);
  return {
    title: '',
    titleBasis: null,
    rationale: '',
    rationaleBasis: null,
    entityType: link.entityType,
    entityId: link.entityId,
    disposition: 'proposed',
    owner: entity && 'owner' in entity ? entity.owner : '',
  };
}

/** A bulk action cannot show what changed since the text was written, so it must not accept it. */
export function allowsBulkDisposition(decision: Decision, disposition: Disposition): boolean {
  return (
    isOpenDecision(decision) &&
    (disposition !== 'accepted' || listTextDifferences(decision).length === 0)
  );
}

export function markThrottleLifted(decision: Decision, timestamp: string): Decision {
  const throttle = findActiveThrottle(decision);
  const entries = decision.entries.map(({change, outcome}) => ({
    change,
    outcome:
      change === throttle && outcome?.kind === 'applied'
        ? {...outcome, liftedAt: timestamp}
        : outcome,
  }));
  return {...decision, entries};
}
