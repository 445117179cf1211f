import {mergeParsedBrokers} from '../src/importers/cluster/clusterParts';
import type {ParsedBroker, ParsedClusterParts, ParsedReplica} from '../src/importers/cluster/types';

type InspectedReplica = Omit<ParsedReplica, 'sizeBytes'> & {sizeBytes?: number};

type InspectedClusterParts = {
  brokers?: Pick<ParsedBroker, 'id' | 'rack'>[];
  fencedBrokerIds?: number[];
  replicas?: InspectedReplica[];
};

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length === 0 ? undefined : items;
}

/** Returns one entry for each broker, and one for each replica with a size or an assignment. */
export function inspectClusterParts(parts: ParsedClusterParts): InspectedClusterParts {
  const brokers = mergeParsedBrokers(parts.brokers ?? []);
  const assignedReplicas: InspectedReplica[] = (parts.assignments ?? []).flatMap(
    ({topicName, partition, replicas}) =>
      replicas.map(brokerId => ({topicName, partition, brokerId})),
  );
  return {
    brokers: omitIfEmpty(brokers.map(({id, rack}) => ({id, rack}))),
    fencedBrokerIds: omitIfEmpty(
      brokers.filter(broker => broker.isFenced).map(broker => broker.id),
    ),
    replicas: omitIfEmpty(assignedReplicas.concat(parts.replicas ?? [])),
  };
}
