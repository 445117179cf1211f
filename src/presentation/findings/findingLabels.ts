import type {Alert, ScoredField} from '../../domain/findings/alerts';
import type {RiskBand, RiskFactor} from '../../domain/findings/risk';
import {formatList} from '../formatting';
import {PLATE_IDS} from '../plateIds';
import type {PlateId} from '../plateIds';

export const ALERT_DETAILS: Record<Alert, {label: string; plateId: PlateId | null}> = {
  dataExpires: {label: 'Unread data expires', plateId: PLATE_IDS.lagOutlivesRetention},
  stalledPartition: {label: 'Stalled partition', plateId: PLATE_IDS.stalledPartitions},
  noActiveConsumers: {label: 'No active consumers', plateId: PLATE_IDS.lagIncident},
  nearRetention: {label: 'Close to retention', plateId: PLATE_IDS.lagOutlivesRetention},
  unreadTopic: {label: 'Topic no longer read', plateId: PLATE_IDS.readingLag},
  busyHoursOverload: {label: 'Too slow for the busy hours', plateId: PLATE_IDS.drainEquation},
  missesIncidentTarget: {label: 'Misses the incident’s target', plateId: PLATE_IDS.lagIncident},
  slowestConsumerOverTarget: {
    label: 'Slowest consumer misses the target',
    plateId: PLATE_IDS.unevenAssignment,
  },
  offlinePartitions: {label: 'Offline partitions', plateId: PLATE_IDS.brokerLoss},
  belowMinInSync: {label: 'Below min.insync.replicas', plateId: PLATE_IDS.acksAndMinIsr},
  underReplicated: {label: 'Under-replicated', plateId: PLATE_IDS.inSyncReplicas},
  sharedRack: {label: 'Replicas share a rack', plateId: PLATE_IDS.rackAwareness},
  singleReplica: {label: 'Single replica', plateId: PLATE_IDS.brokerLoss},
  changedSinceApproval: {label: 'Changed since approval', plateId: null},
  needsSnapshot: {label: 'Needs a later snapshot', plateId: PLATE_IDS.ratesFromSnapshots},
  needsData: {label: 'Needs data', plateId: PLATE_IDS.ratesFromSnapshots},
  unlinkedTopic: {label: 'Unlinked topic', plateId: null},
};

export const RISK_BAND_LABELS: Record<RiskBand, string> = {
  critical: 'Critical',
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

export const RISK_FACTOR_DETAILS: Record<RiskFactor, {label: string; plateId: PlateId | null}> = {
  tooFewPartitions: {label: 'Too few partitions', plateId: PLATE_IDS.sizingPartitions},
  lowReplication: {label: 'Too few replicas', plateId: PLATE_IDS.brokerLoss},
  partitionDecrease: {label: 'Partition decrease', plateId: PLATE_IDS.partitionsCannotShrink},
  neverDrains: {label: 'Never drains', plateId: PLATE_IDS.drainEquation},
  overTarget: {label: 'Over the recovery target', plateId: PLATE_IDS.drainEquation},
  idleConsumers: {label: 'Idle consumers', plateId: PLATE_IDS.idleConsumers},
  noOwner: {label: 'No owner', plateId: null},
};

const SCORED_FIELD_LABELS: Record<ScoredField, string> = {
  peakMBps: 'peak throughput',
  replicationFactor: 'replication factor',
  consumers: 'consumers',
  perConsumerRate: 'rate per consumer',
  produceRate: 'produce rate',
  lag: 'lag',
};

/** Returns "consumers, produce rate and lag". */
export function formatScoredFields(fields: readonly ScoredField[]): string {
  return formatList(fields.map(field => SCORED_FIELD_LABELS[field]));
}
