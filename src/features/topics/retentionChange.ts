import {calculateRetentionEffect} from '../../domain/cluster/retentionEffect';
import {findEndangeredData, findRetentionDecrease} from '../../domain/cluster/unreadData';
import type {TopicGroupLookup} from '../../domain/cluster/unreadData';
import {listChanges} from '../../domain/decisions/entityChanges';
import type {Topic} from '../../domain/schemas';
import {
  describeRetentionEffect,
  describeUnreadData,
} from '../../presentation/cluster/retentionText';
import type {Tone} from '../../presentation/palette';

type RetentionNotice = {tone: Tone; title: string; message: string};

/** Describes what the proposed retention of the draft `topic` does to its data and to the disks. */
export function describeRetentionChange(
  topic: Topic,
  lookup: TopicGroupLookup,
): RetentionNotice | null {
  const hasChange = listChanges('topic', topic).some(
    change => change.field === 'retentionHours' || change.field === 'retentionBytes',
  );
  if (!hasChange || topic.cleanupPolicy === 'compact') {
    return null;
  }
  const cluster = lookup.getCluster();
  const decrease = findRetentionDecrease(topic, cluster);
  const endangeredData = findEndangeredData(topic, lookup);
  if (endangeredData !== undefined) {
    return {
      tone: 'critical',
      title: 'Excluded: it might delete unread data',
      message: describeUnreadData(endangeredData, decrease.hours),
    };
  }
  const message = `Once applied: ${describeRetentionEffect(calculateRetentionEffect(topic, cluster))}.`;
  return decrease.hours === null && decrease.bytes === null
    ? {tone: 'accent', title: 'More retention keeps data longer', message}
    : {tone: 'high', title: 'Less retention deletes data for good', message};
}
