import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {calculateRetentionEffect} from '../../domain/cluster/retentionEffect';
import {mayDeleteData} from '../../domain/decisions/changeDirection';
import {listChanges} from '../../domain/decisions/entityChanges';
import type {Cluster, Topic} from '../../domain/schemas';
import {describeRetentionEffect} from '../../presentation/cluster/retentionText';
import {Banner} from '../../ui/layout/Banner';

/** Says what the proposed retention of the draft `topic` does to its data and to the disks. */
export function RetentionChangeBanner({
  topic,
  cluster,
}: {
  topic: Topic;
  cluster: Cluster | undefined;
}): ReactNode {
  const navigation = useAppNavigation();
  const changes = listChanges('topic', topic).filter(
    change => change.field === 'retentionHours' || change.field === 'retentionBytes',
  );
  if (changes.length === 0 || topic.cleanupPolicy === 'compact') {
    return null;
  }
  const isPermanent = changes.some(mayDeleteData);
  const openRetention = (): void =>
    navigation.navigate('Retention', {
      recordId: topic.id,
      retentionHours: topic.proposedRetentionHours ?? undefined,
    });
  return (
    <Banner
      tone={isPermanent ? 'high' : 'accent'}
      title={
        isPermanent ? 'Less retention deletes data for good' : 'More retention keeps data longer'
      }
      message={`Once applied: ${describeRetentionEffect(calculateRetentionEffect(topic, cluster))}.`}
      action={
        cluster?.brokers.length
          ? {label: 'Brokers', accessibilityLabel: 'Effect on each broker', onPress: openRetention}
          : undefined
      }
    />
  );
}
