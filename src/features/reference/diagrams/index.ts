import type {ComponentType} from 'react';
import type {PlateKey} from '../plates';
import * as capacity from './capacity';
import * as consumerGroups from './consumerGroups';
import * as lag from './lag';
import * as operations from './operations';
import * as partitions from './partitions';
import * as rebalances from './rebalances';
import * as replication from './replication';
import * as storage from './storage';

/** The SVG content of each plate's diagram, by `imageAsset`. */
export const DIAGRAMS: Record<PlateKey, ComponentType> = {
  topicAnatomy: partitions.TopicAnatomy,
  offsetsAndLog: partitions.OffsetsAndLog,
  keyPartitioning: partitions.KeyPartitioning,
  hotKeys: partitions.HotKeys,
  addingPartitions: partitions.AddingPartitions,
  partitionsCannotShrink: partitions.PartitionsCannotShrink,
  sizingPartitions: capacity.SizingPartitions,
  headroom: capacity.Headroom,
  networkFanOut: capacity.NetworkFanOut,
  batching: capacity.Batching,
  compression: capacity.Compression,
  partitionCost: capacity.PartitionCost,
  leadersAndFollowers: replication.LeadersAndFollowers,
  inSyncReplicas: replication.InSyncReplicas,
  acksAndMinIsr: replication.AcksAndMinIsr,
  rackAwareness: replication.RackAwareness,
  brokerLoss: replication.BrokerLoss,
  changingReplication: replication.ChangingReplication,
  unevenAssignment: consumerGroups.UnevenAssignment,
  idleConsumers: consumerGroups.IdleConsumers,
  assignors: consumerGroups.Assignors,
  pollLoop: consumerGroups.PollLoop,
  committingOffsets: consumerGroups.CommittingOffsets,
  shareGroups: consumerGroups.ShareGroups,
  rebalanceCost: rebalances.RebalanceCost,
  eagerAndCooperative: rebalances.EagerAndCooperative,
  kip848Protocol: rebalances.Kip848Protocol,
  staticMembership: rebalances.StaticMembership,
  sessionAndPollTimeouts: rebalances.SessionAndPollTimeouts,
  rebalanceStorms: rebalances.RebalanceStorms,
  readingLag: lag.ReadingLag,
  lagInTime: lag.LagInTime,
  drainEquation: lag.DrainEquation,
  backlogInOldPartitions: lag.BacklogInOldPartitions,
  stalledPartitions: lag.StalledPartitions,
  resettingOffsets: lag.ResettingOffsets,
  segmentsAndRetention: storage.SegmentsAndRetention,
  lagOutlivesRetention: storage.LagOutlivesRetention,
  sizingDisk: storage.SizingDisk,
  logCompaction: storage.LogCompaction,
  tieredStorage: storage.TieredStorage,
  transactions: storage.Transactions,
  lagIncident: operations.LagIncident,
  ratesFromSnapshots: operations.RatesFromSnapshots,
  quotas: operations.Quotas,
  retryTopics: operations.RetryTopics,
  topicMigration: operations.TopicMigration,
  validatingPlan: operations.ValidatingPlan,
};
