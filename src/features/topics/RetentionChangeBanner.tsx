import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {TopicGroupLookup} from '../../domain/cluster/unreadData';
import type {Topic} from '../../domain/schemas';
import {Banner} from '../../ui/layout/Banner';
import {describeRetentionChange} from './retentionChange';

type RetentionChangeBannerProps = {topic: Topic; lookup: TopicGroupLookup};

export function RetentionChangeBanner({topic, lookup}: RetentionChangeBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const notice = describeRetentionChange(topic, lookup);
  const openRetention = (): void =>
    navigation.navigate('Retention', {
      recordId: topic.id,
      retentionHours: topic.proposedRetentionHours ?? undefined,
      retentionBytes: topic.proposedRetentionBytes ?? undefined,
    });
  return (
    notice && (
      <Banner
        {...notice}
        action={
          lookup.getCluster()?.brokers.length
            ? {
                label: 'Brokers',
                accessibilityLabel: 'Effect on each broker',
                onPress: openRetention,
              }
            : undefined
        }
      />
    )
  );
}
