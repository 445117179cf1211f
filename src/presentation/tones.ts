import type {Alert} from '../domain/findings/alerts';
import type {Disposition} from '../domain/schemas';
import type {Tone} from './palette';

export const ALERT_TONES: Record<Alert, Tone> = {
  dataExpires: 'critical',
  stalledPartition: 'critical',
  noActiveConsumers: 'critical',
  nearRetention: 'high',
  slowestConsumerOverTarget: 'high',
  unreadTopic: 'high',
  singleReplica: 'high',
  changedSinceApproval: 'medium',
  needsSnapshot: 'medium',
  needsData: 'medium',
  unlinkedTopic: 'medium',
};

export const DISPOSITION_TONES: Record<Disposition | 'undecided', Tone> = {
  proposed: 'accent',
  accepted: 'low',
  rejected: 'neutral',
  deferred: 'medium',
  undecided: 'neutral',
};
