import type {Alert} from '../domain/findings/alerts';
import type {Tone} from './palette';

export const ALERT_TONES: Record<Alert, Tone> = {
  dataExpires: 'critical',
  stalledPartition: 'critical',
  noActiveConsumers: 'critical',
  nearRetention: 'high',
  missesIncidentTarget: 'high',
  slowestConsumerOverTarget: 'high',
  busyHoursOverload: 'medium',
  unreadTopic: 'high',
  offlinePartitions: 'critical',
  belowMinInSync: 'critical',
  underReplicated: 'high',
  sharedRack: 'medium',
  singleReplica: 'high',
  changedSinceApproval: 'medium',
  needsSnapshot: 'medium',
  needsData: 'medium',
  unlinkedTopic: 'medium',
};
