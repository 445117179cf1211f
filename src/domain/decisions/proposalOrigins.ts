import {createTopic} from '../schemas';
import type {Change, ProposalOrigin, Topic} from '../schemas';
import type {EntityLookup} from '../workspace/workspaceData';
import {hasSameTarget, listChanges} from './entityChanges';

function describesChange(origin: ProposalOrigin, change: Change): boolean {
  return origin.field === change.field && origin.proposedValue === change.proposedValue;
}

/** Returns undefined for a proposal that was typed or imported. */
export function findProposalOrigin(
  change: Change,
  lookup: EntityLookup,
): ProposalOrigin | undefined {
  const topic = lookup.getTopic(change.entityId);
  return topic?.proposalOrigins.find(origin => describesChange(origin, change));
}

/** Removes each origin whose proposal was edited or cleared. */
export function pruneProposalOrigins(topic: Topic): Topic {
  if (topic.proposalOrigins.length === 0) {
    return topic;
  }
  const changes = listChanges('topic', topic);
  const proposalOrigins = topic.proposalOrigins.filter(origin =>
    changes.some(change => describesChange(origin, change)),
  );
  return proposalOrigins.length === topic.proposalOrigins.length
    ? topic
    : {...topic, proposalOrigins};
}

/**
 * Attributes each proposal of `topic` that `storedTopic` lacks to the recovery plan of the group
 * `groupRecordId`, or to Propose capacity when that is null.
 */
export function recordProposalOrigins(
  topic: Topic,
  storedTopic: Topic,
  groupRecordId: string | null,
): Topic {
  const storedChanges = listChanges('topic', storedTopic);
  const origins = listChanges('topic', topic)
    .filter(change => !storedChanges.some(storedChange => hasSameTarget(storedChange, change)))
    .flatMap(({field, proposedValue}) =>
      typeof proposedValue === 'number' ? [{field, proposedValue, groupRecordId}] : [],
    );
  // `createTopic` copies faster than an object spread on Hermes.
  const result = createTopic(topic);
  result.proposalOrigins = pruneProposalOrigins(topic).proposalOrigins.concat(origins);
  return result;
}
