import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {sumBy} from '../../sumBy';
import type {InputPartition, PlannerGoal, PlannerInput} from '../types';
import type {BrokerNode, PartitionNode, PlacementModel, RackNode, TopicNode} from './model';
import {countRacks} from './replicaRules';

function createBrokerNodes({brokers, goal}: PlannerInput, hasSizes: boolean): BrokerNode[] {
  const racksByName = new Map<string | null, RackNode>();
  return brokers.map((input, index) => {
    const rack = racksByName.get(input.rack) ?? {name: input.rack, brokers: [], capacity: 0};
    racksByName.set(input.rack, rack);
    const isRemoved = goal.removedBrokerIds.includes(input.id);
    const fixedLoad = hasSizes && !isRemoved ? Math.ceil(input.otherBytes) : 0;
    return {
      input,
      index,
      rack,
      isRemoved,
      fixedLoad,
      capacity: 1,
      diskLimit: Infinity,
      initialLoad: 0,
      initialReplicaCount: 0,
      load: fixedLoad,
      copiedSize: 0,
      replicaCount: 0,
      minLoad: 0,
      maxLoad: Infinity,
      referenceLoad: 0,
      deviation: 0,
      evenShare: 0,
      leaderLoad: 0,
    };
  });
}

function createEmptyModel(input: PlannerInput): PlacementModel {
  const hasSizes = input.partitions.every(partition => partition.sizeBytes !== null);
  const brokers = createBrokerNodes(input, hasSizes);
  const remainingBrokers = brokers.filter(broker => !broker.isRemoved);
  const destinations = remainingBrokers.filter(broker => !broker.input.isFenced);
  destinations.forEach(broker => broker.rack.brokers.push(broker));
  return {
    brokers,
    destinations,
    racks: Array.from(new Set(remainingBrokers.map(broker => broker.rack))),
    topics: [],
    partitions: [],
    invalidPartitions: [],
    hasSizes,
    meanSize: 0,
    copiedSize: 0,
    copyCount: 0,
    excess: 0,
    deficit: 0,
  };
}

function addPartition(
  model: PlacementModel,
  goal: PlannerGoal,
  input: InputPartition,
  topic: TopicNode,
  replicas: readonly BrokerNode[],
): void {
  // Whole sizes keep the running totals exact.
  const size = model.hasSizes ? Math.ceil(input.sizeBytes ?? 0) : 1;
  const targetFactor = goal.replicationFactors.get(input.topic) ?? replicas.length;
  const keptReplicas =
    goal.removedBrokerIds.length === 0 ? replicas : replicas.filter(broker => !broker.isRemoved);
  const keptRackCount = countRacks(keptReplicas);
  const requiredCopyCount = Math.max(0, targetFactor - keptReplicas.length);
  const reachableRackCount = goal.repairsRackSpread ? Infinity : keptRackCount + requiredCopyCount;
  const minRackCount = Math.min(targetFactor, model.racks.length, reachableRackCount);
  const partition: PartitionNode = {
    input,
    topic,
    size,
    targetFactor,
    minRackCount,
    initialReplicas: replicas,
    replicas,
  };

  model.partitions.push(partition);
  if (replicas.length !== targetFactor || requiredCopyCount > 0 || keptRackCount < minRackCount) {
    model.invalidPartitions.push(partition);
  }
  topic.partitionCount += 1;
  topic.targetReplicaCount += targetFactor;
  topic.totalSize += size;
  for (const broker of replicas) {
    broker.load += size;
    broker.replicaCount += 1;
    topic.replicaCounts[broker.index] = (topic.replicaCounts[broker.index] ?? 0) + 1;
  }
}

/** Returns the initial placement. `assignLoadLimits` completes its brokers. */
export function* buildModel(input: PlannerInput): IncrementalTask<PlacementModel> {
  const model = createEmptyModel(input);
  const brokersById = new Map(model.brokers.map(broker => [broker.input.id, broker]));
  const topicsByName = new Map<string, TopicNode>();

  function getBroker(brokerId: number): BrokerNode {
    const broker = brokersById.get(brokerId);
    if (broker === undefined) {
      throw new Error(`A replica is on a broker that is not in brokers: brokerId=${brokerId}`);
    }
    return broker;
  }

  function addTopic(name: string): TopicNode {
    const replicaCounts = new Int32Array(model.brokers.length);
    const topic = {
      replicaCounts,
      targetReplicaCount: 0,
      partitionCount: 0,
      totalSize: 0,
      meanSize: 0,
    };
    topicsByName.set(name, topic);
    model.topics.push(topic);
    return topic;
  }

  yield* visitItems(input.partitions, partition => {
    const topic = topicsByName.get(partition.topic) ?? addTopic(partition.topic);
    addPartition(model, input.goal, partition, topic, partition.replicas.map(getBroker));
  });
  for (const broker of model.brokers) {
    broker.initialLoad = broker.load;
    broker.initialReplicaCount = broker.replicaCount;
  }
  for (const topic of model.topics) {
    topic.meanSize = Math.round(topic.totalSize / topic.partitionCount);
  }
  model.meanSize =
    sumBy(model.topics, topic => topic.totalSize) / Math.max(1, model.partitions.length);
  return model;
}
