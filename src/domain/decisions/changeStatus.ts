import type {
  Change,
  ChangeField,
  ChangeOutcome,
  Decision,
  DecisionEntry,
  Disposition,
} from '../schemas';
import type {EntityLookup} from '../workspace/workspaceData';
import {getChangeKind} from './changeKinds';
import type {ChangeBlocker} from './changeKinds';
import type {DecisionLookup} from './decisionLookup';
import {findHoldingDecision, listHeldChanges} from './decisionStatus';
import {findEntity} from './entities';
import type {EntityLink} from './entities';
import {
  filterProposals,
  findCurrentProposal,
  hasSameKey,
  isSameChange,
  isThrottle,
  listEntityChanges,
  listUpstreamChanges,
} from './entityChanges';

/** The runbook has commands for a change only while its status is `accepted`. */
export type ChangeStatus = Disposition | 'undecided' | 'excluded' | ChangeOutcome['kind'];

export type ChangeState<Field extends ChangeField = ChangeField> = {
  change: Change<Field>;
  status: ChangeStatus;
  decision: Decision | null;
  /** Set when `status` is `excluded`. */
  blocker: ChangeBlocker | null;
  outcome: ChangeOutcome | null;
};

/** The one source of a change's status, for every screen and export. */
function resolveChangeState(
  {change, outcome}: DecisionEntry,
  decision: Decision | null,
  proposal: Change | undefined,
  lookup: DecisionLookup,
): ChangeState {
  function createState(status: ChangeStatus, blocker: ChangeBlocker | null = null): ChangeState {
    return {change, status, decision, blocker, outcome};
  }

  if (outcome !== null) {
    return createState(outcome.kind);
  }
  // Commands store these three as outcomes. They arise here from an unreadable or edited record.
  const entity = findEntity(change, lookup);
  if (entity === undefined) {
    return createState('entityRemoved');
  }
  if (proposal === undefined) {
    return createState('withdrawn');
  }
  if (!isSameChange(change, proposal)) {
    return createState('outdated');
  }
  const blocker = getChangeKind(change.field).findBlocker?.(proposal, entity, lookup) ?? null;
  return createState(blocker ? 'excluded' : (decision?.disposition ?? 'undecided'), blocker);
}

/** Takes each topic's value from `holder`: a later import must not shift what it decided. */
function applyHeldTopicValues(proposal: Change, holder: Decision | null): Change {
  const heldChange =
    holder && proposal.topicValues.length > 0
      ? listHeldChanges(holder).find(change => hasSameKey(change, proposal))
      : undefined;
  return heldChange ? {...proposal, topicValues: heldChange.topicValues} : proposal;
}

/** Returns the state of a change that is proposed now. */
export function getChangeState(proposal: Change, lookup: DecisionLookup): ChangeState {
  const decision = findHoldingDecision(proposal, lookup.listEntityDecisions(proposal.entityId));
  const change = applyHeldTopicValues(proposal, decision);
  return resolveChangeState({change, outcome: null}, decision, proposal, lookup);
}

/** Returns the state of each change that `decision` lists. */
export function listDecisionStates(decision: Decision, lookup: DecisionLookup): ChangeState[] {
  return decision.entries.map(entry =>
    resolveChangeState(entry, decision, findCurrentProposal(entry.change, lookup), lookup),
  );
}

/** Returns the states of an entity's own proposals, then of its topics' that alter its recovery. */
export function listRecordStates(link: EntityLink, lookup: DecisionLookup): ChangeState[] {
  return listEntityChanges(link, lookup)
    .concat(listUpstreamChanges(link, lookup))
    .map(change => getChangeState(change, lookup));
}

export function isRunnable({status}: ChangeState): boolean {
  return status === 'accepted';
}

/** Returns true for a proposal that will not run as things stand. */
export function isRuledOut({status}: ChangeState): boolean {
  return status === 'rejected' || status === 'excluded';
}

export function hasField<Field extends ChangeField>(
  state: ChangeState,
  field: Field,
): state is ChangeState<Field> {
  return state.change.field === field;
}

/** Returns the accepted throttle of `decision` while it is applied and not marked as lifted. */
export function findActiveThrottle({
  disposition,
  entries,
}: Decision): Change<'produceRate'> | undefined {
  return disposition === 'accepted'
    ? entries
        .filter(({outcome}) => outcome?.kind === 'applied' && outcome.liftedAt === null)
        .map(({change}) => change)
        .find(isThrottle)
    : undefined;
}

/** Returns a lookup whose only proposals are the accepted ones and `assumedChanges`. */
export function createAcceptedLookup(
  lookup: DecisionLookup,
  assumedChanges: readonly Change[] = [],
): EntityLookup {
  return filterProposals(
    lookup,
    change =>
      assumedChanges.some(assumedChange => isSameChange(assumedChange, change)) ||
      isRunnable(getChangeState(change, lookup)),
  );
}
