import type {Placement} from '../../domain/schemas';

/** An absent field is one that the format lacks. A null `rack` is one that is not set. */
export type ParsedBroker = {
  id: number;
  rack?: string | null;
  isFenced?: boolean;
  /** True when the input lists the broker's log directories. */
  isMeasured?: boolean;
  /** True when the listing of its log directories has an error or an unreadable entry. */
  lacksSizes?: boolean;
};

export type ParsedReplica = {
  topicName: string;
  partition: number;
  brokerId: number;
  sizeBytes: number;
};

export type ParsedAssignment = {topicName: string; partition: number; replicas: number[]};

export type ParsedPlacement = Pick<
  Placement,
  'replicas' | 'leaders' | 'inSyncReplicas' | 'runningReassignments'
>;

/** What tool output says about brokers and replicas, besides the `placement` of its topics. */
export type ParsedClusterParts = {
  /** One broker can have an entry from each format. */
  brokers?: ParsedBroker[];
  /** True when `brokers` has every broker that is running. */
  hasBrokerList?: boolean;
  replicas?: ParsedReplica[];
  /** The time printed above `replicas`, in ISO 8601. */
  replicasMeasuredAt?: string;
  assignments?: ParsedAssignment[];
};
