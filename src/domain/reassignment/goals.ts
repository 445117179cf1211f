import type {ChangeState} from '../decisions/changeStatus';
import {groupByKey} from '../groupByKey';
import {getManagingResource} from '../schemas';
import type {KafkaPlatform, ReassignmentGoal, Topic} from '../schemas';
import type {EntityLookup} from '../workspace/workspaceData';

/** It balances, because the cheapest relief leaves a disk exactly at its limit. */
export const DEFAULT_GOAL: ReassignmentGoal = {
  addedBrokers: [],
  removedBrokerIds: [],
  diskGoal: 'balance',
  balancePoints: 5,
  replicationChanges: [],
  repairsRackSpread: true,
  balancesLeaders: true,
};

/** False where the platform or the topic's operator chooses the brokers of a new replica itself. */
export function needsReplicationPlan(topic: Topic, platform: KafkaPlatform | null): boolean {
  return (
    platform !== 'redpanda' &&
    platform !== 'confluentCloud' &&
    getManagingResource(topic)?.operator !== 'aiven' &&
    !topic.isPendingCreation
  );
}

/** Returns the replication changes among `states` that a plan can carry out. */
export function listReplicationChanges(
  states: readonly ChangeState[],
  lookup: EntityLookup,
  platform: KafkaPlatform | null,
): ReassignmentGoal['replicationChanges'] {
  return states.flatMap(({change}) => {
    const topic = lookup.getTopic(change.entityId);
    return change.field === 'replicationFactor' && topic && needsReplicationPlan(topic, platform)
      ? [{topicId: topic.id, topicName: topic.name, replicationFactor: change.proposedValue}]
      : [];
  });
}

/** Puts each of `brokerIds` into the rack that then has the fewest of `brokers`. */
export function spreadOverRacks(
  brokerIds: readonly number[],
  brokers: readonly {rack: string | null}[],
): ReassignmentGoal['addedBrokers'] {
  const racks = Array.from(
    groupByKey(brokers, ({rack}) => rack),
    ([name, members]) => ({name, brokerCount: members.length}),
  );
  return brokerIds.map(id => {
    const rack = racks.reduce((smallest, other) =>
      other.brokerCount < smallest.brokerCount ? other : smallest,
    );
    rack.brokerCount += 1;
    return {id, rack: rack.name};
  });
}
