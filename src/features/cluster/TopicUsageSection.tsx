import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {TopicUsage} from '../../domain/cluster/analysisTypes';
import type {Cluster, Topic} from '../../domain/schemas';
import {formatSize} from '../../presentation/cluster/clusterFormatting';
import {describeSizeTrend} from '../../presentation/cluster/diskText';
import {describeCurrentLimits} from '../../presentation/cluster/retentionText';
import {ListRow} from '../../ui/layout/ListRow';
import {Section} from '../../ui/layout/Section';
import {PagedCardList} from './PagedCardList';

type TopicUsageSectionProps = {title: string; usages: readonly TopicUsage[]; cluster: Cluster};

function describeRetention(topic: Topic, cluster: Cluster): string {
  return topic.cleanupPolicy === 'compact'
    ? 'compacted'
    : `retention ${describeCurrentLimits(topic, cluster).timeText}`;
}

/** `usages` are sorted, largest first. A row opens the topic's retention. */
export function TopicUsageSection({title, usages, cluster}: TopicUsageSectionProps): ReactNode {
  const navigation = useAppNavigation();

  function renderUsage(usage: TopicUsage): ReactNode {
    const {topic, usedBytes} = usage;
    const isMeasured = (topic.placementSummary?.sizeBytes ?? null) !== null;
    const sizeText = usedBytes > 0 || isMeasured ? formatSize(usedBytes) : 'Size unknown';
    return (
      <ListRow
        key={topic.id}
        title={topic.name}
        isName
        description={[sizeText, describeRetention(topic, cluster), describeSizeTrend(usage)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() =>
          navigation.navigate(topic.cleanupPolicy === 'compact' ? 'TopicEditor' : 'Retention', {
            recordId: topic.id,
          })
        }
      />
    );
  }

  return (
    usages.length > 0 && (
      <Section title={title}>
        <PagedCardList items={usages} noun="topics" renderItem={renderUsage} />
      </Section>
    )
  );
}
