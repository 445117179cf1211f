import {getTopicHealth} from '../../domain/cluster/health';
import type {HealthProblem} from '../../domain/cluster/health';
import {HEALTH_ALERT_MEASURES} from '../../domain/findings/alerts';
import type {Alert} from '../../domain/findings/alerts';
import type {Finding} from '../../domain/findings/findings';
import {sumBy} from '../../domain/sumBy';
import {formatCount} from '../formatting';
import type {Tone} from '../palette';

export type HealthNotice = {tone: Tone; title: string; message: string};

type HealthWording = {tone: Tone; singular: string; plural: string; cause: string};

const HEALTH_WORDING: Record<HealthProblem['measure'], HealthWording> = {
  offlineCount: {
    tone: 'critical',
    singular: 'is offline',
    plural: 'are offline',
    cause: 'No leader',
  },
  belowMinInSyncCount: {
    tone: 'critical',
    singular: 'refuses writes',
    plural: 'refuse writes',
    cause: 'Below min.insync.replicas',
  },
  underReplicatedCount: {
    tone: 'high',
    singular: 'is under-replicated',
    plural: 'are under-replicated',
    cause: 'Replicas out of sync',
  },
  sharedRackCount: {
    tone: 'medium',
    singular: 'spans too few racks',
    plural: 'span too few racks',
    cause: 'Replicas share a rack',
  },
};

/** Returns "10 partitions refuse writes". */
export function describeUnhealthyPartitions(
  measure: HealthProblem['measure'],
  partitionCount: number,
): string {
  const {singular, plural} = HEALTH_WORDING[measure];
  return `${formatCount(partitionCount, 'partition')} ${partitionCount === 1 ? singular : plural}`;
}

export function describeHealthProblem({
  measure,
  partitionCount,
  topics,
}: HealthProblem): HealthNotice {
  const {tone, cause} = HEALTH_WORDING[measure];
  const topicsText = topics.length === 1 ? topics[0]?.name : formatCount(topics.length, 'topic');
  return {
    tone,
    title: describeUnhealthyPartitions(measure, partitionCount),
    message: `${cause} on ${topicsText}`,
  };
}

/** Counts the partitions of `findings` that have `alert`. Null for an alert that is not about replicas. */
export function describeHealthAlert(alert: Alert, findings: readonly Finding[]): string | null {
  const measure = HEALTH_ALERT_MEASURES.get(alert);
  if (measure === undefined) {
    return null;
  }
  const partitionCount = sumBy(findings, finding =>
    finding.entityType === 'topic' ? (getTopicHealth(finding.topic)?.[measure] ?? 0) : 0,
  );
  return describeUnhealthyPartitions(measure, partitionCount);
}
