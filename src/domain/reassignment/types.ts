export type InputBroker = {
  id: number;
  rack: string | null;
  /** Unless every remaining broker has one, no disk limit applies. */
  diskBytes: number | null;
  /** The size of its replicas that are not among the input's partitions, and so cannot move. */
  otherBytes: number;
  isFenced: boolean;
};

export type InputPartition = {
  topic: string;
  partition: number;
  /** Broker ids. The first is the preferred leader. */
  replicas: readonly number[];
  /** The broker that sends the copies. */
  leaderId: number;
  /** Unless every partition has one, the planner balances replica counts. */
  sizeBytes: number | null;
  writeBytesPerSecond: number | null;
};

export type PlannerGoal = {
  removedBrokerIds: readonly number[];
  /** Target factors by topic name. */
  replicationFactors: ReadonlyMap<string, number>;
  /** No copy takes a disk above this share of its size. */
  maxDiskUtilization: number;
  /** Whether a disk that is already above `maxDiskUtilization` must come down to it. */
  relievesDisks: boolean;
  /** How far a disk's utilization may be from its rack's target. Null leaves it free. */
  balanceTolerance: number | null;
  /** Whether to copy replicas only to reach more racks. No plan reduces a rack count needlessly. */
  repairsRackSpread: boolean;
  balancesLeaders: boolean;
};

export type PlannerInput = {
  brokers: readonly InputBroker[];
  partitions: readonly InputPartition[];
  /** `min.insync.replicas` by topic name, where it is known. */
  minInSyncReplicas: ReadonlyMap<string, number>;
  /** The platform's limit on the partitions of one batch, if it has one. */
  maxBatchSize: number | null;
  goal: PlannerGoal;
};

export type PartitionMove = InputPartition & {targetReplicas: readonly number[]};

export type BrokerUsage = {sizeBytes: number | null; replicaCount: number; leaderCount: number};

export type BrokerChange = InputBroker & {before: BrokerUsage; after: BrokerUsage};

export type ReassignmentPlan = {
  /** In execution order. A changed partition is in exactly one; there is none if nothing moves. */
  batches: readonly (readonly PartitionMove[])[];
  brokers: readonly BrokerChange[];
};

/** A proof that no plan reaches the goal. */
export type Infeasibility =
  | {kind: 'tooFewBrokers'; topic: string; replicationFactor: number; brokerCount: number}
  | {kind: 'belowMinInSync'; topic: string; replicationFactor: number; minInSyncReplicas: number}
  | {kind: 'fencedBrokers'; topic: string; brokerIds: number[]}
  | {kind: 'missingRacks'; brokerIds: number[]}
  /** `rack` is null when the whole cluster is short of space. */
  | {kind: 'diskSpace'; rack: string | null; requiredBytes: number; availableBytes: number}
  | {kind: 'partitionSize'; partition: InputPartition; limit: 'disk' | 'balance'}
  /** The brokers of `rack`, or all if it is null, can hold only `slotCount` such replicas. */
  | {
      kind: 'largeReplicas';
      rack: string | null;
      replicaCount: number;
      minSizeBytes: number;
      slotCount: number;
      limit: 'disk' | 'balance';
    }
  /** Each of `rackCount` racks stays below the balanced range unless it has `partition`. */
  | {kind: 'rackBalance'; partition: InputPartition; replicationFactor: number; rackCount: number};

export type PlannerFailure =
  | {kind: 'impossible'; reason: Infeasibility}
  /** A plan may exist. `brokerIds` stayed outside their limits, or lacked space for a copy. */
  | {kind: 'notFound'; brokerIds: number[]};

export type PlannerResult = {kind: 'planned'; plan: ReassignmentPlan} | PlannerFailure;
