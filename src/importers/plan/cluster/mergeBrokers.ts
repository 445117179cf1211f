import {createBroker} from '../../../domain/schemas';
import type {Broker} from '../../../domain/schemas';
import {mergeParsedBrokers} from '../../cluster/clusterParts';
import type {ParsedClusterParts} from '../../cluster/types';
import type {TopicObservation} from './topicObservations';

/** What the topics of one input show about the brokers. */
export class BrokerObservations {
  readonly replicaBrokerIds = new Set<number>();
  readonly leaderIds = new Set<number | null>();
  readonly measuredBytesById = new Map<number, number>();

  addTopic({placement, sizes}: TopicObservation): void {
    placement?.replicas.forEach(replicas => replicas?.forEach(id => this.replicaBrokerIds.add(id)));
    placement?.leaders.forEach(id => this.leaderIds.add(id));
    sizes?.brokerIds.forEach((brokerIds, partition) =>
      brokerIds.forEach((id, replicaIndex) => {
        const byteCount = sizes.byteCounts[partition]?.[replicaIndex] ?? 0;
        this.measuredBytesById.set(id, (this.measuredBytesById.get(id) ?? 0) + byteCount);
      }),
    );
  }
}

/**
 * Returns the stored and the imported brokers, sorted by id. None is deleted, because a broker that
 * a list omits may only be stopped; it is marked as fenced.
 */
export function mergeBrokers(
  storedBrokers: readonly Broker[],
  parsed: ParsedClusterParts,
  observations: BrokerObservations,
  hasOlderSizes: boolean,
): Broker[] {
  const storedById = new Map(storedBrokers.map(broker => [broker.id, broker]));
  const parsedById = new Map(
    mergeParsedBrokers(parsed.brokers ?? []).map(broker => [broker.id, broker]),
  );
  const ids = new Set([
    ...storedById.keys(),
    ...parsedById.keys(),
    ...observations.replicaBrokerIds,
  ]);

  function mergeBroker(id: number): Broker {
    const stored = storedById.get(id) ?? createBroker({id});
    const parsedBroker = parsedById.get(id);
    const isRunning = parsedBroker !== undefined || observations.leaderIds.has(id);
    return {
      ...stored,
      rack: parsedBroker?.rack === undefined ? stored.rack : parsedBroker.rack,
      isFenced:
        parsedBroker?.isFenced ??
        (!isRunning && (parsed.hasBrokerList === true || stored.isFenced)),
      measuredBytes:
        parsedBroker?.isMeasured && !hasOlderSizes
          ? (observations.measuredBytesById.get(id) ?? 0)
          : stored.measuredBytes,
    };
  }

  return Array.from(ids)
    .sort((left, right) => left - right)
    .map(mergeBroker);
}
