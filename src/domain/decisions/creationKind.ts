import {applyProposedValues, isInternalTopic} from '../capacity/capacity';
import type {Change, Topic, TopicSettings} from '../schemas';
import type {ChangeKind} from './changeKinds';

/** Changes are compared as JSON, so the keys are in the order of `topicSettingsSchema`. */
function getTopicSettings(topic: Topic): TopicSettings {
  const {
    partitions,
    replicationFactor,
    retentionHours,
    retentionBytes,
    cleanupPolicy,
    minInSyncReplicas,
  } = applyProposedValues(topic);
  return {
    partitions,
    replicationFactor,
    retentionHours,
    retentionBytes,
    cleanupPolicy,
    minInSyncReplicas,
  };
}

/** A client can create the topic first, with the cluster's smaller defaults. */
function isCreatedAsProposed({proposedValue}: Change<'creation'>, topic: Topic): boolean {
  return (
    !topic.isPendingCreation &&
    topic.partitions >= proposedValue.partitions &&
    (topic.replicationFactor ?? Infinity) >= (proposedValue.replicationFactor ?? 1)
  );
}

/** The only change of a topic that is not created yet. It includes the topic's proposed values. */
export const CREATION_KIND: ChangeKind<Topic, Change<'creation'>> & {entityType: 'topic'} = {
  entityType: 'topic',
  findProposal: topic =>
    topic.isPendingCreation ? {currentValue: null, proposedValue: getTopicSettings(topic)} : null,
  clearProposal: topic => ({...topic, isPendingCreation: false}),
  isReached: isCreatedAsProposed,
  findBlocker({proposedValue: {replicationFactor, minInSyncReplicas}}, topic) {
    if (isInternalTopic(topic.name)) {
      return 'internalTopic';
    }
    return replicationFactor !== null && replicationFactor < (minInSyncReplicas ?? 1)
      ? 'belowMinInSyncReplicas'
      : null;
  },
};
