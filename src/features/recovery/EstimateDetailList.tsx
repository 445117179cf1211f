import type {ReactNode} from 'react';
import {SHORT_DISCLAIMER} from '../../domain/disclaimer';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {useAppNavigation} from '../../navigation/routes';
import {CardList} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Section} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {useCurrentTime} from '../../ui/useCurrentTime';
import {DetailRow} from './DetailRow';
import {describeEstimateBasis, listEstimateDetails} from './estimateDetails';

type EstimateDetailListProps = {estimate: RecoveryEstimate; group: ConsumerGroup; topic: Topic};

export function EstimateDetailList({estimate, group, topic}: EstimateDetailListProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const recordId = group.id;
  return (
    <>
      <Section
        title="Details"
        action={{
          label: 'Edit group',
          onPress: () => navigation.navigate('GroupEditor', {recordId}),
        }}
      >
        <CardList>
          {listEstimateDetails(estimate, group, now).map(detail => (
            <DetailRow key={detail.label} {...detail} />
          ))}
          {estimate.plan.consumerCount > 0 && (
            <ListRow
              title="Per-consumer view"
              description="Who gets which partitions"
              onPress={() =>
                navigation.navigate('ConsumerAssignments', {recordId, plan: estimate.plan})
              }
            />
          )}
          {topic.retentionHours === null && (
            <ListRow
              title="Add the topic’s retention"
              description="See whether unread data expires"
              onPress={() => navigation.navigate('TopicEditor', {recordId: topic.id})}
            />
          )}
          <ListRow
            title="Paste a new snapshot"
            description="Update the lag and the rates"
            onPress={() => navigation.navigate('Import', {isIncident: true})}
          />
        </CardList>
      </Section>
      <Text variant="caption" color="muted" align="center">
        {describeEstimateBasis(estimate)} {SHORT_DISCLAIMER}
      </Text>
    </>
  );
}
