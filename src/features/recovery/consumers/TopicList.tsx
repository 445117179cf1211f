import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {TopicWorkload} from '../../../domain/recovery/recoveryTypes';
import {calculateAgeSeconds} from '../../../domain/recovery/retention';
import type {Workload} from '../../../domain/recovery/workload';
import {attachUnits} from '../../../domain/text';
import {
  formatCount,
  formatDuration,
  formatMessageRate,
  formatTableNumber,
} from '../../../presentation/formatting';
import {usePagedItems} from '../../../records/usePagedItems';
import {Text} from '../../../ui/controls/Text';
import {RowContent} from '../../../ui/layout/ListRow';
import {CardSection} from '../../../ui/layout/Section';

const INITIAL_TOPIC_COUNT = 5;

function describeTopic({partitionCount, produceRate, runs}: TopicWorkload): string {
  const maxAgeSeconds = runs.reduce(
    (seconds, run) => Math.max(seconds, calculateAgeSeconds(run) ?? 0),
    0,
  );
  return [
    partitionCount === null ? 'Not in this workspace' : formatCount(partitionCount, 'partition'),
    produceRate !== null && formatMessageRate(produceRate),
    maxAgeSeconds >= 1 && `${formatDuration(maxAgeSeconds)} behind`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The group's topics by lag, followed by those that it no longer reads. */
export function TopicList({workload}: {workload: Workload}): ReactNode {
  const navigation = useAppNavigation();
  const topics = useMemo(
    () => [
      ...workload.topics.slice().sort((left, right) => (right.lag ?? 0) - (left.lag ?? 0)),
      ...workload.unreadTopics,
    ],
    [workload],
  );
  const {visibleItems, showMoreRow} = usePagedItems(topics, INITIAL_TOPIC_COUNT);
  const editAction = {
    label: 'Edit group',
    onPress: () => navigation.navigate('GroupEditor', {recordId: workload.group.id}),
  };
  return (
    <CardSection title="Lag by topic" action={editAction}>
      {visibleItems.map(topic =>
        'runs' in topic ? (
          <RowContent
            key={topic.topicName}
            title={topic.topicName}
            isName
            description={attachUnits(describeTopic(topic))}
            trailing={
              <Text variant="bodyStrong" isNumeric isCompact>
                {formatTableNumber(topic.lag)}
              </Text>
            }
          />
        ) : (
          <RowContent
            key={topic.topicName}
            title={topic.topicName}
            isName
            color="muted"
            description="No longer read"
          />
        ),
      )}
      {showMoreRow}
    </CardSection>
  );
}
